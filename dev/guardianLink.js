export const SAMPLE_GUARDIAN = {
  name: 'Hana Lee',
  phone: '06 55 50 02 02',
  relationship: 'Mother',
  basis: 'parental_consent',
};

/** Makes a minor's link as the organizer, to be used as a guardian's browser would use it. */
export async function createGuardianLink(server, { id }) {
  const link = await server.admin.call('createGuardianLink', { id, serverUrl: server.url });
  return { ...link, ...guardianAt(link.url) };
}

/** `open()` and `send(answer, fields)` give the `{ status, html }` of the page that results. */
export function guardianAt(url) {
  async function visit(request) {
    const response = await fetch(url, request);
    return { status: response.status, html: await response.text() };
  }
  return {
    open: () => visit(),
    send: (answer, fields) =>
      visit({
        method: 'POST',
        body: new URLSearchParams({ ...SAMPLE_GUARDIAN, ...fields, answer }),
      }),
  };
}
