import { StyleSheet, View } from 'react-native';
import { CopyButton } from '../../../../components/CopyButton.jsx';
import { Figure } from '../../../../components/Figure.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { isOld } from '../../../../data/freshness.js';
import { useNow } from '../../../../data/runtimeHooks.js';
import { formatAgo, formatBattery, formatCoordinates } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { describePlace } from '../../../../i18n/phrases.js';
import { space, tabular } from '../../../../theme/index.js';

/** Where someone is and how fresh that is. `figure` is one more `{ label, value }` to lead with. */
export function Whereabouts({ place, fixAt, battery, figure }) {
  const now = useNow();
  const isWide = useIsWide();
  const variant = isWide ? 'title' : 'heading';
  return (
    <View style={styles.whereabouts}>
      <View style={styles.place}>
        <View style={styles.words}>
          <Text variant={isWide ? 'strong' : 'smallStrong'}>{describePlace(place)}</Text>
          <Text selectable variant="small" color="muted" style={tabular}>
            {formatCoordinates(place)}
          </Text>
        </View>
        <CopyButton
          isIconOnly
          kind="plain"
          label={t('alert.place.copy')}
          text={formatCoordinates(place)}
        />
      </View>
      <View style={styles.figures}>
        <Figure variant={variant} {...figure} style={styles.figure} />
        <Figure
          variant={variant}
          label={t('alert.figures.lastFix')}
          value={formatAgo(fixAt, now)}
          color={isOld(fixAt, now) ? 'warning' : 'text'}
          style={styles.longFigure}
        />
        <Figure
          variant={variant}
          label={t('alert.figures.battery')}
          value={formatBattery(battery)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  whereabouts: { gap: space.xs, paddingBottom: space.xs },
  place: { flexDirection: 'row', alignItems: 'center', marginRight: -space.xs },
  words: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  figure: { minWidth: 88 },
  longFigure: { minWidth: 116 },
});
