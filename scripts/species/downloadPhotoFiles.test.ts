import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listenOnLoopback } from '@fernlark/dev/server/testing/loopbackServer';
import { getBundledPhotoPath } from '@fernlark/functions/src/species/speciesPhotos';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { downloadPhotoFiles, type PhotoDownloadSettings } from './downloadPhotoFiles';

const THUMBNAIL = await sharp({ create: { width: 500, height: 250, channels: 3, background: 'green' } })
  .jpeg()
  .toBuffer();
const ROBIN = { file: 'Robin_&_worm?.jpg', mirrorFile: 'robin.webp' };
const WREN = { file: 'Wren.jpg' };

function createPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, (_, index) => ({ file: `${index}.jpg` }));
}

/** Starts a mock Commons server on loopback. `respond` gets the number of earlier requests. */
async function startCommons(
  respond = (response: ServerResponse, _requestIndex: number) => void response.end(THUMBNAIL),
) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => respond(response, requests.push(request) - 1));
  const directory = await mkdtemp(path.join(tmpdir(), 'photos-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const settings: PhotoDownloadSettings = {
    photoDirectory: path.join(directory, 'photos'),
    mirrorDirectory: path.join(directory, 'mirror'),
    commonsUrl: await listenOnLoopback(server),
    requestIntervalMs: 0,
    log: () => {},
  };
  return { requests, settings };
}

describe('downloadPhotoFiles', () => {
  it('requests a standard thumbnail with a descriptive User-Agent', async () => {
    const { requests, settings } = await startCommons();
    await downloadPhotoFiles([ROBIN], settings);
    expect(requests[0].url).toBe('/wiki/Special:FilePath/Robin_%26_worm%3F.jpg?width=500');
    expect(requests[0].headers['user-agent']).toMatch(/^FernlarkPhotoDownloader/);
  });

  it('saves the thumbnail as a 400 px WebP', async () => {
    const { settings } = await startCommons();
    await downloadPhotoFiles([ROBIN], settings);
    const metadata = await sharp(getBundledPhotoPath(settings.photoDirectory, ROBIN)).metadata();
    expect(metadata).toMatchObject({ format: 'webp', width: 400, height: 200 });
  });

  it('requests only the missing photos on a second run', async () => {
    const { requests, settings } = await startCommons();
    await downloadPhotoFiles([ROBIN], settings);
    expect(await downloadPhotoFiles([ROBIN, WREN], settings)).toMatchObject({ savedCount: 1 });
    expect(requests).toHaveLength(2);
  });

  it('copies from a mirror and requests no URL, even for a photo that the mirror lacks', async () => {
    const { requests, settings } = await startCommons();
    await mkdir(settings.mirrorDirectory);
    await writeFile(path.join(settings.mirrorDirectory, ROBIN.mirrorFile), 'mirrored');
    expect(await downloadPhotoFiles([ROBIN, WREN], settings)).toMatchObject({ savedCount: 1, failures: [] });
    expect(await readFile(getBundledPhotoPath(settings.photoDirectory, ROBIN), 'utf8')).toBe('mirrored');
    expect(requests).toEqual([]);
  });

  it('tries again after a 429', async () => {
    const { settings } = await startCommons((response, requestIndex) => {
      response.writeHead(requestIndex === 0 ? 429 : 200, { 'retry-after': '0' }).end(THUMBNAIL);
    });
    expect(await downloadPhotoFiles([WREN], settings)).toMatchObject({ savedCount: 1, failures: [] });
  });

  it('reports a response that is not an image, and leaves no file', async () => {
    const { settings } = await startCommons((response) => void response.end('<html>'));
    expect((await downloadPhotoFiles([WREN], settings)).failures).toMatchObject([{ file: WREN.file }]);
    expect(await readdir(settings.photoDirectory)).toEqual([]);
  });

  it('continues past any number of deleted files', async () => {
    const { settings } = await startCommons((response) => void response.writeHead(404).end());
    const { failures, isInterrupted } = await downloadPhotoFiles(createPhotos(15), settings);
    expect([failures.length, isInterrupted]).toEqual([15, false]);
  });

  it('stops when the host keeps failing', async () => {
    const { requests, settings } = await startCommons((response) => void response.writeHead(503).end());
    expect(await downloadPhotoFiles(createPhotos(15), settings)).toMatchObject({ isInterrupted: true });
    expect(requests).toHaveLength(10);
  });
});
