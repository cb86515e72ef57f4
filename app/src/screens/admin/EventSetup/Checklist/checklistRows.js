import { MIN_PARTICIPANTS } from '@lanterne/shared/constants';
import { formatCount, formatDistance, formatSpan, joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';

const counted = (what, count) => count > 0 && t(`setup.checklist.counts.${what}`, { count });

function detailsRow({ hq_phone: hqPhone, emergency_phone: emergencyPhone }, event) {
  const missing = [hqPhone, emergencyPhone].filter(({ isDone }) => !isDone);
  const lack = missing.length > 1 ? 'phones' : missing[0]?.item;
  return {
    step: 'details',
    isDone: !lack,
    detail: lack ? t(`setup.checklist.lacks.${lack}`) : formatSpan(event),
  };
}

function courseRow({ course: { isDone, isRequired } }, event, { course }) {
  const detail = course
    ? joinFacts(formatDistance(course.lengthM), event.laps > 1 && counted('laps', event.laps))
    : t('setup.checklist.lacks.course');
  return { step: 'course', isDone, isRequired, detail };
}

function placesRow({ finish }, _event, { checkpoints, staffPosts, dangerZones, warnings }) {
  const placed = joinFacts(
    counted('checkpoints', checkpoints.length),
    counted('posts', staffPosts.length),
    counted('zones', dangerZones.length),
  );
  return {
    step: 'places',
    isDone: finish.isDone && placed !== '' && warnings.length === 0,
    detail: joinFacts(
      placed || t('setup.checklist.lacks.places'),
      finish.isDone && finish.count === 0 && t('setup.checklist.impliedFinish'),
    ),
  };
}

function rosterRow({ roster: { isDone, isRequired, count }, field_size: fieldSize, guardians }) {
  const detail = joinFacts(
    t('events.participants', { count, total: formatCount(count) }),
    !fieldSize.isDone && t('setup.checklist.smallField', { usual: MIN_PARTICIPANTS }),
  );
  return {
    step: 'roster',
    warning: counted('minors', guardians.count),
    params: guardians.isDone ? undefined : { show: 'lacking_consent' },
    isDone,
    isRequired,
    detail: isDone ? detail : t('setup.checklist.lacks.roster'),
  };
}

function respondersRow({ responders: { isDone, isRequired, count } }) {
  const lack = t(isDone ? 'setup.checklist.postsOnly' : 'setup.checklist.lacks.responders');
  return { step: 'responders', isDone, isRequired, detail: counted('responders', count) || lack };
}

const smsRow = () => ({ step: 'sms', detail: t('setup.checklist.sms') });

/** The server's checklist as one row for each step, with what ChecklistRow shows. */
export function checklistRows(checklist, event, layout) {
  const items = Object.fromEntries(checklist.map(entry => [entry.item, entry]));
  return [detailsRow, courseRow, placesRow, rosterRow, respondersRow, smsRow].map(rowOf =>
    rowOf(items, event, layout),
  );
}

export const missingSteps = rows =>
  rows.filter(({ isRequired, isDone }) => isRequired && !isDone).map(({ step }) => step);
