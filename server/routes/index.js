import { alertHandlers } from './alerts.js';
import { authHandlers } from './auth.js';
import { consentHandlers } from './consent.js';
import { dutyHandlers } from './duty.js';
import { eventHandlers } from './events.js';
import { layoutHandlers } from './layout.js';
import { participantHandlers } from './participants.js';
import { reportHandlers } from './report.js';
import { responderHandlers } from './responders.js';
import { rideHandlers } from './ride.js';
import { rosterHandlers } from './roster.js';
import { systemHandlers } from './system.js';

// Express tries routes in order, so the phones' calls come first.
export const handlers = {
  ...rideHandlers,
  ...dutyHandlers,
  ...systemHandlers,
  ...authHandlers,
  ...alertHandlers,
  ...participantHandlers,
  ...consentHandlers,
  ...eventHandlers,
  ...layoutHandlers,
  ...rosterHandlers,
  ...responderHandlers,
  ...reportHandlers,
};
