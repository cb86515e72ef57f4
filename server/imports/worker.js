import { parentPort, workerData } from 'node:worker_threads';

// Each thread reads one file, and loading code is most of a small file's time. So it loads one
// reader, and the readers import es-toolkit by its parts.
const READERS = {
  course: async () => (await import('./course/readCourse.js')).readCourse,
  roster: async () => (await import('./roster/readRoster.js')).readRoster,
};

const { kind, bytes, options } = workerData;
const read = await READERS[kind]();
parentPort.postMessage(read(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), options));
