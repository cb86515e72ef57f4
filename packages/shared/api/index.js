// The contract between the server and its clients. The server mounts these routes and no others,
// and the app calls them by name.
//
// A route has a method and a path, and:
//   roles   who may call it; without it, anyone. A path's `:id` must be the caller's to see.
//   body    its JSON body. `file` is instead the size limit of a body that is a file's bytes,
//           and `form` marks a body posted by an HTML form.
//   reply   its JSON reply. `text` is instead the media type of a reply that is a page or a file.
//           With neither, the reply is an empty 204.
//   isRepeatable  a POST that does no harm when it arrives twice, so a client may retry it.
import { alertRoutes } from './alerts.js';
import { authRoutes } from './auth.js';
import { consentRoutes } from './consent.js';
import { dutyRoutes } from './duty.js';
import { eventRoutes } from './events.js';
import { layoutRoutes } from './layout.js';
import { participantRoutes } from './participants.js';
import { reportRoutes } from './report.js';
import { responderRoutes } from './responders.js';
import { rideRoutes } from './ride.js';
import { rosterRoutes } from './roster.js';
import { systemRoutes } from './system.js';

export const routes = {
  ...systemRoutes,
  ...authRoutes,
  ...eventRoutes,
  ...layoutRoutes,
  ...rosterRoutes,
  ...responderRoutes,
  ...consentRoutes,
  ...rideRoutes,
  ...participantRoutes,
  ...alertRoutes,
  ...dutyRoutes,
  ...reportRoutes,
};

export { ApiError } from './errors.js';
export { fix } from './ride.js';
export { SOCKET_PATH, SOCKET_REFUSED, socketHello, socketMessages } from './socket.js';
export { splitArgs } from './splitArgs.js';
