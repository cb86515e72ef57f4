import Eye from 'lucide-react-native/icons/eye';
import { standingLooks } from '../../../../components/looks.js';
import { Row } from '../../../../components/Row.jsx';
import { formatCount } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { useOpen } from '../../EventWatch/useOpen.js';
import { peopleIn } from '../field.js';
import { PersonLine } from '../PersonLine.jsx';
import { useScene } from '../SceneProvider.jsx';
import { nameList } from '../words.js';
import { Panel, PanelList } from './Panel.jsx';

const CONCERNS_LOOK = { icon: Eye, textColor: 'muted' };

export function PeopleList({ list }) {
  const open = useOpen();
  const listed = peopleIn(useScene().people, list);
  const count = listed.length;

  return (
    <Panel
      look={standingLooks[list] ?? CONCERNS_LOOK}
      label={nameList(list)}
      title={t('monitor.people.count', { count, total: formatCount(count) })}
    >
      <PanelList
        data={listed}
        renderItem={({ item }) => <PersonLine person={item} onPress={open.participant} />}
        ListEmptyComponent={<Row title={t('monitor.people.none')} />}
      />
    </Panel>
  );
}
