import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

/**
 * Calls `onLeaveAttempt` in place of any back navigation while `isGuarded`. The returned function lifts
 * the guard and then runs a navigation, which the guard would otherwise block as well.
 */
export function useLeaveGuard(
  isGuarded: boolean,
  onLeaveAttempt: () => void,
): (navigate: () => void) => void {
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);
  usePreventRemove(isGuarded && exit === null, onLeaveAttempt);
  useEffect(() => exit?.navigate(), [exit]);
  return useCallback((navigate) => setExit((current) => current ?? { navigate }), []);
}
