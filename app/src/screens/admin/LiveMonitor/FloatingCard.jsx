import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, lifts, space } from '../../../theme/index.js';
import { useOpen } from '../EventWatch/useOpen.js';

/**
 * The white card over HQ's map. It leaves the alerts in reach, so it is no modal, but like one it
 * takes the focus, closes on Escape and gives the focus back.
 */
export function FloatingCard({ focusKey, width, children }) {
  const open = useOpen();
  const card = useRef(null);
  const opener = useRef(null);

  useEffect(() => void card.current.focus(), [focusKey]);
  useEffect(() => () => opener.current?.focus(), []);

  function handleFocus({ target, relatedTarget }) {
    if (target === card.current && relatedTarget) opener.current = relatedTarget;
  }

  function handleKeyDown({ key, target }) {
    // A modal's keys bubble here too, although it is drawn elsewhere.
    if (key === 'Escape' && card.current.contains(target)) open.nothing();
  }

  return (
    <View style={[styles.place, { width }]}>
      <View
        ref={card}
        tabIndex={-1}
        onFocus={handleFocus}
        onKeyDown={handleKeyDown}
        style={styles.card}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    bottom: space.md,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingTop: space.lg,
    borderRadius: corners.sheet,
    backgroundColor: colors.white,
    outlineWidth: 0,
    outlineStyle: 'solid',
    ...lifts.sheet,
  },
});
