import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { test } from '@playwright/test';
import sharp, { type OverlayOptions } from 'sharp';
import { SCREENSHOT_DIRECTORY, VARIANTS, type Variant } from './variants';

const COLUMN_COUNT = 4;
const ROW_COUNT = 2;
const SCREENS_PER_SHEET = COLUMN_COUNT * ROW_COUNT;
const GAP = 12;
const CAPTION_HEIGHT = 26;

async function writeSheet(
  { name, viewport }: Variant,
  fileNames: string[],
  outputFile: string,
): Promise<void> {
  const cellWidth = viewport.width + GAP;
  const cellHeight = viewport.height + CAPTION_HEIGHT + GAP;
  const overlays: OverlayOptions[] = [];
  for (const [index, fileName] of fileNames.entries()) {
    const left = GAP + (index % COLUMN_COUNT) * cellWidth;
    const top = GAP + Math.floor(index / COLUMN_COUNT) * cellHeight;
    const caption = `<span foreground="white">${path.parse(fileName).name}</span>`;
    const screen = await sharp(path.join(SCREENSHOT_DIRECTORY, name, fileName))
      .resize(viewport)
      .toBuffer();
    overlays.push(
      { input: { text: { text: caption, font: 'sans 15', rgba: true } }, left, top },
      { input: screen, left, top: top + CAPTION_HEIGHT },
    );
  }
  const size = { width: COLUMN_COUNT * cellWidth + GAP, height: ROW_COUNT * cellHeight + GAP };
  await sharp({ create: { ...size, channels: 3, background: '#555' } })
    .composite(overlays)
    .toFile(outputFile);
}

for (const variant of VARIANTS) {
  test(`contact sheets: ${variant.name}`, async () => {
    const outputDirectory = path.join(SCREENSHOT_DIRECTORY, 'sheets', variant.name);
    await rm(outputDirectory, { recursive: true, force: true });
    await mkdir(outputDirectory, { recursive: true });
    const fileNames = (await readdir(path.join(SCREENSHOT_DIRECTORY, variant.name))).sort();
    for (let sheetNumber = 1; fileNames.length > 0; sheetNumber++) {
      const outputFile = path.join(outputDirectory, `${String(sheetNumber).padStart(2, '0')}.png`);
      await writeSheet(variant, fileNames.splice(0, SCREENS_PER_SHEET), outputFile);
    }
  });
}
