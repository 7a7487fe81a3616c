import { getBirdTraits } from './birdTraits';
import { parseIucnCategory } from './sharedTraits';
import { parseQuantity } from './cellValues';
import { indexSourceRows, readSourceRows, type SourceRow } from './sourceFiles';
import type { SourceSpecies } from './sourceSpecies';

/** BIRDBASE lists each species under the names of four checklists. */
const BIRDBASE_NAME_COLUMNS = [
  'avilist_v1_2025',
  'ebird_clements_v2024b',
  'ioc_world_bird_list_v15_1',
  'hbw_birdlife_international_v9_1',
];

function loadBirdbase(): (names: string[]) => SourceRow | undefined {
  const rows = readSourceRows('traits/birdbase.csv');
  const finders = BIRDBASE_NAME_COLUMNS.map((column) => indexSourceRows(rows, (row) => row(column)));
  return (names) => finders.map((findRow) => findRow(names)).find(Boolean);
}

/** AviList has no rating where its species limits differ from the Red List's; that of the same name then applies. */
function getIucnCategory(avilist: SourceRow, birdbase: SourceRow | undefined) {
  if (avilist('iucn')) return parseIucnCategory(avilist('iucn'));
  if (avilist('extinction_status') === 'Extinct') return 'EX';
  const isRatedUnderSameName = birdbase?.('hbw_birdlife_international_v9_1') === avilist('scientific_name');
  return isRatedUnderSameName ? parseIucnCategory(birdbase('2024_iucn_red_list_category')) : undefined;
}

/** Returns every species of AviList. `getAliases` gives the other scientific names under which a source may list one. */
export function loadBirds(getAliases: (name: string) => string[]): SourceSpecies[] {
  const findBirdbaseRow = loadBirdbase();
  const findAvonetRow = indexSourceRows(readSourceRows('traits/avonet_birdlife.csv'), (row) =>
    row('Species1'),
  );
  const findCrosswalkRow = indexSourceRows(readSourceRows('taxonomy/avonet_birdlife_birdtree.csv'), (row) =>
    row('Species1'),
  );
  const findEltonRow = indexSourceRows(readSourceRows('traits/elton_birds.csv'), (row) => row('Scientific'));
  const findAmnioteRow = indexSourceRows(
    readSourceRows('traits/amniote.csv'),
    (row) => `${row('Genus')} ${row('Species')}`,
  );

  return readSourceRows('taxonomy/avilist_2026.csv')
    .filter((row) => row('rank') === 'species')
    .map((row) => {
      const name = row('scientific_name');
      const aliases = [name, ...getAliases(name)];
      const birdbase = findBirdbaseRow(aliases);
      const names = [...aliases, ...BIRDBASE_NAME_COLUMNS.map((column) => birdbase?.(column) ?? '')];
      const crosswalk = findCrosswalkRow(names);
      const birdTreeName = crosswalk?.('Species3') ?? '';
      // After a split, the old name belongs to only one of the new species.
      const synonyms = crosswalk?.('Match.type') === '1BL to 1BT' ? [...names, birdTreeName] : names;
      return {
        name,
        taxonGroup: 'bird',
        family: row('family'),
        order: row('order'),
        commonNames: [row('english_name'), row('english_name_clements'), row('english_name_birdlife')],
        synonyms,
        code: row('species_code') || undefined,
        traits: {
          ...getBirdTraits({
            birdbase,
            avonet: findAvonetRow(names),
            elton: findEltonRow([...names, birdTreeName]),
          }),
          lengthCm: parseQuantity(findAmnioteRow(synonyms)?.('adult_svl_cm')),
          iucnCategory: getIucnCategory(row, birdbase),
        },
      };
    });
}
