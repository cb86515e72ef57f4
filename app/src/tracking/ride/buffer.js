import { MAX_BUFFERED_FIXES } from '@lanterne/shared/constants';
import { storageKey } from '../../data/savedValue.js';

const SEQ_KEY = storageKey('nextSeq');
const FIX_PREFIX = storageKey('fix/');
const keyOf = ({ seq }) => FIX_PREFIX + seq;

/** The fixes that the server has not answered for, in `seq` order, each under a key of its own. */
export function createBuffer({ storage, crashReports }) {
  let fixes = [];
  let nextSeq = 1;
  let writes = Promise.resolve();

  // With a full disk the fixes still go out from memory.
  function write(task) {
    writes = writes.then(task).catch(crashReports.report);
    return writes;
  }

  function drop(count) {
    const keys = fixes.splice(0, count).map(keyOf);
    return keys.length > 0 ? write(() => storage.removeMany(keys)) : writes;
  }

  async function load() {
    const keys = (await storage.keys()).filter(key => key.startsWith(FIX_PREFIX));
    fixes = Object.values(await storage.getMany(keys))
      .map(text => JSON.parse(text))
      .sort((a, b) => a.seq - b.seq);
    nextSeq = Number((await storage.get(SEQ_KEY)) ?? nextSeq);
  }

  return {
    ready: load(),
    size: () => fixes.length,
    newest: () => fixes.at(-1),
    add(fields) {
      const fix = { seq: nextSeq, ...fields };
      nextSeq += 1;
      fixes.push(fix);
      const entries = { [keyOf(fix)]: JSON.stringify(fix), [SEQ_KEY]: String(nextSeq) };
      write(() => storage.setMany(entries));
      return drop(fixes.length - MAX_BUFFERED_FIXES);
    },
    /** Waits for the disk: a `seq` that was sent but not saved would be used again after a kill. */
    async oldest(count) {
      const batch = fixes.slice(0, count);
      await writes;
      return batch;
    },
    dropThrough: seq => drop(fixes.filter(fix => fix.seq <= seq).length),
    clear: () => drop(fixes.length),
    /** The server is ahead of the saved count after a spell with a full disk. */
    skipTo(seq) {
      nextSeq = Math.max(nextSeq, seq);
    },
    restartAt(seq) {
      nextSeq = seq;
      drop(fixes.length);
      return write(() => storage.set(SEQ_KEY, String(seq)));
    },
  };
}
