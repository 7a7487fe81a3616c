import type { ImageCredit, TaxonGroup } from '@fernlark/contract';
import type { ProfileTopic } from './profileSchema';
import type { CommonsPhoto } from './speciesPhotos';
import type { Traits } from './traitsSchema';

/** `clade` is any other named group, such as a suborder or a popular group. */
export const TAXON_RANKS = ['species', 'genus', 'family', 'clade', 'order', 'class', 'phylum'] as const;
export type TaxonRank = (typeof TAXON_RANKS)[number];

/** The widest taxon of each group, whose profile stands behind all of the group's members. */
export const GROUP_ROOT_NAMES: Record<TaxonGroup, string> = {
  bird: 'Aves',
  mammal: 'Mammalia',
  amphibian: 'Amphibia',
  reptile: 'Reptilia',
  fish: 'Actinopterygii',
  insect: 'Insecta',
  other: 'Animalia',
};

export function getGenus(scientificName: string): string {
  return scientificName.replace(/ .*/, '');
}

/** A species or a wider group of the species table. */
export interface Taxon {
  scientificName: string;
  /** For a wider group, the name of one member, such as "True Owl". */
  commonName: string;
  rank: TaxonRank;
  taxonGroup: TaxonGroup;
  /** Other scientific names. */
  synonyms: string[];
  otherCommonNames: string[];
  /** The wider groups that contain the taxon, nearest first. */
  lineage: Taxon[];
  /** The eBird species code. */
  birdCode: string | null;
  /** From 0 to 100: how often people report the species. */
  commonness: number;
  traits: Traits;
  photo: CommonsPhoto | null;
  /** The credit of `photo`, whether or not its file is bundled. */
  readonly imageCredit: ImageCredit | null;
}

/** The names that a classifier gives to one of its answers. */
export interface TaxonLabel {
  scientificName: string;
  commonName: string;
  taxonGroup: TaxonGroup;
}

export type ContentTopic =
  ProfileTopic | 'highlight' | 'size' | 'activity' | 'lifespan' | 'conservation' | 'tips' | 'caution';

/**
 * `profile` is the taxon's own written profile, `traits` a sentence generated from its values, and `group`
 * the written profile of its popular group, its family or a wider group.
 */
export type ContentLayer = 'profile' | 'traits' | 'group';

export interface TopicText {
  /** Whole sentences that may hold measurement tokens; display them through `formatMeasurements`. */
  text: string;
  layer: ContentLayer;
  /** The group that a `group` text describes, such as `{ rank: 'family', pluralName: 'true owls' }`. */
  group: { rank: TaxonRank; pluralName: string } | null;
}
