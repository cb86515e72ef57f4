import { Tone } from '../../../components/Tone.jsx';
import { AlertDetail } from './AlertDetail/AlertDetail.jsx';
import { CrowdDetail } from './AlertDetail/CrowdDetail.jsx';
import { ParticipantDetail } from './detail/ParticipantDetail.jsx';
import { PeopleList } from './detail/PeopleList.jsx';
import { useScene } from './SceneProvider.jsx';

export function Selected() {
  const { key, alert, person, row, list } = useScene().selection;
  return (
    <Tone key={key} name="light">
      {alert && <AlertDetail alert={alert} />}
      {row && <CrowdDetail row={row} />}
      {person && <ParticipantDetail person={person} />}
      {list && <PeopleList list={list} />}
    </Tone>
  );
}
