import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { EmptyState } from '../components/EmptyState.jsx';
import { Screen } from '../components/Screen.jsx';
import { t } from '../i18n/index.js';

export function UnreadableStorageScreen() {
  return (
    <Screen tone="dark">
      <EmptyState
        icon={CircleAlert}
        title={t('common.errors.storageTitle')}
        text={t('common.errors.storageBody')}
      />
    </Screen>
  );
}
