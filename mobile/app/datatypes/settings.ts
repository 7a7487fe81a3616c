import { unitsSchema, type Units } from '@fernlark/contract';
import { z } from 'zod';

/** Each setting is validated alone, so that one invalid value resets no other. */
export function createSettingsSchema(defaultUnits: Units) {
  return z.object({
    units: unitsSchema.catch(defaultUnits),
    firstRunDone: z.boolean().catch(false),
    isRangeHintEnabled: z.boolean().catch(true),
  });
}
export type Settings = z.infer<ReturnType<typeof createSettingsSchema>>;
