import { once } from 'node:events';
import { createRequire } from 'node:module';
import { MessageChannel, Worker } from 'node:worker_threads';
import { importOnnxRuntime } from '@fernlark/functions/src/onnxSession';

const THREAD_COUNT = 2;

/** Inline, so that it runs unchanged from the sources and from a bundle. Each request brings its reply port. */
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { InferenceSession, Tensor } = require(workerData.libraryPath);
  InferenceSession.create(workerData.modelPath, workerData.sessionOptions).then((session) => {
    parentPort.on('message', async ({ samples, replyPort }) => {
      try {
        const input = new Tensor('float32', samples, [1, samples.length]);
        const { predictions } = await session.run({ input }, ['predictions']);
        replyPort.postMessage(predictions.data);
      } catch (error) {
        replyPort.postMessage(error);
      }
    });
    parentPort.postMessage('ready');
  });
`;

/**
 * Loads the sound model in a worker thread and returns a function that runs it. ONNX Runtime blocks the thread that
 * calls it, which would keep the main thread from computing the spectrogram meanwhile.
 */
export async function startInferenceWorker(
  modelPath: string,
): Promise<(samples: Float32Array) => Promise<Float32Array>> {
  // Disables telemetry, which a worker cannot do: its `process.env` is a copy that native code does not read.
  await importOnnxRuntime();
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: {
      libraryPath: createRequire(import.meta.url).resolve('onnxruntime-node'),
      modelPath,
      sessionOptions: { intraOpNumThreads: THREAD_COUNT },
    },
  });
  await once(worker, 'message');
  // Only an open reply port keeps the process alive.
  worker.unref();

  return async function runInference(samples) {
    const { port1: receivePort, port2: replyPort } = new MessageChannel();
    worker.postMessage({ samples, replyPort }, [replyPort]);
    const [reply] = (await once(receivePort, 'message')) as [Float32Array | Error];
    receivePort.close();
    if (reply instanceof Float32Array) return reply;
    throw reply;
  };
}
