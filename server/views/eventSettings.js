import { windowOpensAt } from '@lanterne/shared/rules';
import { pick } from 'es-toolkit';
import { toDate } from '../lib/dates.js';
import { utcOffsetsOf } from '../lib/utcOffsets.js';
import { eventBriefView } from './event.js';

/** An event as its administrators see it. It takes the bare row, so no course is indexed for it. */
export function eventView(row, now) {
  const opensAt = toDate(windowOpensAt(row.startAt.getTime()));
  return {
    ...eventBriefView({ ...row, opensAt, utcOffsets: utcOffsetsOf(row) }, now),
    ...pick(row, ['version', 'laps', 'ageOfMajority', 'smsTemplate']),
    serverTime: toDate(now),
  };
}
