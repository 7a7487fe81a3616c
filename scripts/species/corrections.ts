import { traitsSchema } from '@fernlark/functions/src/species/traitsSchema';
import { z } from 'zod';
import corrections from './corrections.json';

const nameMapSchema = z.record(z.string(), z.string());

/** Model-written amendments to the published tables. */
export const CORRECTIONS = z
  .strictObject({
    /** The name in general use, by the checklist's name. */
    acceptedNames: nameMapSchema,
    /** Species that people meet as domestic animals, although their checklist describes the wild form. */
    domesticSpecies: z.array(z.string()),
    /** For genera that no source classifies, or that a source confuses with a homonym. */
    familyByGenus: nameMapSchema,
    /** The table's name for a family that a source names differently. */
    familySynonyms: nameMapSchema,
    /** The wider group of a group that no source classifies, or whose source omits a clade. */
    groupParents: nameMapSchema,
    /** Per species, the traits whose source value is wrong. */
    rejectedTraits: z.record(z.string(), z.array(traitsSchema.keyof())),
  })
  .parse(corrections);
