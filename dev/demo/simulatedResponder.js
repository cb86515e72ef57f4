import { SECOND_MS } from '@lanterne/shared/constants';
import { distanceM, fromMetres, toMetres } from '@lanterne/shared/geo';
import { createApiCaller } from '../apiCaller.js';

const SPEED_MPS = 25;
const ON_SCENE_MS = 60 * SECOND_MS;

function towards(from, to, metres) {
  const share = Math.min(1, metres / Math.max(distanceM(from, to), 1));
  const { x, y } = toMetres(from, to);
  return fromMetres(from, { x: x * share, y: y * share });
}

/** A responder's phone that uses the real API. It accepts, drives over, arrives and resolves. */
export async function createSimulatedResponder(server, event, { staffCode }, post) {
  const { token } = await createApiCaller(server.url).call('signInStaff', {
    eventCode: event.code,
    staffCode,
  });
  const phone = createApiCaller(server.url, token);
  await phone.call('setDuty', { available: true });
  let position = post;
  let reportedAt = server.now();

  async function attend({ id, acceptedAt, arrivedAt, lat, lon }, seconds) {
    if (!acceptedAt) {
      await phone.send('acceptAlert', { id });
    } else if (!arrivedAt) {
      const scene = lat === null ? position : { lat, lon };
      position = towards(position, scene, SPEED_MPS * seconds);
      if (distanceM(position, scene) < 30) await phone.send('markArrived', { id });
    } else if (server.now() - Date.parse(arrivedAt) > ON_SCENE_MS) {
      await phone.send('resolveAlert', {
        id,
        outcome: 'withdrawn',
        note: 'Grazed and shaken. Going back in the sweep van.',
      });
    }
  }

  return async function report() {
    const seconds = (server.now() - reportedAt) / SECOND_MS;
    reportedAt = server.now();
    const { body } = await phone.send('reportPosition', position);
    if (body.assignment) await attend(body.assignment, seconds);
  };
}
