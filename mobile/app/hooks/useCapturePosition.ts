import type { PendingPosition } from '@fernlark/mobile/app/services/captureService';
import { useState } from 'react';
import { useAppStateListener } from './useAppStateListener';
import { useServices } from './useServices';

/** Requests a position on mounting and on each resume, so that a recent fix is usually ready at the capture. */
export function useCapturePosition(): PendingPosition {
  const { location } = useServices();
  const [position, setPosition] = useState(location.getPositionIfPermitted);
  useAppStateListener((state) => state === 'active' && setPosition(location.getPositionIfPermitted()));
  return position;
}
