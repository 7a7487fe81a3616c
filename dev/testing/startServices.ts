import { createServices, type Services } from '@fernlark/mobile/app/services/createServices';
import { buildSoundResponse } from './factories';
import { writeTemporaryFile } from './fakeDevices';
import type { TestPhone } from './testPhone';

/** Runs the promises and timers that are due within `durationMs` on the fake clock. */
export async function flushAsyncWork(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** The services with their stored data loaded, and no background work running. */
export async function loadServices(phone: TestPhone): Promise<Services> {
  const services = createServices(phone, 'metric');
  await services.load();
  return services;
}

/** A launch of the app without its screens. */
export async function startServices(phone: TestPhone): Promise<Services> {
  const services = await loadServices(phone);
  services.start();
  await flushAsyncWork();
  return services;
}

export function addPendingRecording(services: Services, phone: TestPhone, position = null): Promise<string> {
  return services.capture.addRecording(writeTemporaryFile(phone.mediaStore), 10, Promise.resolve(position));
}

export async function addIdentifiedRecording(
  services: Services,
  phone: TestPhone,
  response = buildSoundResponse(),
  position = null,
): Promise<string> {
  const findId = await addPendingRecording(services, phone, position);
  await services.repository.applyResult(findId, response);
  return findId;
}
