/** Makes a minor's link as the organizer, to be used as a guardian's browser would use it. */
export async function createGuardianLink(server, { id }) {
  const link = await server.admin.call('createGuardianLink', { id, serverUrl: server.url });
  return { ...link, ...guardianAt(link.url) };
}

/** `open()` and `send(form)` give the `{ status, html }` of the page that the guardian ends on. */
export function guardianAt(url) {
  async function visit(request) {
    const response = await fetch(url, request);
    return { status: response.status, html: await response.text() };
  }
  return {
    open: () => visit(),
    send: form => visit({ method: 'POST', body: new URLSearchParams(form) }),
  };
}
