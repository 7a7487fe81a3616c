import { z } from 'zod';
import { MAX_CANDIDATE_COUNT } from './limits';
import { speciesSchema } from './species';

const fractionSchema = z.number().min(0).max(1);

export const identifiedCandidateSchema = speciesSchema.extend({
  id: z.uuid(),
  /** 1 for the highest confidence. */
  rank: z.int().min(1),
  confidence: fractionSchema,
  startSec: z.number().nonnegative().nullable(),
  endSec: z.number().nonnegative().nullable(),
  /** True when the request had a range hint and the species is not expected at that position and week. */
  isUnusualHere: z.boolean(),
});
export type IdentifiedCandidate = z.infer<typeof identifiedCandidateSchema>;

/** `x`, `y` (the top left corner), `w` and `h` are fractions of the upright image. */
export const featureMarkSchema = z.object({
  id: z.uuid(),
  candidateId: z.uuid(),
  label: z.string(),
  x: fractionSchema,
  y: fractionSchema,
  w: fractionSchema,
  h: fractionSchema,
});
export type FeatureMark = z.infer<typeof featureMarkSchema>;

/** What a recording without an animal mostly holds. */
export const backgroundSoundSchema = z.enum(['silence', 'voices', 'traffic', 'music', 'weather', 'noise']);
export type BackgroundSound = z.infer<typeof backgroundSoundSchema>;

/** An empty list means "No animal recognised". */
const candidatesSchema = z.array(identifiedCandidateSchema).max(MAX_CANDIDATE_COUNT);

export const identifySoundResponseSchema = z.object({
  candidates: candidatesSchema,
  durationSec: z.number().positive(),
  /** A WebP data URL of the whole clip as one strip, with time from left to right. */
  spectrogramUrl: z.string(),
  /** Set only when `candidates` is empty. */
  backgroundSound: backgroundSoundSchema.nullable(),
});
export type IdentifySoundResponse = z.infer<typeof identifySoundResponseSchema>;

export const identifyPhotoResponseSchema = z.object({
  candidates: candidatesSchema,
  featureMarks: z.array(featureMarkSchema),
});
export type IdentifyPhotoResponse = z.infer<typeof identifyPhotoResponseSchema>;
