import { createTestEvent } from '../../dev/testEvent.js';

/** An event under way, with one rider who has consented. */
export async function riderScene(server, eventFields) {
  const event = await createTestEvent(server, eventFields);
  return { event, rider: await event.addRider() };
}

/** The same with a responder on duty, and the rider's call for help open at 1 km. */
export async function alertScene(server, eventFields) {
  const { event, rider } = await riderScene(server, eventFields);
  await rider.rideTo(1000);
  const responder = await event.addResponder();
  const { id } = await rider.call('requestHelp');
  return {
    event,
    rider,
    responder,
    id,
    dispatch: fields =>
      server.admin.send('dispatchAlert', { id, responderId: responder.id, ...fields }),
    alert: () => event.call('getAlert', { id }),
  };
}
