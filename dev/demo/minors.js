import { createGuardianLink } from '../guardianLink.js';
import { guardianOf, minor } from './people.js';

const FIRST_BIB = 201;
const LEADER = {
  name: 'Noor Haddad',
  relationship: 'Coach',
  basis: 'led_by_guardian',
  guardianBib: '102',
};

/** Adds a minor in each state of guardian consent, and lists them with a `remark` that says which. */
export async function addMinors(server, event) {
  const recordForm = (child, details) =>
    event.call('recordGuardianConsent', { id: child.id, ...guardianOf(child), ...details });

  async function answer(child, ...answers) {
    const link = await createGuardianLink(server, child);
    for (const each of answers) await link.send(each, guardianOf(child));
    return link;
  }

  const children = [];
  async function add(remark) {
    const child = await event.call('addParticipant', minor(FIRST_BIB + children.length));
    children.push({ ...child, remark: `minor, ${remark}` });
    return children.at(-1);
  }

  await add('guardian not asked');
  const awaited = await add('guardian yet to answer');
  awaited.guardianUrl = (await answer(awaited)).url;
  await answer(await add('guardian agreed by link'), 'agree');
  await recordForm(await add(`signed form, led by bib ${LEADER.guardianBib}`), LEADER);
  await answer(await add('guardian refused'), 'refuse');
  await answer(await add('guardian withdrew'), 'agree', 'withdraw');
  return children;
}
