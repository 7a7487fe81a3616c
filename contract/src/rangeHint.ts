import { z } from 'zod';

/** Carries a `RangeHint` as JSON. It is a header because the hosting platform logs query strings. */
export const RANGE_HINT_HEADER = 'x-range-hint';

/** The approximate position and season of a capture. */
export const rangeHintSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  /** The geomodel's week: four a month. */
  week: z.int().min(1).max(48),
});
export type RangeHint = z.infer<typeof rangeHintSchema>;

function roundToHalfDegree(degrees: number): number {
  return Math.round(degrees * 2) / 2;
}

export function createRangeHint(latitude: number, longitude: number, date: Date): RangeHint {
  const weekOfMonth = Math.min(4, Math.ceil(date.getDate() / 7));
  return {
    latitude: roundToHalfDegree(latitude),
    longitude: roundToHalfDegree(longitude),
    week: date.getMonth() * 4 + weekOfMonth,
  };
}
