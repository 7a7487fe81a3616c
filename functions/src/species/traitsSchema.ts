import { z } from 'zod';

const positiveSchema = z.number().positive();
/** The minimum and the maximum, which are equal for a single value. */
export const rangeSchema = z.tuple([positiveSchema, positiveSchema]);

const foodSchema = z.enum([
  'invertebrates',
  'vertebrates',
  'birdsAndMammals',
  'reptilesAndAmphibians',
  'fish',
  'carrion',
  'fruit',
  'nectar',
  'seeds',
  'plants',
]);

const habitatSchema = z.enum([
  'forest',
  'bamboo',
  'woodland',
  'scrub',
  'savanna',
  'grassland',
  'plains',
  'rock',
  'desert',
  'farmland',
  'river',
  'stream',
  'pond',
  'lake',
  'wetland',
  'coast',
  'sea',
]);

const stratumSchema = z.enum([
  'underwater',
  'water',
  'underground',
  'ground',
  'rocks',
  'understorey',
  'midstorey',
  'canopy',
  'trees',
  'air',
]);

const nestSchema = z.enum([
  'burrow',
  'cup',
  'crevice',
  'cavity',
  'dome',
  'halfCup',
  'none',
  'platform',
  'pendant',
  'saucer',
  'scrape',
  'sphere',
  'mound',
  'parasitic',
]);

/** The facts and figures of one species. A missing field means that no source has a value for the species. */
export const traitsSchema = z
  .strictObject({
    /** Mean adult mass. */
    massG: positiveSchema,
    /** Mean adult length: head and body for mammals, otherwise total length. */
    lengthCm: positiveSchema,
    /** Shell length for turtles, otherwise total length. */
    maxLengthCm: positiveSchema,
    wingspanCm: rangeSchema,
    diet: z.enum(['herbivore', 'omnivore', 'carnivore']),
    /** The food that makes up more than half of the diet. */
    stapleFood: foodSchema,
    /** The other foods, largest share first. */
    foods: z.array(foodSchema).min(1),
    /** The plants that a butterfly's caterpillars eat, in plain words. */
    hostPlants: z.string(),
    mainHabitat: habitatSchema,
    /** The other habitats. */
    habitats: z.array(habitatSchema).min(1),
    /** The usual upper limit. */
    maxElevationM: positiveSchema,
    /** The levels at which the animal lives or feeds. */
    strata: z.array(stratumSchema).min(1),
    /** Countries or larger regions of the native range, as they are written in mid-sentence. */
    regions: z.array(z.string()).min(1),
    activity: z.enum(['diurnal', 'nocturnal', 'crepuscular', 'cathemeral']),
    sociality: z.enum(['colonial', 'flocks', 'families', 'pairs', 'solitary']),
    migration: z.enum(['resident', 'altitudinal', 'partial', 'migratory']),
    nest: nestSchema,
    /** Eggs in a clutch, or young in a litter when `bearsLiveYoung` is set. */
    broodSize: rangeSchema,
    incubationDays: rangeSchema,
    gestationDays: positiveSchema,
    /** The longevity record, often of a captive animal. */
    maxLifespanYears: positiveSchema,
    iucnCategory: z.enum(['LC', 'NT', 'VU', 'EN', 'CR', 'EW', 'EX', 'DD']),
    bearsLiveYoung: z.literal(true),
    hasNoTadpoleStage: z.literal(true),
    isDomestic: z.literal(true),
    isFlightless: z.literal(true),
    isVenomous: z.literal(true),
  })
  .partial();

export type Traits = z.infer<typeof traitsSchema>;
export type Food = z.infer<typeof foodSchema>;
export type Habitat = z.infer<typeof habitatSchema>;
export type Stratum = z.infer<typeof stratumSchema>;
export type Nest = z.infer<typeof nestSchema>;
export type Range = z.infer<typeof rangeSchema>;
