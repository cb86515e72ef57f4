import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/Text.jsx';
import { formatDayAndTime } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';

export function Readiness({ event, missingCount }) {
  const draftStage = missingCount > 0 ? 'incomplete' : 'ready';
  const stage = event.status === 'draft' ? draftStage : event.status;
  const times = {
    opens: formatDayAndTime(event.opensAt, event),
    ends: formatDayAndTime(event.endAt, event),
  };

  return (
    <View role="status" style={styles.words}>
      <Text variant="heading">{t(`setup.checklist.${stage}.title`, { count: missingCount })}</Text>
      <Text color="muted">{t(`setup.checklist.${stage}.text`, times)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs, paddingTop: space.xs },
});
