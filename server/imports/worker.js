import { parentPort, workerData } from 'node:worker_threads';

// Each thread reads one file, so it loads only the libraries of that kind.
const READERS = {
  course: async () => (await import('./course/readCourse.js')).readCourse,
  roster: async () => (await import('./roster/readRoster.js')).readRoster,
};

const { kind, bytes, options } = workerData;
const read = await READERS[kind]();
parentPort.postMessage(read(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), options));
