import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listenOnLoopback } from '@fernlark/dev/server/testing/loopbackServer';
import { afterEach, beforeEach, expect, test } from 'vitest';
import type { DownloadSettings } from './downloadModelFile';
import { downloadModelFiles } from './downloadModelFiles';
import { MODEL_FILES, type ModelFile } from './modelManifest';

const CONTENT = 'model weights';
let serverUrl: string;
let requestedPaths: string[];
let temporaryDirectory: string;
let settings: DownloadSettings;

function handleRequest(request: IncomingMessage, response: ServerResponse): void {
  requestedPaths.push(request.url ?? '');
  if (request.url === '/valid') response.end(CONTENT);
  else if (request.url === '/corrupt') response.end(CONTENT.toUpperCase());
  else if (request.url === '/oversized') response.end(CONTENT.repeat(2));
  else if (request.url === '/interrupted') response.write(CONTENT.slice(0, 4), () => response.destroy());
  else response.writeHead(403).end();
}

function createModelFile(urlPaths: string[], fileName = 'model.onnx'): ModelFile {
  return {
    fileName,
    byteCount: CONTENT.length,
    sha256: createHash('sha256').update(CONTENT).digest('hex'),
    urls: urlPaths.map((urlPath) => serverUrl + urlPath),
    author: 'Test',
    licence: 'CC0-1.0',
    isTestOnly: false,
  };
}

function readModel(): Promise<string> {
  return readFile(path.join(settings.modelDirectory, 'model.onnx'), 'utf8');
}

async function writeModel(directory: string, content: string): Promise<void> {
  await mkdir(directory);
  await writeFile(path.join(directory, 'model.onnx'), content);
}

beforeEach(async () => {
  serverUrl = await listenOnLoopback(createServer(handleRequest));
  requestedPaths = [];
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'models-'));
  settings = {
    modelDirectory: path.join(temporaryDirectory, 'models'),
    mirrorDirectory: path.join(temporaryDirectory, 'mirror'),
    log: () => undefined,
  };
});
afterEach(() => rm(temporaryDirectory, { recursive: true }));

test.each(['/refused', '/corrupt', '/oversized', '/interrupted'])(
  'tries the next URL after %s',
  async (urlPath) => {
    expect(await downloadModelFiles([createModelFile([urlPath, '/valid'])], settings)).toEqual([]);
    expect(await readModel()).toBe(CONTENT);
  },
);

test('reports a failed file, leaves nothing of it and fetches the others', async () => {
  const files = [createModelFile(['/refused', '/corrupt'], 'failed.onnx'), createModelFile(['/valid'])];
  expect(await downloadModelFiles(files, settings)).toEqual([
    { fileName: 'failed.onnx', reason: expect.stringMatching(/403.*SHA-256 mismatch/) },
  ]);
  expect(await readdir(settings.modelDirectory)).toEqual(['model.onnx']);
});

test('requests nothing for a valid file', async () => {
  await writeModel(settings.modelDirectory, CONTENT);
  await downloadModelFiles([createModelFile(['/valid'])], settings);
  expect(requestedPaths).toEqual([]);
});

test('replaces a damaged file', async () => {
  await writeModel(settings.modelDirectory, CONTENT.toUpperCase());
  await downloadModelFiles([createModelFile(['/valid'])], settings);
  expect(await readModel()).toBe(CONTENT);
});

test('copies from the mirror', async () => {
  await writeModel(settings.mirrorDirectory, CONTENT);
  await downloadModelFiles([createModelFile(['/refused'])], settings);
  expect(await readModel()).toBe(CONTENT);
});

test('requests no URL for a file that the mirror lacks', async () => {
  await mkdir(settings.mirrorDirectory);
  expect(await downloadModelFiles([createModelFile(['/valid'])], settings)).toHaveLength(1);
  expect(requestedPaths).toEqual([]);
});

test('marks every non-commercial file as test-only', () => {
  expect(MODEL_FILES.filter(({ licence, isTestOnly }) => licence.includes('NC') && !isTestOnly)).toEqual([]);
});
