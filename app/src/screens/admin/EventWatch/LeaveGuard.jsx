import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Confirm } from '../../../components/Confirm.jsx';
import { t } from '../../../i18n/index.js';
import { useEventPhase } from './watchHooks.js';

/** Leaving an event ends its alarm, so every way out asks first: the bar, Back and the browser's. */
export function LeaveGuard() {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState(null);
  usePreventRemove(useEventPhase().isUnderWay, ({ data }) => setWayOut(data.action));
  if (!wayOut) return null;

  return (
    <Confirm
      title={t('monitor.leave.title')}
      text={t('monitor.leave.text')}
      confirmLabel={t('monitor.leave.confirm')}
      cancelLabel={t('monitor.leave.stay')}
      onConfirm={() => navigation.dispatch(wayOut)}
      onClose={() => setWayOut(null)}
    />
  );
}
