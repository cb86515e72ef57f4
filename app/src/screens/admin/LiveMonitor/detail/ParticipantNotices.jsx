import { DONE_STATES } from '@lanterne/shared/constants';
import { Notice } from '../../../../components/Notice.jsx';
import { useNow } from '../../../../data/runtimeHooks.js';
import { formatTimer } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { useScene } from '../SceneProvider.jsx';
import { describeConcerns, formatMoment } from '../words.js';

function warningsOf(person, now) {
  const { promptDeadlineAt, untracked, state } = person;
  return {
    prompted:
      promptDeadlineAt &&
      t('monitor.person.prompted', { timer: formatTimer(Date.parse(promptDeadlineAt) - now) }),
    untracked:
      untracked && !DONE_STATES.includes(state) && t(`monitor.person.untracked.${untracked}`),
    concerns: describeConcerns(person, now),
  };
}

function remarksOf(person, scene) {
  const { signedInAt, hasEverConsented, declinedAt, phoneChangedAt, accountedFor } = person;
  const at = moment => ({ time: formatMoment(moment, scene) });
  return {
    notSignedIn: !signedInAt && !hasEverConsented && t('monitor.person.notSignedIn'),
    declined: declinedAt && t('monitor.person.declined', at(declinedAt)),
    phoneChanged: phoneChangedAt && t('monitor.person.phoneChanged', at(phoneChangedAt)),
    nonStarter: person.isNonStarter && t('monitor.person.nonStarter'),
    accountedFor: accountedFor && t('monitor.person.accountedFor', { note: accountedFor.note }),
  };
}

const drawNotices = (texts, color) =>
  Object.entries(texts).map(([key, text]) => <Notice key={key} color={color} text={text} />);

/** Whatever is out of the ordinary about a participant. */
export function ParticipantNotices({ person }) {
  const scene = useScene();
  const now = useNow();
  return (
    <>
      {drawNotices(warningsOf(person, now), 'warning')}
      {drawNotices(remarksOf(person, scene), 'accent')}
    </>
  );
}
