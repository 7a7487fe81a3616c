/** An interval of a recording. */
export interface TimeSpan {
  startSec: number;
  endSec: number;
}

export function areOverlapping(first: TimeSpan, second: TimeSpan): boolean {
  return first.startSec < second.endSec && second.startSec < first.endSec;
}
