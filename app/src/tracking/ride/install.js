import { nanoid } from '@reduxjs/toolkit';
import { createSavedValue } from '../../data/savedValue.js';

const PUSHED_ROLES = ['participant', 'responder'];

/** The id by which the server tells this installation from another phone with the same bib. */
export function createInstall({ storage, push, crashReports }) {
  const id = createSavedValue(storage, 'deviceId');

  return {
    ready: id.ready.then(() => id.get() ?? id.set(nanoid()).catch(crashReports.report)),
    id: id.get,
    registerForPush(session) {
      if (PUSHED_ROLES.includes(session?.role)) push?.register(id.get()).catch(crashReports.report);
    },
  };
}
