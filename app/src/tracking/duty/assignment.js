import { isUnclosed, moveAlert } from '@lanterne/shared/rules';

/** The alert move that each of a responder's calls makes. */
export const MOVES = {
  acceptAlert: 'accepted',
  markArrived: 'arrived',
  resolveAlert: 'resolved',
  declineAlert: 'declined',
  markNotFound: 'not_found',
};

export const isStep = ({ route }) => route in MOVES;

export const isLastStep = ({ route }) =>
  ['resolveAlert', 'declineAlert', 'markNotFound'].includes(route);

/** Being sent to the same alert a second time is another assignment. */
export const assignmentKey = ({ id, dispatchedAt }) => `${id}@${dispatchedAt}`;

/** The alert that the server last showed this responder, for as long as it is theirs. */
export const assignmentOf = ({ alert, responder }) =>
  alert && isUnclosed(alert) && alert.responderId === responder.id ? alert : null;

/** `new`, `on_the_way` or `on_scene`, once the server has taken the `unsent` steps too. */
export function stageAfter(assignment, unsent, now) {
  const { acceptedAt, arrivedAt } = unsent.reduce(
    (alert, { route }) => ({ ...alert, ...moveAlert(alert, MOVES[route], now) }),
    assignment,
  );
  if (arrivedAt) return 'on_scene';
  return acceptedAt ? 'on_the_way' : 'new';
}
