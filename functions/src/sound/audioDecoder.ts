import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import type { AudioData } from 'audio-decode';
import pLimit from 'p-limit';

const DECODE_TIMEOUT_MS = 8000;
const MAX_HEAP_MB = 128;

/**
 * Inline, so that it runs unchanged from the sources and from a bundle. A failed decode ends the process.
 * Sample buffers lie outside the heap, so they pile up unless they are collected after each file.
 */
const DECODER_SOURCE = `
  process.on('message', async (bytes) => {
    const { default: decode } = await import(process.argv[1]);
    process.send(await decode(bytes), () => gc());
  });
`;

const runExclusively = pLimit(1);
let idleDecoder: ChildProcess | undefined;

function spawnDecoder(): ChildProcess {
  const libraryUrl = pathToFileURL(createRequire(import.meta.url).resolve('audio-decode')).href;
  const decoder = spawn(
    process.execPath,
    [`--max-old-space-size=${MAX_HEAP_MB}`, '--expose-gc', '--eval', DECODER_SOURCE, libraryUrl],
    {
      env: { ...process.env, NODE_OPTIONS: '' },
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      serialization: 'advanced',
    },
  );
  // The decoder exits when its channel closes, so it must not keep this process alive.
  decoder.unref();
  decoder.channel?.unref();
  return decoder;
}

async function requestDecode(decoder: ChildProcess, audio: Buffer): Promise<AudioData> {
  const controller = new AbortController();
  const abortOnExit = () => controller.abort(new Error('The decoder process exited.'));
  const timer = setTimeout(
    () => controller.abort(new Error(`Decoding exceeded ${DECODE_TIMEOUT_MS} ms.`)),
    DECODE_TIMEOUT_MS,
  );
  decoder.once('exit', abortOnExit);
  try {
    decoder.send(audio, (error) => {
      if (error) controller.abort(error);
    });
    const [audioData] = (await once(decoder, 'message', { signal: controller.signal })) as [AudioData];
    return audioData;
  } finally {
    clearTimeout(timer);
    decoder.off('exit', abortOnExit);
  }
}

/**
 * Decodes in a child process that is replaced after any failure. A malformed sample table makes the library exhaust
 * its heap, which aborts the whole process even from a worker thread, and its WebAssembly codecs keep their memory
 * from one file to the next.
 */
export function decodeAudio(audio: Buffer): Promise<AudioData> {
  return runExclusively(async () => {
    const decoder = idleDecoder?.connected ? idleDecoder : spawnDecoder();
    idleDecoder = undefined;
    try {
      const audioData = await requestDecode(decoder, audio);
      idleDecoder = decoder;
      return audioData;
    } catch (error) {
      decoder.kill('SIGKILL');
      throw error;
    }
  });
}
