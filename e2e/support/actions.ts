import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, getResultHeading, getSheet } from './locators';
import { setMicrophoneInput } from './captureDevices';

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(scope, name).click();
}

export function openTab(page: Page, name: 'Identify' | 'Map' | 'Finds'): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function chooseFromSheet(page: Page, name: string): Promise<void> {
  await pressButton(getSheet(page), name);
}

/** Starts on the Identify tab, and resolves once the Recorder's timer has reached `durationSec`. */
export async function startRecording(
  page: Page,
  input: Parameters<typeof setMicrophoneInput>[0],
  durationSec: number,
): Promise<void> {
  await setMicrophoneInput(input);
  await pressButton(page, 'Record sound');
  await page.waitForFunction(
    (minSeconds) => Number(document.querySelector('[role=timer]')?.textContent.split(':')[1]) >= minSeconds,
    durationSec,
  );
}

export async function recordSound(...parameters: Parameters<typeof startRecording>): Promise<void> {
  await startRecording(...parameters);
  await pressButton(parameters[0], 'Stop');
}

/** Starts on the Identify tab. */
export async function pickGalleryPhoto(page: Page, buffer: Buffer, mimeType = 'image/jpeg'): Promise<void> {
  await pressButton(page, 'Photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Gallery');
  await (await fileChooser).setFiles({ name: 'photo', mimeType, buffer });
}

/** Starts on the Camera screen. On the web, the camera reports ready before its first frame. */
export async function takePhoto(page: Page): Promise<void> {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await pressButton(page, 'Take photo');
}

export function waitForResult(page: Page): Promise<void> {
  return getResultHeading(page).waitFor();
}

export async function getBoundingBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} is not visible.`);
  return box;
}

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const { x, y, width, height } = await getBoundingBox(row);
  await page.mouse.move(x + 0.8 * width, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 0.2 * width, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect.poll(async () => (await getBoundingBox(row)).x).toBeLessThan(x);
}

/** Starts on the Finds tab. */
export function openSpeciesList(page: Page): Promise<void> {
  return page.getByRole('radio', { name: 'Species', exact: true }).click();
}
