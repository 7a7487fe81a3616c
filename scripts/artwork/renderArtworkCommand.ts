import path from 'node:path';
import { PALETTE } from '@fernlark/mobile/app/components/artwork/drawings/palette';
import type { Shape } from '@fernlark/mobile/app/components/artwork/drawings/shape';
import sharp from 'sharp';
import { REPOSITORY_DIRECTORY } from '../repositoryPaths';
import { ADAPTIVE_ICON, ICON_VIEW_BOX, MONOCHROME_ICON, SPLASH_ICON, STORE_ICON } from './icons';
import { createSvgDocument } from './svgDocument';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile', 'assets');
const ICON_SIZE = 1024;

function renderIcon(shapes: Shape[]) {
  return sharp(Buffer.from(createSvgDocument(shapes, ICON_VIEW_BOX, ICON_SIZE)));
}

const images = {
  // The App Store rejects an icon that has an alpha channel.
  'icon.png': renderIcon(STORE_ICON).flatten({ background: PALETTE.background }),
  'adaptive-icon.png': renderIcon(ADAPTIVE_ICON),
  'monochrome-icon.png': renderIcon(MONOCHROME_ICON),
  'splash-icon.png': renderIcon(SPLASH_ICON),
};

for (const [fileName, image] of Object.entries(images)) {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(`Wrote ${outputPath}`);
}
