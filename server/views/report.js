// `report` is as services/report.js gives it.
import { isUnclosed } from '@lanterne/shared/rules';
import { countBy, median, pick } from 'es-toolkit';
import { DateTime } from 'luxon';
import { toCsv } from '../lib/csv.js';
import { joinFacts, KIND_WORDS, OUTCOME_WORDS, waitWords, wordsOf } from './reportWords.js';

const inZone = (date, { timeZone }) => DateTime.fromJSDate(date, { zone: timeZone, locale: 'en' });
const momentWords = (date, event) => inZone(date, event).toFormat('ccc d LLL yyyy, HH:mm');
const countWords = count => count.toLocaleString('en');
const waitView = seconds => (seconds === null ? null : { seconds, words: waitWords(seconds) });

export const spanWords = event =>
  `${momentWords(event.startAt, event)} to ${momentWords(event.endAt, event)}`;

function figuresOf(alerts) {
  function summed(field, sumUp) {
    const waits = alerts.map(alert => alert[field]).filter(seconds => seconds !== null);
    return waits.length > 0 ? waitWords(Math.round(sumUp(waits))) : '–';
  }
  return [
    { label: 'Alerts', value: countWords(alerts.length) },
    { label: 'Not closed', value: countWords(alerts.filter(isUnclosed).length) },
    { label: 'Median to dispatch', value: summed('toDispatchSec', median) },
    { label: 'Median to arrival', value: summed('toArrivalSec', median) },
    { label: 'Longest to arrival', value: summed('toArrivalSec', waits => Math.max(...waits)) },
  ];
}

function tally(rows, field, words) {
  const counts = countBy(rows, row => row[field]);
  return joinFacts(
    Object.values(words).map(word => counts[word] && `${word} ${countWords(counts[word])}`),
  );
}

export function reportView({ event, madeAt, alerts }) {
  const made = momentWords(madeAt, event);
  const rows = alerts.map((alert, index) => {
    const opened = inZone(alert.openedAt, event);
    return {
      ...pick(alert, ['id', 'kind']),
      ...pick(alert.participant, ['bib', 'name', 'group', 'isMinor']),
      ...wordsOf(alert),
      number: index + 1,
      isClosed: !isUnclosed(alert),
      day: opened.toFormat('d LLL'),
      time: opened.toFormat('HH:mm'),
      toDispatch: waitView(alert.toDispatchSec),
      toArrival: waitView(alert.toArrivalSec),
    };
  });

  return {
    basis: `As of ${made}, ${event.timeZone.replaceAll('_', ' ')} time. Waits run from an alert's opening to the first dispatch, and to the arrival that found the person.`,
    figures: figuresOf(alerts),
    tallies: [
      { label: 'Kinds', value: tally(rows, 'what', KIND_WORDS) },
      { label: 'Outcomes', value: tally(rows, 'outcome', OUTCOME_WORDS) },
    ],
    alerts: rows,
  };
}

export function reportCsv({ event, alerts }) {
  const localTime = date => date && inZone(date, event).toFormat('yyyy-LL-dd HH:mm:ss');
  const columns = {
    Opened: row => localTime(row.openedAt),
    Bib: row => row.participant.bib,
    Name: row => row.participant.name,
    Group: row => row.participant.group,
    Minor: row => row.participant.isMinor,
    Alert: row => row.what,
    Place: row => row.place,
    Sent: row => row.responder,
    'First dispatched': row => localTime(row.dispatchedAt),
    Arrived: row => localTime(row.arrivedAt),
    Closed: row => localTime(row.closedAt),
    'Seconds to dispatch': row => row.toDispatchSec,
    'Seconds to arrival': row => row.toArrivalSec,
    Outcome: row => row.outcome,
    Notes: row => row.note,
    'Time zone': () => event.timeZone,
  };
  const cellsOf = row => Object.values(columns).map(cellOf => cellOf(row));
  return toCsv([
    Object.keys(columns),
    ...alerts.map(alert => cellsOf({ ...alert, ...wordsOf(alert) })),
  ]);
}
