// Views turn records into the contract's shapes. `event` is as services/loadEvent.js gives it.
import { TRACKING_LEAD_MIN } from '@lanterne/shared/constants';
import { eventStatus } from '@lanterne/shared/rules';
import { pick } from 'es-toolkit';

export const eventBriefView = (event, now) => ({
  ...pick(event, [
    'id',
    'code',
    'name',
    'sport',
    'opensAt',
    'startAt',
    'endAt',
    'timeZone',
    'utcOffsets',
    'stopThresholdSec',
    'keepPositionsDays',
    'hqPhone',
    'emergencyPhone',
  ]),
  status: eventStatus(event, now),
  trackingLeadMin: TRACKING_LEAD_MIN,
});
