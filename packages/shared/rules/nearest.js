import { RESPONDER_FIX_MAX_AGE_MS } from '../constants/index.js';
import { distanceM } from '../geo/index.js';

const OFFERED = 3;

function byDistance(items, type, point) {
  const measure = item => (point && item.lat !== null ? distanceM(item, point) : null);
  const rank = item => item.distanceM ?? Number.MAX_VALUE;
  return items
    .map(item => ({ ...item, type, distanceM: measure(item) }))
    .sort((a, b) => rank(a) - rank(b));
}

/**
 * Whom HQ can send to `point`, which is null for an alert with no position. `nearest` is the three
 * closest free responders with a fresh fix or, with none, staff posts. `others` is everyone else.
 */
export function rankHelpers({ responders, staffPosts }, point, now) {
  const people = byDistance(responders, 'responder', point);
  const posts = byDistance(
    staffPosts.map(post => ({ ...post, name: post.label })),
    'post',
    point,
  );
  const ready = people.filter(
    ({ available, alertId, lastFixAt }) =>
      available && !alertId && lastFixAt !== null && now - lastFixAt < RESPONDER_FIX_MAX_AGE_MS,
  );
  const nearest = (ready.length > 0 ? ready : posts).slice(0, OFFERED);
  return { nearest, others: [...people, ...posts].filter(each => !nearest.includes(each)) };
}
