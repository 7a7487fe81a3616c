import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import type { AudioData } from 'audio-decode';
import pLimit from 'p-limit';

const DECODE_TIMEOUT_MS = 8000;
const MAX_HEAP_MB = 128;
const WEBM_CHUNK_BYTES = 16_384;

/**
 * Inline, so that it runs unchanged from the sources and from a bundle. A failed decode ends the process.
 * It loads the phones' codec ahead of the first file. Sample buffers lie outside the heap, so they pile up unless
 * they are collected after each file.
 */
const DECODER_SOURCE = `
  const loading = import(process.argv[1]).then(async ({ default: decode }) => {
    for (const format of ['m4a', 'aac']) (await decode[format]()).free();
    return decode;
  });
  process.on('message', async ({ bytes, webmChunks }) => {
    const decode = await loading;
    const parts = [];
    if (bytes) parts.push(await decode(bytes));
    else for await (const part of decode(webmChunks, 'webm')) parts.push(part);
    process.send(parts, () => gc());
  });
`;

/** A whole file, or a WebM file in chunks: given a whole one, the library takes quadratic time. */
type DecodeRequest = { bytes: Buffer } | { webmChunks: Buffer[] };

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
  // A decoder that fails while idle is no longer `connected`, and the next request replaces it.
  decoder.on('error', () => decoder.kill('SIGKILL'));
  // The decoder exits when its channel closes, so it must not keep this process alive.
  decoder.unref();
  decoder.channel?.unref();
  return decoder;
}

function createDecodeRequest(audio: Buffer, isWebm: boolean): DecodeRequest {
  if (!isWebm) return { bytes: audio };
  return {
    webmChunks: Array.from({ length: Math.ceil(audio.length / WEBM_CHUNK_BYTES) }, (_, index) =>
      audio.subarray(index * WEBM_CHUNK_BYTES, (index + 1) * WEBM_CHUNK_BYTES),
    ),
  };
}

function concatenateParts(parts: AudioData[]): AudioData {
  const [firstPart = { channelData: [], sampleRate: 0 }] = parts;
  const sampleCount = parts.reduce((sum, { channelData }) => sum + (channelData[0]?.length ?? 0), 0);
  const channelData = firstPart.channelData.map((_, channel) => {
    const samples = new Float32Array(sampleCount);
    let offset = 0;
    for (const part of parts) {
      samples.set(part.channelData[channel] ?? [], offset);
      offset += part.channelData[0]?.length ?? 0;
    }
    return samples;
  });
  return { channelData, sampleRate: firstPart.sampleRate };
}

async function requestDecode(decoder: ChildProcess, request: DecodeRequest): Promise<AudioData> {
  const controller = new AbortController();
  const abortOnExit = () => controller.abort(new Error('The decoder process exited.'));
  const timer = setTimeout(
    () => controller.abort(new Error(`Decoding exceeded ${DECODE_TIMEOUT_MS} ms.`)),
    DECODE_TIMEOUT_MS,
  );
  decoder.once('exit', abortOnExit);
  try {
    decoder.send(request, (error) => {
      if (error) controller.abort(error);
    });
    const [parts] = (await once(decoder, 'message', { signal: controller.signal })) as [AudioData[]];
    return concatenateParts(parts);
  } finally {
    clearTimeout(timer);
    decoder.off('exit', abortOnExit);
  }
}

/** Starts the decoder process, so that the first recording does not wait for it. */
export function warmUpDecoder(): void {
  void runExclusively(() => {
    idleDecoder ??= spawnDecoder();
  });
}

/**
 * Decodes in a child process that is replaced after any failure. A malformed sample table makes the library exhaust
 * its heap, which aborts the whole process even from a worker thread, and its WebAssembly codecs keep their memory
 * from one file to the next.
 */
export function decodeAudio(audio: Buffer, isWebm: boolean): Promise<AudioData> {
  return runExclusively(async () => {
    const decoder = idleDecoder?.connected ? idleDecoder : spawnDecoder();
    idleDecoder = undefined;
    try {
      const audioData = await requestDecode(decoder, createDecodeRequest(audio, isWebm));
      idleDecoder = decoder;
      return audioData;
    } catch (error) {
      decoder.kill('SIGKILL');
      throw error;
    }
  });
}
