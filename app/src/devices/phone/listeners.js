import { crashReports } from './crashReports.js';

/** `tell` settles once every listener has. One that fails is reported, and stops no other. */
export function createListeners() {
  const listeners = new Set();

  return {
    add(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async tell(...news) {
      const calls = [...listeners].map(async listener => listener(...news));
      await Promise.all(calls.map(call => call.catch(crashReports.report)));
    },
  };
}
