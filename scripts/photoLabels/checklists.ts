import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { TaxonRecord } from '@fernlark/functions/src/photo/photoLabels';
import { parse } from 'csv-parse/sync';

export interface Checklists {
  /** The species of birds, mammals, amphibians and reptiles, with their genera, families and orders. */
  recordByName: Map<string, TaxonRecord>;
  /** Accepted scientific names by English name, as `normalizeName` returns it. */
  birdByEnglishName: Map<string, string>;
  /** Accepted scientific names by the binomial that a subspecies had as a full species. */
  birdByFormerSpecies: Map<string, string>;
}

async function readColumns<const Column extends string>(filePath: string): Promise<Record<Column, string>[]> {
  return parse(await readFile(filePath), { columns: true, bom: true }) as Record<Column, string>[];
}

export function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replaceAll('grey', 'gray')
    .replace(/[^a-z]/g, '');
}

export function getGenus(speciesName: string): string {
  return speciesName.replace(/ .*/, '');
}

/** The clades of `supplementaryTaxa.tsv` that stand between the order Squamata and its families. */
const SQUAMATE_CLADE_BY_SUBORDER: Record<string, string> = {
  Serpentes: 'Serpentes',
  Sauria: 'Sauria',
  Amphisbaenia: 'Sauria',
};

export async function readChecklists(sourceDirectory: string): Promise<Checklists> {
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

  const birds = await readColumns<
    'rank' | 'order' | 'family' | 'scientific_name' | `english_name${'' | '_clements' | '_birdlife'}`
  >(path.join(sourceDirectory, 'taxonomy', 'avilist_2026.csv'));
  for (const bird of birds) {
    if (bird.rank === 'species') {
      addSpecies('Aves', bird.order, bird.family, bird.scientific_name, bird.english_name);
      for (const name of [bird.english_name_birdlife, bird.english_name_clements, bird.english_name]) {
        birdByEnglishName.set(normalizeName(name), bird.scientific_name);
      }
    } else if (bird.rank === 'subspecies') {
      const [genus, epithet, subspeciesEpithet] = bird.scientific_name.split(' ');
      birdByFormerSpecies.set(`${genus} ${subspeciesEpithet}`, `${genus} ${epithet}`);
    }
  }

  const mammals = await readColumns<'sciName' | 'mainCommonName' | 'order' | 'family'>(
    path.join(sourceDirectory, 'taxonomy', 'mdd_2_5.csv'),
  );
  for (const { order, family, sciName, mainCommonName } of mammals) {
    addSpecies('Mammalia', order, family, sciName.replace('_', ' '), mainCommonName);
  }

  const amphibians = await readColumns<'order' | 'family' | 'genus' | 'species' | 'common_name'>(
    path.join(sourceDirectory, 'taxonomy', 'amphibiaweb_2025_10.csv'),
  );
  for (const { order, family, genus, species, common_name } of amphibians) {
    addSpecies('Amphibia', order, family, `${genus} ${species}`, common_name.replace(/,.*/, ''));
  }

  const reptiles = await readColumns<'Species' | 'Order' | 'Suborder' | 'Family'>(
    path.join(sourceDirectory, 'traits', 'repttraits.csv'),
  );
  for (const { Species, Order, Suborder, Family } of reptiles) {
    addSpecies('Reptilia', SQUAMATE_CLADE_BY_SUBORDER[Suborder] ?? Order, Family, Species, '');
  }
  return { recordByName, birdByEnglishName, birdByFormerSpecies };
}
