import type { Position } from '@fernlark/mobile/app/datatypes/position';
import type { LocationProvider } from '@fernlark/mobile/app/dependencies';
import { withTimeout } from './withTimeout';

export const FIX_TIMEOUT_MS = 8_000;
const CACHE_TIMEOUT_MS = 1_000;

/** Every function settles within the timeouts, and resolves to null when there is no position. */
export function createLocationService(provider: LocationProvider) {
  async function getPosition(checkPermission: () => Promise<boolean>): Promise<Position | null> {
    try {
      if (!(await checkPermission())) return null;
      return await withTimeout(provider.getCurrentPosition(), FIX_TIMEOUT_MS).catch(() =>
        withTimeout(provider.getLastKnownPosition(), CACHE_TIMEOUT_MS),
      );
    } catch {
      return null;
    }
  }

  return {
    /** Shows no permission prompt. */
    getPositionIfPermitted: () => getPosition(provider.hasPermission),
    requestPosition: () => getPosition(provider.requestPermission),
  };
}
