import { z } from 'zod';
import { rangeSchema } from './traitsSchema';

/** Prose in which each measurement is a token such as `{12-14 cm}`; see `formatMeasurements`. */
const proseSchema = z.string().min(1);

const topicsSchema = z.strictObject({
  appearance: proseSchema,
  /** How the sexes and the young differ. */
  sexes: proseSchema.optional(),
  voice: proseSchema.optional(),
  behaviour: proseSchema,
  diet: proseSchema,
  habitat: proseSchema,
  range: proseSchema,
  /** Migration, or how a resident animal spends the winter or the dry season. */
  migration: proseSchema.optional(),
  breeding: proseSchema,
  /** Predators and other threats. */
  threats: proseSchema.optional(),
  lookAlikes: proseSchema.optional(),
  safety: proseSchema.optional(),
});

const profileFields = {
  scientificName: z.string().min(1),
  commonName: z.string().min(1),
  /** One memorable fact that no topic repeats. */
  highlight: proseSchema,
  topics: topicsSchema,
  /** How to observe or attract the animal. */
  tips: z.array(proseSchema).min(2).max(4),
  /** Present only for venomous, poisonous or dangerous animals. Result shows it as a warning. */
  caution: proseSchema.optional(),
};

export const speciesProfileSchema = z.strictObject({
  ...profileFields,
  /** The profile's claims as values. A test compares them with the species table. */
  traits: z.strictObject({
    diet: z.enum(['herbivore', 'omnivore', 'carnivore']),
    activity: z.enum(['diurnal', 'nocturnal', 'crepuscular', 'cathemeral']),
    migration: z.enum(['resident', 'partial', 'migratory']),
    /** Bill to tail for birds, head and body for mammals, otherwise total length. */
    lengthCm: rangeSchema.optional(),
    wingspanCm: rangeSchema.optional(),
    massG: rangeSchema.optional(),
    /** Typical lifespan of an adult, not the longevity record. */
    lifespanYears: rangeSchema.optional(),
  }),
});

const groupProfileFields = {
  ...profileFields,
  /** The members as they are called in mid-sentence, such as "true owls". `commonName` names one member. */
  pluralName: z.string().min(1),
};

/**
 * One file under data/profiles: a family or a wider taxon, and its profiled species. The rank `clade` is for any
 * named taxon between the other ranks, such as Serpentes ("Snake"); its `species` list is empty.
 */
export const taxonProfileSchema = z.strictObject({
  ...groupProfileFields,
  rank: z.enum(['family', 'clade', 'order', 'class', 'phylum']),
  species: z.array(speciesProfileSchema),
});

/**
 * One file under data/popularGroups: a genus or an informal group within a taxon, such as "Eagle". `scientificName`
 * is that taxon, and the profile describes a label that pairs it with `commonName`.
 */
export const popularGroupProfileSchema = z.strictObject({
  ...groupProfileFields,
  /** The genera and species that inherit the profile ahead of their family's. */
  members: z.array(z.string().min(1)),
});

export type ProfileTopic = keyof z.infer<typeof topicsSchema>;
export type SpeciesProfile = z.infer<typeof speciesProfileSchema>;
export type TaxonProfile = z.infer<typeof taxonProfileSchema>;
export type PopularGroupProfile = z.infer<typeof popularGroupProfileSchema>;
