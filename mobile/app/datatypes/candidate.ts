import {
  featureMarkSchema,
  LOW_CONFIDENCE,
  speciesInfoSchema,
  taxonGroupSchema,
  type IdentifiedCandidate,
} from '@fernlark/contract';
import { z } from 'zod';
import type { Find } from './find';

const candidateSchema = z.object({
  id: z.uuid(),
  findId: z.uuid(),
  commonName: z.string(),
  scientificName: z.string(),
  taxonGroup: taxonGroupSchema,
  /** Null for a species that the user picked by name. */
  confidence: z.number().min(0).max(1).nullable(),
  startSec: z.number().nullable(),
  endSec: z.number().nullable(),
  externalCode: z.string().nullable(),
  rank: z.int(),
  isUnusualHere: z.boolean(),
  /** `imageUrl` is a `MediaStore` path here. */
  speciesInfo: speciesInfoSchema,
});
export type Candidate = z.infer<typeof candidateSchema>;

/** The large part of a find's data. It loads with the screens that show it. */
export const identificationSchema = z.object({
  candidates: z.array(candidateSchema),
  featureMarks: z.array(featureMarkSchema),
});
export type Identification = z.infer<typeof identificationSchema>;

/** A candidate whose species photo is still a data URL. */
export type ReceivedCandidate = Omit<IdentifiedCandidate, 'confidence'> & Pick<Candidate, 'confidence'>;

export function getPercentage(confidence: number): number {
  return Math.round(confidence * 100);
}

export function isLowConfidence(confidence: number | null): boolean {
  return confidence !== null && confidence < LOW_CONFIDENCE;
}

/** The model's candidates, and the user's own pick while it is the chosen one. */
export function getListedCandidates(candidates: Candidate[], chosenCandidateId: string | null): Candidate[] {
  return candidates.filter(({ id, confidence }) => confidence !== null || id === chosenCandidateId);
}

export function getSpeciesPhotoPath(scientificName: string): string {
  return `species-${scientificName.toLowerCase().replace(/[^a-z]+/g, '-')}.webp`;
}

/** The fields of a find that follow from choosing `candidate`. */
export function getChoiceFields(candidate: Candidate): Partial<Find> {
  const { id, commonName, scientificName, taxonGroup, confidence, speciesInfo } = candidate;
  return {
    status: 'identified',
    chosenCandidateId: id,
    species: { commonName, scientificName, taxonGroup, confidence, photoPath: speciesInfo.imageUrl },
    failureReason: null,
    backgroundSound: null,
    practice: null,
  };
}
