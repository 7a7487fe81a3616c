import type { Traits } from '@fernlark/functions/src/species/traitsSchema';
import { summariseCountryCodes } from './regions';
import { parseIucnCategory } from './sharedTraits';
import { parseQuantity, parseRange, splitCell } from './cellValues';
import { indexSourceRows, readSourceRows, type SourceRow } from './sourceFiles';
import type { SourceSpecies } from './sourceSpecies';

const ENGLISH_NAME = /^[a-z' -]*(frog|froglet|toad|toadlet|salamander|newt|caecilian|spadefoot)$/i;

/** The cell is free text that mixes languages, notes and subspecies. */
function parseEnglishNames(cell: string): string[] {
  return cell
    .split(/[,;]/)
    .map((name) => name.trim())
    .filter((name) => ENGLISH_NAME.test(name))
    .map((name) =>
      name.replace(
        /(^| +)([a-z])/gi,
        (_match, space: string, letter: string) => `${space && ' '}${letter.toUpperCase()}`,
      ),
    );
}

function getAmphibioTraits(amphibio: SourceRow): Traits {
  const broodSize = parseRange(amphibio('Litter_size_min_n'), amphibio('Litter_size_max_n'));
  return {
    maxLengthCm: parseQuantity(amphibio('Body_size_mm'), 0.1),
    // AmphiBIO flags any report of activity by day, so only the absence of one is informative.
    activity: amphibio('Noc') === '1' && amphibio('Diu') === '' ? 'nocturnal' : undefined,
    // Equal bounds come from a single counted clutch.
    broodSize: broodSize?.[0] === broodSize?.[1] ? undefined : broodSize,
    maxLifespanYears: parseQuantity(amphibio('Longevity_max_y')),
    bearsLiveYoung: amphibio('Viv') === '1' || undefined,
    hasNoTadpoleStage: (amphibio('Dir') === '1' && amphibio('Lar') === '0') || undefined,
  };
}

/** Returns every species of AmphibiaWeb. */
export function loadAmphibians(): SourceSpecies[] {
  const findAmphibioRow = indexSourceRows(readSourceRows('traits/amphibio.csv'), (row) => row('Species'));

  return readSourceRows('taxonomy/amphibiaweb_2025_10.csv').map((row) => {
    const name = `${row('genus')} ${row('species')}`;
    const synonyms = ['gaa_name', 'synonymies', 'itis_names'].flatMap((column) =>
      splitCell(row(column), ','),
    );
    const amphibio = findAmphibioRow([name, ...synonyms]);
    const introducedCountries = splitCell(row('intro_isocc'), ',');
    const nativeCountries = splitCell(row('isocc'), ',').filter(
      (code) => !introducedCountries.includes(code),
    );
    return {
      name,
      taxonGroup: 'amphibian',
      family: row('family'),
      order: row('order'),
      commonNames: parseEnglishNames(row('common_name')),
      synonyms,
      traits: {
        ...(amphibio && getAmphibioTraits(amphibio)),
        regions: summariseCountryCodes(nativeCountries),
        iucnCategory: parseIucnCategory(row('iucn')),
      },
    };
  });
}
