import ListChecks from 'lucide-react-native/icons/list-checks';
import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Heading } from '../../components/Heading.jsx';
import { Loaded } from '../../components/Loaded.jsx';
import { ListPage, ListScreen } from '../../components/table/ListPage.jsx';
import {
  useAlertsQuery,
  useEventQuery,
  useLayoutQuery,
  useParticipantsQuery,
} from '../../data/eventQueries.js';
import { t } from '../../i18n/index.js';
import { useEventId } from '../../navigation/eventId.js';
import { Boards } from './RollCall/Boards.jsx';

export function RollCallScreen({ navigation }) {
  const id = useEventId();
  const queries = [
    useEventQuery(id),
    useParticipantsQuery(id),
    useAlertsQuery(id),
    useLayoutQuery(id),
  ];

  const empty = (
    <EmptyState icon={ListChecks} title={t('rollCall.empty.title')} text={t('rollCall.empty.text')}>
      <Button
        kind="action"
        label={t('rollCall.empty.toRoster')}
        onPress={() => navigation.navigate('Roster')}
      />
    </EmptyState>
  );
  return (
    <ListScreen>
      <Loaded queries={queries}>
        {(event, participants, alerts, layout) =>
          participants.length > 0 ? (
            <Boards records={{ event, participants, alerts, layout }} />
          ) : (
            <ListPage rows={[]} empty={empty}>
              <Heading label={event.name} title={t('common.sections.RollCall')} />
            </ListPage>
          )
        }
      </Loaded>
    </ListScreen>
  );
}
