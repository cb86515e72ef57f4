// What the start board and the roll call say of one person.
import { OFF_COURSE_M } from '@lanterne/shared/constants';
import { nearestPlace } from '@lanterne/shared/rules';
import { isOnlineWithoutGps } from '../../../data/freshness.js';
import { formatDistance, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { describeKilometre, describeLandmark } from '../../../i18n/phrases.js';
import { lacksGuardianConsent, signInStepOf } from '../shared/personStatus.js';
import { TROUBLES } from './categories.js';

/** A minor's guardian who can be called, or null. */
export const guardianOf = ({ isMinor, guardian }) => (isMinor && guardian?.phone ? guardian : null);

function describeSilence(person, now) {
  if (isOnlineWithoutGps(person, now)) return t('common.facts.noGps');
  return !person.lastFixAt && t('rollCall.reasons.neverReported');
}

/** Everything that is wrong, so that one call can mend it all. */
export function startBoardDetailOf(person, { category, now }) {
  if (category === 'done') return t(`common.standing.${person.state}`);
  return joinFacts(
    category === 'not_signed_in' &&
      lacksGuardianConsent(person) &&
      t('roster.step.guardian_needed'),
    category === 'consent_missing' && t(`roster.step.${signInStepOf(person)}`),
    category === 'silent' && describeSilence(person, now),
    ...person.phoneProblems.map(problem => t(`rollCall.problems.${problem}`)),
    person.phoneChangedAt && t('roster.phone.changed'),
  );
}

export function rollCallDetailOf(person, { category, standing }) {
  const isExpected = category === 'unaccounted' || (category === 'not_started' && person.consentAt);
  const wasHeard = person.lastFixAt || person.positionsDeletedAt;
  return joinFacts(
    category !== 'on_course' && TROUBLES.includes(standing) && t(`common.standing.${standing}`),
    category === 'accounted_for' && person.accountedFor.note,
    category === 'not_started' && !person.consentAt && t(`roster.step.${signInStepOf(person)}`),
    isExpected && !wasHeard && t('rollCall.reasons.neverReported'),
    ['on_course', 'unaccounted'].includes(category) &&
      wasHeard &&
      !person.hasSetOff &&
      t('rollCall.reasons.notSetOff'),
    person.isNonStarter && t('rollCall.reasons.nonStarter'),
  );
}

/** Their last position, as `{ onCourse, nearby }`, or null when there is none. */
export function whereaboutsOf(person, layout) {
  const { lat, courseM, offCourseM } = person;
  if (lat === null) return null;
  const place = nearestPlace(layout, person);
  return {
    onCourse: joinFacts(
      describeKilometre(courseM),
      offCourseM > OFF_COURSE_M &&
        t('alert.place.offCourse', { distance: formatDistance(offCourseM) }),
    ),
    nearby: place && describeLandmark(place),
  };
}
