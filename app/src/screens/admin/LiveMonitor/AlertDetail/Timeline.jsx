import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/Text.jsx';
import { formatTime } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { space, tabular } from '../../../../theme/index.js';
import { PanelSection } from '../detail/Panel.jsx';
import { useScene } from '../SceneProvider.jsx';

const DETAIL_WORDS = {
  opened: kind => t(`common.alertKind.${kind}`),
  raised: kind => t(`common.alertKind.${kind}`),
  reassured: sign => t(`alert.reassurance.${sign}`),
  resolved: outcome => t(`common.outcome.${outcome}`),
};

export function Timeline({ entries }) {
  const { event } = useScene();
  return (
    <PanelSection title={t('alert.timeline.title')}>
      {entries.map(({ at, type, actor, assigneeName, detail, note }, index) => (
        <View key={index} accessible style={styles.entry}>
          <Text variant="small" color="muted" style={tabular}>
            {formatTime(at, event)}
          </Text>
          <View style={styles.words}>
            <Text variant="smallStrong">
              {t(`alert.timeline.${type}`, {
                name: assigneeName,
                detail: DETAIL_WORDS[type]?.(detail),
              })}
            </Text>
            {Boolean(note) && <Text variant="small">{note}</Text>}
            {actor && actor !== assigneeName && (
              <Text variant="small" color="muted">
                {t('alert.timeline.by', { actor })}
              </Text>
            )}
          </View>
        </View>
      ))}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md, paddingVertical: 2 },
  words: { flex: 1 },
});
