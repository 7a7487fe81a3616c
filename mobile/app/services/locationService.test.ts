import { LONDON } from '@fernlark/dev/testing/factories';
import { createFakeLocation } from '@fernlark/dev/testing/fakeDevices';
import { createLocationService, FIX_TIMEOUT_MS } from './locationService';

jest.useFakeTimers();

test('falls back to the last known position when the fix hangs', async () => {
  const provider = createFakeLocation();
  provider.getCurrentPosition.mockReturnValue(new Promise(() => undefined));
  provider.getLastKnownPosition.mockResolvedValue(LONDON);
  const position = createLocationService(provider).requestPosition();
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
  expect(await position).toEqual(LONDON);
});

test('gives no position when location services are off', async () => {
  const provider = createFakeLocation();
  provider.getCurrentPosition.mockRejectedValue(new Error('Location services are disabled'));
  expect(await createLocationService(provider).requestPosition()).toBeNull();
});

test('a capture shows no permission prompt', async () => {
  const provider = createFakeLocation();
  provider.permission = 'askable';
  await createLocationService(provider).getPositionIfPermitted();
  expect(provider.requestPermission).not.toHaveBeenCalled();
});
