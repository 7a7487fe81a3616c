import { z } from 'zod';
import { MAX_SEARCH_RESULT_COUNT, MAX_SPECIES_NAME_LENGTH } from './limits';

export const taxonGroupSchema = z.enum(['bird', 'insect', 'amphibian', 'mammal', 'reptile', 'fish', 'other']);
export type TaxonGroup = z.infer<typeof taxonGroupSchema>;

export const speciesNameSchema = z.string().trim().min(1).max(MAX_SPECIES_NAME_LENGTH);

export const factTopicSchema = z.enum([
  'size',
  'appearance',
  'highlight',
  'diet',
  'behaviour',
  'migration',
  'breeding',
  'lifespan',
  'range',
  'conservation',
]);
export type FactTopic = z.infer<typeof factTopicSchema>;

export const imageCreditSchema = z.object({
  /** Null where the index lacks it; `pageUrl` then names the author and the licence. */
  author: z.string().nullable(),
  licence: z.string().nullable(),
  pageUrl: z.url({ protocol: /^https$/ }),
});
export type ImageCredit = z.infer<typeof imageCreditSchema>;

/** Every text may hold measurement tokens; display it through `formatMeasurements`. */
export const speciesInfoSchema = z.object({
  keyFacts: z.array(z.string()).max(5),
  /** The topic of the key fact at the same index. It selects the icon. */
  keyFactTopics: z.array(factTopicSchema).max(5),
  habitat: z.string(),
  observationTips: z.array(z.string()).max(5),
  voice: z.string().nullable(),
  lookAlikes: z.string().nullable(),
  /** Set for venomous, poisonous and dangerous animals. */
  caution: z.string().nullable(),
  /** A WebP data URL. */
  imageUrl: z.string().nullable(),
  imageCredit: imageCreditSchema.nullable(),
});
export type SpeciesInfo = z.infer<typeof speciesInfoSchema>;

/** A species, or a wider taxon such as "Hawk", with all that the app shows about it. */
export const speciesSchema = z.object({
  commonName: z.string(),
  scientificName: z.string(),
  taxonGroup: taxonGroupSchema,
  /** The eBird species code of a bird. */
  externalCode: z.string().nullable(),
  speciesInfo: speciesInfoSchema,
});
export type Species = z.infer<typeof speciesSchema>;

export const checkBirdNameRequestSchema = z.object({ name: speciesNameSchema });
export const checkBirdNameResponseSchema = z.object({ speciesCode: z.string().nullable() });
export type CheckBirdNameResponse = z.infer<typeof checkBirdNameResponseSchema>;

export const searchSpeciesRequestSchema = z.object({ query: speciesNameSchema });
export const searchSpeciesResponseSchema = z.object({
  species: z.array(speciesSchema).max(MAX_SEARCH_RESULT_COUNT),
});
export type SearchSpeciesResponse = z.infer<typeof searchSpeciesResponseSchema>;
