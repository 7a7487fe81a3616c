import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../scripts/repositoryPaths';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../support/browserSettings';

export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
export const PIXEL_RATIO = 2;

export const DEFAULT_VARIANT = {
  name: 'light',
  colorScheme: 'light',
  viewport: PHONE_VIEWPORT,
  textScale: 1,
} as const;

const ALL_VARIANTS = [
  DEFAULT_VARIANT,
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, textScale: 1 },
  { name: 'small', colorScheme: 'light', viewport: SMALL_PHONE_VIEWPORT, textScale: 1 },
  { name: 'large-text', colorScheme: 'light', viewport: SMALL_PHONE_VIEWPORT, textScale: 2 },
] as const;
export type Variant = (typeof ALL_VARIANTS)[number];

/** `SCREENSHOT_VARIANTS`, such as `light,dark`, limits the variants. */
export const VARIANTS = ALL_VARIANTS.filter(
  ({ name }) => process.env.SCREENSHOT_VARIANTS?.split(',').includes(name) ?? true,
);
