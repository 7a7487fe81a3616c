import type { PendingPosition } from '@fernlark/mobile/app/services/captureService';
import { useState } from 'react';
import { useServices } from './useServices';

/** Starts a position request when the screen opens, so that the fix is usually ready at the capture. */
export function useCapturePosition(): PendingPosition {
  const { location } = useServices();
  const [position] = useState(location.getPositionIfPermitted);
  return position;
}
