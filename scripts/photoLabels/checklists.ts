import type { TaxonRecord } from '@fernlark/functions/src/photo/photoLabels';
import { getNameKey } from '@fernlark/functions/src/species/nameIndex';
import { getGenus } from '@fernlark/functions/src/species/taxon';
import { readSourceRows } from '../species/sources/sourceFiles';

export interface Checklists {
  /** The species of birds, mammals, amphibians and reptiles, with their genera, families and orders. */
  recordByName: Map<string, TaxonRecord>;
  /** Accepted scientific names by English name, as `getNameKey` returns it. */
  birdByEnglishName: Map<string, string>;
  /** Accepted scientific names by the binomial that a subspecies had as a full species. */
  birdByFormerSpecies: Map<string, string>;
}

/** The clades of `supplementaryTaxa.tsv` that stand between the order Squamata and its families. */
const SQUAMATE_CLADE_BY_SUBORDER: Record<string, string> = {
  Serpentes: 'Serpentes',
  Sauria: 'Sauria',
  Amphisbaenia: 'Sauria',
};

export function readChecklists(): Checklists {
  const recordByName = new Map<string, TaxonRecord>();
  const birdByEnglishName = new Map<string, string>();
  const birdByFormerSpecies = new Map<string, string>();

  function addSpecies(className: string, order: string, family: string, name: string, commonName: string) {
    const records: TaxonRecord[] = [
      { scientificName: order, rank: 'order', parent: className, commonName: '' },
      { scientificName: family, rank: 'family', parent: order, commonName: '' },
      { scientificName: getGenus(name), rank: 'genus', parent: family, commonName: '' },
      { scientificName: name, rank: 'species', parent: getGenus(name), commonName },
    ];
    for (const record of records) {
      if (!recordByName.has(record.scientificName)) recordByName.set(record.scientificName, record);
    }
  }

  for (const row of readSourceRows('taxonomy/avilist_2026.csv')) {
    const name = row('scientific_name');
    if (row('rank') === 'species') {
      addSpecies('Aves', row('order'), row('family'), name, row('english_name'));
      for (const column of ['english_name_birdlife', 'english_name_clements', 'english_name']) {
        birdByEnglishName.set(getNameKey(row(column)), name);
      }
    } else if (row('rank') === 'subspecies') {
      const [genus, epithet, subspeciesEpithet] = name.split(' ');
      birdByFormerSpecies.set(`${genus} ${subspeciesEpithet}`, `${genus} ${epithet}`);
    }
  }
  for (const row of readSourceRows('taxonomy/mdd_2_5.csv')) {
    addSpecies(
      'Mammalia',
      row('order'),
      row('family'),
      row('sciName').replace('_', ' '),
      row('mainCommonName'),
    );
  }
  for (const row of readSourceRows('taxonomy/amphibiaweb_2025_10.csv')) {
    const name = `${row('genus')} ${row('species')}`;
    addSpecies('Amphibia', row('order'), row('family'), name, row('common_name').replace(/,.*/, ''));
  }
  for (const row of readSourceRows('traits/repttraits.csv')) {
    const order = SQUAMATE_CLADE_BY_SUBORDER[row('Suborder')] ?? row('Order');
    addSpecies('Reptilia', order, row('Family'), row('Species'), '');
  }
  return { recordByName, birdByEnglishName, birdByFormerSpecies };
}
