import { colors, stateColors } from '../../../theme/index.js';

const QUIET = { color: stateColors.notStarted, textColor: 'muted' };
const UNHEARD = { color: stateColors.signalLost, textColor: 'signal' };
const DOUBTFUL = { color: stateColors.stopped, textColor: 'warning' };
const GOOD = { color: stateColors.tracking, textColor: 'good' };

// Each list is in the order in which its people are shown: whoever needs a call comes first.

export const START_BOARD = {
  not_signed_in: QUIET,
  consent_missing: UNHEARD,
  silent: UNHEARD,
  phone_problem: DOUBTFUL,
  low_battery: DOUBTFUL,
  ready: { color: colors.action, textColor: 'accent' },
  reporting: GOOD,
  done: { ...QUIET, isHiddenWhenEmpty: true },
};

export const ROLL_CALL = {
  unaccounted: { color: stateColors.alerting, textColor: 'danger' },
  on_course: GOOD,
  accounted_for: { ...GOOD, isHiddenWhenEmpty: true },
  not_started: QUIET,
  finished: { color: stateColors.finished, textColor: 'accent' },
  withdrawn: QUIET,
};

const UNCOVERED = ['not_signed_in', 'consent_missing', 'silent'];

/** Other problems weaken a phone's cover. Without location it has none. */
export const isUncovered = (person, category) =>
  UNCOVERED.includes(category) ||
  (category === 'phone_problem' && person.phoneProblems.includes('location'));

/** Standings that must not pass for a plain green "On course". */
export const TROUBLES = ['stopped', 'alerting', 'signal_lost', 'untracked'];

/** The people in each of `categories`, by its name. */
export function sortInto(categories, people, categoryOf) {
  const sorted = Object.fromEntries(Object.keys(categories).map(name => [name, []]));
  for (const person of people) sorted[categoryOf(person)].push(person);
  return sorted;
}
