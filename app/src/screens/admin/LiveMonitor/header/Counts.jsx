import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { standingLooks } from '../../../../components/looks.js';
import { Strip } from '../../../../components/Strip.jsx';
import { Tappable } from '../../../../components/Tappable.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { formatCount } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { colors, corners, space, tabular } from '../../../../theme/index.js';
import { useOpen } from '../../EventWatch/useOpen.js';
import { countsOf } from '../field.js';
import { useScene } from '../SceneProvider.jsx';

const Count = memo(function Count({ standing, count, isSelected }) {
  const open = useOpen();
  const isWide = useIsWide();
  const name = t(`common.standing.${standing}`);
  const total = formatCount(count);

  return (
    <Tappable
      aria-label={t('monitor.header.count', { standing: name, total })}
      onPress={() => open.list(standing)}
      style={[styles.count, isWide && styles.roomy, isSelected && styles.selected]}
    >
      <View style={styles.name}>
        <View style={[styles.dot, { backgroundColor: standingLooks[standing].color }]} />
        <Text variant="small" color="muted" maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
      </View>
      <Text
        variant={isWide ? 'title' : 'heading'}
        color={count > 0 ? 'text' : 'muted'}
        maxFontSizeMultiplier={1.2}
        style={tabular}
      >
        {total}
      </Text>
    </Tappable>
  );
});

/** The roster by standing. It is also the map's legend, and each count opens its people. */
export function Counts() {
  const { people, selection } = useScene();
  return (
    <Strip style={styles.strip} contentContainerStyle={styles.counts}>
      {countsOf(people).map(({ standing, count }) => (
        <Count
          key={standing}
          standing={standing}
          count={count}
          isSelected={selection?.list === standing}
        />
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  strip: { flexShrink: 1 },
  counts: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  count: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: corners.input },
  roomy: { paddingHorizontal: space.md },
  selected: { backgroundColor: colors.raised },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: space.sm, height: space.sm, borderRadius: corners.round },
});
