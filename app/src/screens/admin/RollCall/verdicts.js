// The one sentence at the head of each board, as `{ title, text, color }`.
import {
  isLastCall,
  looseEndsOf,
  rollCallCategoryOf,
  startBoardCategoryOf,
} from '@lanterne/shared/rules';
import { formatDayAndTime, formatDuration, formatTime } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { isUncovered, ROLL_CALL, sortInto, START_BOARD } from './categories.js';

const say = (key, values) => t(`rollCall.verdict.${key}`, values);
const sayIfAny = (key, count) => count > 0 && say(key, { count });
const sentences = (...all) => all.filter(Boolean).join(' ');

const sayWhen = (key, moment, event, now) =>
  say(key, { time: formatTime(moment, event), left: formatDuration(Date.parse(moment) - now) });

export function startBoardVerdict({ participants, event }, now) {
  if (now >= Date.parse(event.endAt)) return { color: 'accent', title: say('trackingOver') };

  const categoryOf = person => startBoardCategoryOf(person, event, now);
  const others = participants.filter(person => !isUncovered(person, categoryOf(person)));
  const count = participants.length - others.length;
  const sorted = sortInto(START_BOARD, others, categoryOf);
  const doubtful = sorted.phone_problem.length + sorted.low_battery.length;
  const isOpen = now >= Date.parse(event.opensAt);
  const hasStarted = now >= Date.parse(event.startAt);
  const timing = isOpen
    ? !hasStarted && sayWhen('starts', event.startAt, event, now)
    : sayWhen('opens', event.opensAt, event, now);

  if (count > 0) {
    return {
      color: 'signal',
      title: say(hasStarted ? 'uncovered' : 'willBeUncovered', { count }),
      text: sentences(timing, sayIfAny('moreDoubtful', doubtful)),
    };
  }
  if (doubtful > 0)
    return {
      color: 'warning',
      title: say('doubtful', { count: doubtful }),
      text: sentences(timing),
    };
  const isAwaitingFixes = !isOpen || sorted.ready.length > 0;
  return {
    color: 'good',
    title: say(isAwaitingFixes ? 'allReady' : 'allCovered'),
    text: sentences(timing),
  };
}

export function rollCallVerdict(records, now) {
  const { participants, event } = records;
  const { stillOut, unclosedAlerts, stopChecks } = looseEndsOf(records, now);
  const sorted = sortInto(ROLL_CALL, participants, person =>
    rollCallCategoryOf(person, event, now),
  );
  const incidents = sentences(
    sayIfAny('alerts', unclosedAlerts),
    sayIfAny('stopChecks', stopChecks),
  );

  if (now < Date.parse(event.startAt)) {
    return {
      color: 'accent',
      title: say('notStarted'),
      text: sayWhen('starts', event.startAt, event, now),
    };
  }
  if (now < Date.parse(event.endAt)) {
    const isClosing = isLastCall(event, now) && stillOut > 0;
    const unheard = sorted.not_started.filter(person => person.hasEverConsented).length;
    return {
      color: isClosing ? 'warning' : 'accent',
      title: say(isClosing ? 'stillOut' : 'onCourse', { count: stillOut }),
      text: sentences(sayWhen('ends', event.endAt, event, now), sayIfAny('unheard', unheard)),
    };
  }

  const ended = say('ended', { time: formatDayAndTime(event.endAt, event) });
  if (stillOut > 0) {
    return {
      color: 'danger',
      title: say('unaccounted', { count: stillOut }),
      text: sentences(ended, incidents || say('reachThem')),
    };
  }
  if (incidents) return { color: 'danger', title: say('notOver'), text: incidents };
  return {
    color: 'good',
    title: say('allAccountedFor'),
    text: sentences(ended, sayIfAny('neverTracked', sorted.not_started.length)),
  };
}
