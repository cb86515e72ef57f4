import { StyleSheet } from 'react-native';
import { Loaded } from '../../components/Loaded.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useIsWide } from '../../components/useIsWide.js';
import {
  useAlertsQuery,
  useEventQuery,
  useLayoutQuery,
  useParticipantsQuery,
  useRespondersQuery,
} from '../../data/eventQueries.js';
import { useEventId } from '../../navigation/eventId.js';
import { PhoneMonitor } from './LiveMonitor/PhoneMonitor.jsx';
import { SceneProvider } from './LiveMonitor/SceneProvider.jsx';
import { WideMonitor } from './LiveMonitor/WideMonitor.jsx';

/** Its params say what is open: an `alertId`, a `participantId`, a `crowd` of alerts or a `list`. */
export function LiveMonitorScreen({ route }) {
  const eventId = useEventId();
  const isWide = useIsWide();
  const queries = [
    useEventQuery(eventId),
    useLayoutQuery(eventId),
    useParticipantsQuery(eventId),
    useRespondersQuery(eventId),
    useAlertsQuery(eventId),
  ];

  return (
    <Screen isFixed tone="dark" maxWidth="100%" style={styles.screen}>
      <Loaded queries={queries}>
        {(event, layout, participants, responders, alerts) => (
          <SceneProvider
            records={{ event, layout, participants, responders, alerts }}
            params={route.params ?? {}}
          >
            {isWide ? <WideMonitor /> : <PhoneMonitor />}
          </SceneProvider>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { gap: 0, padding: 0 },
});
