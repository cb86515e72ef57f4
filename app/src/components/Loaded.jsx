import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../i18n/index.js';
import { space } from '../theme/index.js';
import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Text } from './Text.jsx';
import { useTone } from './Tone.jsx';

/**
 * Calls `children` with the data of each query once all have some. Until then it shows the
 * loading, offline or error state.
 */
export function Loaded({ queries, children }) {
  const tone = useTone();
  const missing = queries.filter(query => query.currentData === undefined);
  if (missing.length === 0) return children(...queries.map(query => query.currentData));

  const error = missing.find(query => query.isError && !query.isFetching)?.error;
  if (!error) {
    return (
      <View style={styles.waiting}>
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={tone.accent} />
        <Text aria-hidden color="muted">
          {t('common.loading')}
        </Text>
      </View>
    );
  }

  const isOffline = error.code === 'OFFLINE';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={t(isOffline ? 'common.errors.offlineTitle' : 'common.errors.notLoaded')}
      text={isOffline ? t('common.errors.offlineBody') : error.message}
    >
      <Button
        kind="action"
        label={t('common.retry')}
        onPress={() => missing.forEach(query => query.refetch())}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  waiting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.page,
  },
});
