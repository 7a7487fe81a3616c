import type { TaxonGroup } from '@fernlark/contract';
import type { PhotoTaxon } from '@fernlark/functions/src/photo/photoLabels';
import type { ProfileFile } from '@fernlark/functions/src/species/profiles';
import type { TaxonRow } from '@fernlark/functions/src/species/speciesTable';
import { GROUP_ROOT_NAMES, type TaxonRank } from '@fernlark/functions/src/species/taxon';
import { CORRECTIONS } from './corrections';
import { toOptionalList } from './sources/cellValues';
import { dedupeNames } from './speciesRows';

export interface GroupedRow {
  taxonGroup: TaxonGroup;
  row: TaxonRow;
}

export interface FamilyRecord {
  taxonGroup: TaxonGroup;
  family: string;
  order: string | undefined;
}

interface GroupSources {
  photoTaxa: PhotoTaxon[];
  families: FamilyRecord[];
  profileFiles: ProfileFile[];
  getVarieties: (names: string[]) => string[];
}

/** The table has genus rows only for the genera that a photo can be answered with, and none is a parent. */
export function getPhotoParent({ lineage }: PhotoTaxon): string | undefined {
  return lineage.find(({ rank }) => rank !== 'genus')?.scientificName;
}

/** Returns the rows of the wider groups, by name. A group without a common name repeats its scientific name. */
export function createGroupRows({
  photoTaxa,
  families,
  profileFiles,
  getVarieties,
}: GroupSources): Map<string, GroupedRow> {
  const groups = new Map<string, GroupedRow>();
  function addGroup(
    name: string,
    rank: TaxonRank,
    taxonGroup: TaxonGroup,
    parentName: string | undefined,
  ): TaxonRow {
    const rootName = GROUP_ROOT_NAMES[taxonGroup];
    const parent = CORRECTIONS.groupParents[name] ?? parentName ?? (name === rootName ? undefined : rootName);
    const group = groups.get(name) ?? { taxonGroup, row: { name, commonName: name, rank, parent } };
    groups.set(name, group);
    return group.row;
  }
  function prependNames(row: TaxonRow, names: string[]): void {
    const previousNames = [row.commonName, ...(row.otherNames ?? [])].filter((name) => name !== row.name);
    const [commonName = row.name, ...otherNames] = dedupeNames([...names, ...previousNames]);
    Object.assign(row, { commonName, otherNames: toOptionalList(otherNames) });
  }

  for (const taxon of photoTaxa) {
    const { scientificName, commonName, rank, taxonGroup } = taxon;
    if (rank === 'species' || (rank === 'genus' && commonName === '')) continue;
    const row = addGroup(
      scientificName,
      rank === 'kingdom' ? 'clade' : rank,
      taxonGroup,
      getPhotoParent(taxon),
    );
    if (commonName) prependNames(row, [commonName, ...getVarieties([scientificName])]);
  }
  for (const { taxonGroup, family, order } of families) {
    if (groups.has(family)) continue;
    addGroup(family, 'family', taxonGroup, order);
    if (order) addGroup(order, 'order', taxonGroup, undefined);
  }
  for (const { taxonGroup, profile } of profileFiles) {
    prependNames(addGroup(profile.scientificName, profile.rank, taxonGroup, undefined), [profile.commonName]);
  }
  return groups;
}
