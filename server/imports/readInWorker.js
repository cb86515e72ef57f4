import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ApiError } from '@lanterne/shared/api';
import { Mutex } from 'es-toolkit';

const MOST_HEAP_MB = 512;
const LONGEST_READ_MS = 30_000;
const OVER_A_LIMIT = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

const oneAtATime = new Mutex();

function toRefusal(error) {
  if (error.name === 'FileRefusal') return new ApiError(422, error.code, error.message);
  if (!OVER_A_LIMIT.includes(error.code)) return error;
  return new ApiError(
    422,
    'FILE_TOO_COMPLEX',
    'This file holds too much to read. Export a smaller one.',
  );
}

/**
 * Reads a 'course' or 'roster' file on a thread of its own, so that no file can hold up a call for
 * help or use up the server's memory.
 */
export async function readInWorker(kind, bytes, options) {
  await oneAtATime.acquire();
  let worker;
  try {
    worker = new Worker(new URL('./worker.js', import.meta.url), {
      workerData: { kind, bytes, options },
      resourceLimits: { maxOldGenerationSizeMb: MOST_HEAP_MB },
    });
    const [result] = await once(worker, 'message', {
      signal: AbortSignal.timeout(LONGEST_READ_MS),
    });
    return result;
  } catch (error) {
    throw toRefusal(error);
  } finally {
    await worker?.terminate();
    oneAtATime.release();
  }
}
