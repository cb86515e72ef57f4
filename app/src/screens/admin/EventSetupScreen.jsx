import { StyleSheet } from 'react-native';
import { Loaded } from '../../components/Loaded.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useEventQuery, useLayoutQuery } from '../../data/eventQueries.js';
import { useEventId } from '../../navigation/eventId.js';
import { sizes } from '../../theme/index.js';
import { Steps } from './EventSetup/Steps.jsx';

export function EventSetupScreen() {
  const eventId = useEventId();
  const eventQuery = useEventQuery(eventId);
  const layoutQuery = useLayoutQuery(eventId);
  const isGone = eventQuery.error?.status === 404;

  return (
    <Screen isFixed maxWidth={sizes.sectionWidth} style={styles.screen}>
      <Loaded queries={[eventQuery, layoutQuery]}>
        {(event, layout) => <Steps event={event} layout={layout} isGone={isGone} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Each step sets its own margins, since a phone's map runs from edge to edge.
  screen: { gap: 0, padding: 0 },
});
