import type { FeatureMark } from '@fernlark/contract';
import { useEffect, useState } from 'react';

export const MARK_REVEAL_INTERVAL_MS = 550;

/** Reveals `marks` one by one. `isComplete` turns true one interval after the last, or at once without marks. */
export function useMarkReveal(marks: FeatureMark[]) {
  const [completedCount, setCompletedCount] = useState(0);
  const isComplete = completedCount >= marks.length;

  useEffect(() => {
    if (isComplete) return;
    const timer = setTimeout(() => setCompletedCount(completedCount + 1), MARK_REVEAL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [completedCount, isComplete]);

  return { revealedMarks: marks.slice(0, completedCount + 1), isComplete };
}
