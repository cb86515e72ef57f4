// A link is `{ event, minor, token }`, as services/guardianLinks.js makes it.
import { setImmediate } from 'node:timers/promises';
import { routes, splitArgs } from '@lanterne/shared/api';
import QRCode from 'qrcode';
import { toCsv } from '../lib/csv.js';
import { renderGuardianPage } from '../pages/guardian/render.js';

export function linkView({ event, minor: { name }, token }, serverUrl) {
  const url = serverUrl.replace(/\/$/, '') + splitArgs(routes.showGuardianPage, { token }).path;
  // The address comes last, so that no messaging app takes a full stop for a part of it.
  const message = `${event.name}: we need a parent's or guardian's consent to follow ${name}'s position for safety during the event. Please read and answer here, and keep this link to yourself: ${url}`;
  return { url, message, expiresAt: event.endAt };
}

export async function linkFilesView(links, serverUrl) {
  const slips = [];
  for (const link of links) {
    const { bib, name, group } = link.minor;
    const { url, message } = linkView(link, serverUrl);
    const qrSvg = await QRCode.toString(url, { type: 'svg', margin: 0 });
    slips.push({ bib, name, group, url, message, qrSvg });
    // Each code takes a few milliseconds, and a live event's requests must not wait for them all.
    await setImmediate();
  }
  // The roster's phone number is the child's own, so it is left out.
  const rows = slips.map(({ bib, name, group, url, message }) => [bib, name, group, url, message]);
  return {
    count: links.length,
    csv: toCsv([['Bib', 'Child', 'Group', 'Link', 'Message'], ...rows]),
    slips: renderGuardianPage('slips', { slips, event: links[0]?.event }),
  };
}
