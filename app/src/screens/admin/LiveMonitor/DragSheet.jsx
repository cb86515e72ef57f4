import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Tappable } from '../../../components/Tappable.jsx';
import { t } from '../../../i18n/index.js';
import { corners, faded, lifts, sizes, space, tones } from '../../../theme/index.js';

// A flick carries the sheet as far as it would travel in this time.
const FLICK_S = 0.2;

/**
 * A sheet over the phone's map. It rests at `stops[stop]`, one of its rising heights, and its grip
 * can be dragged or pressed. Its height changes, so its content scrolls to the end at every stop.
 */
export function DragSheet({ tone, stops, stop, onRest, heading, children }) {
  const restHeight = stops[stop];
  const topStop = stops.length - 1;
  const height = useSharedValue(restHeight);
  const sized = useAnimatedStyle(() => ({ height: height.get() }), [height]);

  useEffect(() => height.set(withTiming(restHeight)), [height, restHeight]);

  const drag = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: [-space.sm, space.sm],
    onUpdate: ({ changeY }) => {
      'worklet';
      height.set(clamp(height.get() - changeY, stops[0], stops[topStop]));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      const aim = restHeight - translationY - velocityY * FLICK_S;
      const gaps = stops.map(each => Math.abs(each - aim));
      const nearest = gaps.indexOf(Math.min(...gaps));
      height.set(withTiming(stops[nearest]));
      scheduleOnRN(onRest, nearest);
    },
  });

  function handlePress() {
    // A drag with a mouse ends in a press as well.
    const isAtRest = Math.abs(height.get() - restHeight) < 1;
    if (isAtRest) onRest(stop === topStop ? 0 : topStop);
  }

  const { ground, rule, muted } = tones[tone];
  return (
    <Animated.View
      testID="monitor-sheet"
      style={[styles.sheet, { backgroundColor: ground, borderColor: rule }, sized]}
    >
      {heading && <View style={styles.heading}>{heading}</View>}
      {children}
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={[styles.handle, heading && styles.overHeading]}>
          <Tappable
            aria-label={t(stop === topStop ? 'monitor.sheet.collapse' : 'monitor.sheet.expand')}
            onPress={handlePress}
            style={styles.press}
          >
            <View style={[styles.grip, { backgroundColor: faded(muted, 0.5) }]} />
          </Tappable>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    paddingTop: space.xl,
    borderTopWidth: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    ...lifts.sheet,
  },
  heading: { minHeight: 44, justifyContent: 'center', paddingHorizontal: space.md },
  // It lies over the title of whatever is open, and leaves that one's close button free.
  handle: { position: 'absolute', top: 0, right: 72, left: 72, height: sizes.touch + space.lg },
  overHeading: { right: 0, left: 0 },
  press: { flex: 1, alignItems: 'center', paddingTop: space.sm },
  grip: { width: 40, height: 5, borderRadius: corners.round },
});
