import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../components/Figure.jsx';
import { useNow } from '../../../data/runtimeHooks.js';
import { formatAgo, formatKm, formatTime } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';

export function Facts({ status: { ride, event, phase, lastUploadAt }, isSmall }) {
  const now = useNow();
  // A count that keeps rising would suggest that an upload is overdue.
  const isAtRest = phase !== 'open' && lastUploadAt !== null;
  const variant = isSmall ? 'strong' : 'figure';

  return (
    <View style={styles.facts}>
      <Figure
        label={t('ride.distance')}
        value={formatKm(ride.distanceM)}
        variant={variant}
        style={styles.distance}
      />
      <Figure
        label={t('ride.lastUpload')}
        value={isAtRest ? formatTime(lastUploadAt, event) : formatAgo(lastUploadAt, now)}
        variant={variant}
        style={styles.upload}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', gap: space.sm },
  distance: { flex: 2 },
  upload: { flex: 3 },
});
