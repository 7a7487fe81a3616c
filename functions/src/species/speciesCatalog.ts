import type { Species } from '@fernlark/contract';
import type { AssetDirectories } from '@fernlark/functions/src/assetDirectories';
import type { ContentTopic, Taxon, TaxonLabel, TopicText } from './taxon';

export interface SpeciesCatalog {
  /** Every taxon of the species table. */
  taxa: Taxon[];
  /** Looks up a scientific name, a synonym or a common name, ignoring case, accents and punctuation. */
  findTaxon(name: string): Taxon | null;
  /** Like `findTaxon`, but a label without a match gets a taxon under its genus's family or its group. */
  resolveLabel(label: TaxonLabel): Taxon;
  findBirdCode(name: string): string | null;
  /** The texts of every layer that covers `topic`, the most specific first. Each tip is one text. */
  getTopicTexts(taxon: Taxon, topic: ContentTopic): TopicText[];
  getSpecies(label: TaxonLabel): Promise<Species>;
  searchSpecies(query: string): Promise<Species[]>;
}

export declare function loadSpeciesCatalog(directories: AssetDirectories): Promise<SpeciesCatalog>;
