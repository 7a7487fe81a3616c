import type { Traits } from '@fernlark/functions/src/species/traitsSchema';
import { summariseCountryCodes } from './regions';
import { parseIucnCategory } from './sharedTraits';
import {
  indexSourceRows,
  parseQuantity,
  parseRange,
  readSourceRows,
  splitCell,
  type SourceRow,
} from './sourceFiles';
import type { SourceSpecies } from './sourceSpecies';

function getActivity(amphibio: SourceRow): Traits['activity'] {
  const isNocturnal = amphibio('Noc') === '1';
  if (amphibio('Diu') === '1') return isNocturnal ? 'cathemeral' : 'diurnal';
  return isNocturnal ? 'nocturnal' : undefined;
}

function getAmphibioTraits(amphibio: SourceRow): Traits {
  return {
    maxLengthCm: parseQuantity(amphibio('Body_size_mm'), 0.1),
    activity: getActivity(amphibio),
    broodSize: parseRange(amphibio('Litter_size_min_n'), amphibio('Litter_size_max_n')),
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
      commonNames: splitCell(row('common_name'), ','),
      synonyms,
      traits: {
        ...(amphibio && getAmphibioTraits(amphibio)),
        regions: summariseCountryCodes(nativeCountries),
        iucnCategory: parseIucnCategory(row('iucn')),
      },
    };
  });
}
