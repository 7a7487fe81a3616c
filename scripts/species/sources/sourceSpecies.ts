import type { TaxonGroup } from '@fernlark/contract';
import type { Traits } from '@fernlark/functions/src/species/traitsSchema';

/** A species as a checklist describes it. */
export interface SourceSpecies {
  name: string;
  taxonGroup: TaxonGroup;
  family: string | undefined;
  order: string | undefined;
  /** The preferred name first. */
  commonNames: string[];
  synonyms: string[];
  code?: string;
  traits: Traits;
}
