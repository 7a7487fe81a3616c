import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { afterAll, expect, test } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../scripts/repositoryPaths';
import { createChatRequest, SAMPLE_FILES } from './testing/requestBodies';

const workingDirectory = await mkdtemp(path.join(tmpdir(), 'cli-'));
afterAll(() => rm(workingDirectory, { recursive: true }));

/** Runs the CLI in `workingDirectory` and parses every line of its stdout. */
async function runCli(...cliArguments: string[]) {
  const { stdout } = await execa({
    cwd: workingDirectory,
    lines: true,
  })`npm run --silent --prefix ${REPOSITORY_DIRECTORY} cli -- ${cliArguments}`;
  return stdout.map((line) => JSON.parse(line));
}

test('identify-media prints one line per file, in order, past bad files', async () => {
  await writeFile(path.join(workingDirectory, 'notes.txt'), 'Neither audio nor an image.');
  const lines = await runCli(
    'identify-media',
    SAMPLE_FILES.robin,
    'missing.m4a',
    'notes.txt',
    SAMPLE_FILES.dog,
  );
  expect(lines.map((line) => [line.file, line.error?.code ?? line.candidates[0].taxonGroup])).toEqual([
    [SAMPLE_FILES.robin, 'bird'],
    ['missing.m4a', 'invalid_request'],
    ['notes.txt', 'invalid_media'],
    [SAMPLE_FILES.dog, 'mammal'],
  ]);
  expect(JSON.stringify(lines)).not.toContain('data:image');
});

test('identify-media applies a position with negative coordinates', async () => {
  const location = ['--latitude', '-33.5', '--longitude', '-70.5', '--date', '2026-05-14'];
  const [{ candidates }] = await runCli('identify-media', ...location, SAMPLE_FILES.robin);
  expect(candidates[0]).toMatchObject({ scientificName: 'Erithacus rubecula', isUnusualHere: true });
});

test.each([
  ['--latitude', '51'],
  ['--latitude', '91', '--longitude', '0'],
  ['--latitude', '51', '--longitude', '0', '--date', '14/05/2026'],
])('identify-media refuses the options %#', async (...options) => {
  await expect(runCli('identify-media', ...options, SAMPLE_FILES.robin)).rejects.toMatchObject({
    exitCode: 1,
    stdout: [],
  });
});

test('get-species continues past an unknown name', async () => {
  expect(await runCli('get-species', 'Nomen nudum', 'Erithacus rubecula')).toMatchObject([
    { scientificName: 'Nomen nudum', error: { code: 'invalid_request' } },
    { scientificName: 'Erithacus rubecula', commonName: 'European Robin', externalCode: 'eurrob1' },
  ]);
});

test('answer-question continues past an invalid line', async () => {
  await writeFile(
    path.join(workingDirectory, 'requests.jsonl'),
    `{\n${JSON.stringify(createChatRequest())}\n`,
  );
  expect(await runCli('answer-question', 'requests.jsonl')).toMatchObject([
    { error: { code: 'invalid_request', message: expect.stringContaining('line 1') } },
    { topic: 'diet' },
  ]);
});
