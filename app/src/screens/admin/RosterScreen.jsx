import { Loaded } from '../../components/Loaded.jsx';
import { ListScreen } from '../../components/table/ListPage.jsx';
import { useAlertsQuery, useEventQuery, useParticipantsQuery } from '../../data/eventQueries.js';
import { useEventId } from '../../navigation/eventId.js';
import { Roster } from './Roster/Roster.jsx';

export function RosterScreen() {
  const id = useEventId();
  const queries = [useEventQuery(id), useParticipantsQuery(id), useAlertsQuery(id)];

  return (
    <ListScreen>
      <Loaded queries={queries}>
        {(event, participants, alerts) => (
          <Roster event={event} participants={participants} alerts={alerts} />
        )}
      </Loaded>
    </ListScreen>
  );
}
