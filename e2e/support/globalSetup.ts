import { writeCameraInput } from './captureDevices';
import { warmFunctions } from './functionsClient';
import { startPreviewServer } from './previewServer';

/** Playwright calls the returned function after the last test. */
export default async function setUpPreview(): Promise<() => Promise<void>> {
  await warmFunctions();
  const stopPreviewServer = await startPreviewServer();
  await writeCameraInput();
  return stopPreviewServer;
}
