import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { AudioData } from 'audio-decode';
import pLimit from 'p-limit';

const DECODE_TIMEOUT_MS = 8000;

/** Inline, so that it runs unchanged from the sources and from a bundle. A failed decode ends the worker. */
const WORKER_SOURCE = `
  import('node:worker_threads').then(({ parentPort }) => parentPort.on('message', async (bytes) => {
    const { default: decode } = await import('audio-decode');
    parentPort.postMessage(await decode(bytes));
  }));
`;

const runExclusively = pLimit(1);
let idleWorker: Worker | undefined;

/**
 * Decodes in a worker thread that is replaced after any failure. The WebAssembly codecs keep their memory between
 * calls, so a malformed file could otherwise hang the process or corrupt the next request's audio.
 */
export function decodeAudio(audio: Buffer): Promise<AudioData> {
  return runExclusively(async () => {
    const worker = idleWorker ?? new Worker(WORKER_SOURCE, { eval: true, execArgv: [] });
    idleWorker = undefined;
    worker.ref();
    try {
      worker.postMessage(audio);
      const [audioData] = (await once(worker, 'message', {
        signal: AbortSignal.timeout(DECODE_TIMEOUT_MS),
      })) as [AudioData];
      worker.unref();
      idleWorker = worker;
      return audioData;
    } catch (error) {
      await worker.terminate();
      throw error;
    }
  });
}
