import { createGuardianLink, SAMPLE_GUARDIAN } from '../../dev/guardianLink.js';
import { createTestEvent } from '../../dev/testEvent.js';

/** An event under way, with a signed-in minor whose guardian has not been asked. */
export async function minorScene(server, person) {
  const event = await createTestEvent(server);
  const minor = await event.signIn(await event.register({ isMinor: true, ...person }));
  const { id } = minor;
  return {
    event,
    minor,
    /** Calls a route about the minor as the organizer, and gives `{ status, body }`. */
    hq: (name, fields) => server.admin.send(name, { id, ...fields }),
    recordForm: fields =>
      server.admin.send('recordGuardianConsent', { id, ...SAMPLE_GUARDIAN, ...fields }),
    makeLink: () => createGuardianLink(server, minor),
    confirm: () => minor.send('giveConsent', { id, guardianConfirmed: true }),
    atHq: () => event.find(minor),
    /** Newest first. */
    records: () => event.call('listConsentRecords', { id }),
  };
}

/** The same after the guardian agreed by `link`, with the minor 1 km down the course. */
export async function trackedMinorScene(server) {
  const scene = await minorScene(server);
  const link = await scene.makeLink();
  await link.send('agree');
  await scene.confirm();
  await scene.minor.rideTo(1000);
  return { ...scene, link };
}
