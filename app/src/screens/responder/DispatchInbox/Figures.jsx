import { MINUTE_MS } from '@lanterne/shared/constants';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../components/Figure.jsx';
import { useNow } from '../../../data/runtimeHooks.js';
import { formatKm } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { splitDistance } from '../../../tracking/duty/way.js';

/** How far, which way, where on the course and for how long. */
export function Figures({ assignment: { way, courseM, stillSince, openedAt } }) {
  const waitedMs = Math.max(0, useNow() - Date.parse(stillSince ?? openedAt));
  const away = way ? splitDistance(way.metres) : { value: t('common.none'), unit: 'km' };

  return (
    <View style={styles.figures}>
      <Figure label={t(`inbox.figures.away.${away.unit}`)} value={away.value} />
      <Figure
        label={t('inbox.figures.direction')}
        value={t(way?.point ? `inbox.compass.${way.point}.short` : 'common.none')}
      />
      <Figure label={t('inbox.figures.course')} value={formatKm(courseM)} />
      <Figure
        label={t(stillSince ? 'inbox.figures.still' : 'inbox.figures.open')}
        value={Math.floor(waitedMs / MINUTE_MS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
