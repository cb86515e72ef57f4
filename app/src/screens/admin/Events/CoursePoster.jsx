import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Tone } from '../../../components/Tone.jsx';
import { useIsWide } from '../../../components/useIsWide.js';
import { colors, corners, space, stateColors } from '../../../theme/index.js';

const ROUTE =
  'M20 170C50 178 62 150 80 130S70 78 104 66S150 110 184 118S236 132 246 96S262 40 300 30';
const RIDERS = [
  [104, 66],
  [184, 118],
  [213, 122],
  [246, 96],
  [262, 56],
];

/** A dark card with a drawing of a course, for a place that has no real one to show yet. */
export function CoursePoster({ children }) {
  const isWide = useIsWide();
  return (
    <Tone name="dark">
      <View style={[styles.poster, isWide && styles.widePoster]}>
        <View style={isWide ? styles.wideDrawing : styles.drawing}>
          <Svg aria-hidden width="100%" height="100%" viewBox="0 10 320 180">
            <Path
              d={ROUTE}
              fill="none"
              stroke={colors.white}
              strokeWidth={3}
              strokeLinecap="round"
            />
            {RIDERS.map(([x, y]) => (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={6}
                fill={stateColors.tracking}
                stroke={colors.map}
                strokeWidth={2}
              />
            ))}
            <Circle cx={300} cy={30} r={6} fill={colors.white} />
            <Circle cx={80} cy={130} r={22} fill={stateColors.alerting} opacity={0.25} />
            <Circle
              cx={80}
              cy={130}
              r={8}
              fill={stateColors.alerting}
              stroke={colors.white}
              strokeWidth={2}
            />
          </Svg>
        </View>
        <View style={[styles.words, isWide && styles.wideWords]}>{children}</View>
      </View>
    </Tone>
  );
}

const styles = StyleSheet.create({
  poster: {
    gap: space.lg,
    padding: space.xxl,
    borderRadius: corners.map,
    backgroundColor: colors.map,
  },
  widePoster: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: space.page,
    padding: space.page,
  },
  drawing: { height: 110 },
  wideDrawing: { flex: 1, height: 280 },
  words: { gap: space.lg },
  wideWords: { flex: 1 },
});
