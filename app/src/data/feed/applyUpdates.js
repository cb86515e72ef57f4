// An update is `{ whole }`, a full record, or `{ fix }`, the part of a participant that an upload
// changes. They can arrive in any order, and the newest version of each part wins.
import { socketMessages } from '@lanterne/shared/api';

const wholeVersionOf = record => record.wholeVersion ?? record.version;

const withFix = (held, fix) =>
  fix.version > held.version ? { ...held, ...fix, wholeVersion: wholeVersionOf(held) } : held;

function withWhole(held, whole) {
  if (!held || whole.version >= held.version) return whole;
  if (whole.version <= wholeVersionOf(held)) return held;
  // A fix overtook this record, which still has the newest of everything else.
  return withFix(whole, socketMessages.admin.fix.parse(held));
}

export function applyUpdates(records, updates) {
  const byId = new Map(records.map(record => [record.id, record]));
  for (const { whole, fix } of updates) {
    const { id } = whole ?? fix;
    const held = byId.get(id);
    if (whole) byId.set(id, withWhole(held, whole));
    else if (held) byId.set(id, withFix(held, fix));
  }
  return [...byId.values()];
}
