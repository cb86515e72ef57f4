import { toWallClock } from '../../shared/eventForm.js';

function ofLiveEnd(event, { endAt, timeZone }, now) {
  // Only the server can tell what a time in another zone comes to.
  if (timeZone) return 'zone';
  if (endAt <= toWallClock(now, event)) return 'endPassed';
  return endAt < toWallClock(event.endAt, event) ? 'endEarlier' : 'endLater';
}

/** Names what follows from saving `changes`, for the administrator to agree to first. */
export function consequencesOf(event, changes, now) {
  const byStatus = {
    draft: [],
    armed: [(changes.startAt || changes.endAt) && 'phonesSigned'],
    live: [
      changes.startAt && 'start',
      changes.endAt && ofLiveEnd(event, changes, now),
      changes.stopThresholdSec < event.stopThresholdSec && 'thresholdShorter',
      changes.stopThresholdSec > event.stopThresholdSec && 'thresholdLonger',
      changes.laps && 'laps',
    ],
    ended: [
      changes.endAt && 'reopens',
      changes.keepPositionsDays < event.keepPositionsDays && 'positionsDeleted',
    ],
  };
  return byStatus[event.status].filter(Boolean);
}
