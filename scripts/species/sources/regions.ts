import { continents, countries, type TCountryCode } from 'countries-list';
import { toOptionalList } from './cellValues';

/** A longer list of countries gives way to their continents. */
const MAX_COUNTRY_COUNT = 5;
const COUNTRY_WITH_ARTICLE =
  /^(United|Democratic|Republic|Central African|Dominican|Czech|Netherlands|Philippines|Bahamas|Comoros|Gambia|Seychelles)|Islands$/;

/** The sources count Central America and the Caribbean as North America, which would mislead a reader. */
function getRegionName(continentName: string, countryNames: string[]): string {
  if (continentName.startsWith('Oceania')) return 'Australasia';
  if (continentName !== 'North America') return continentName;
  const includesAny = (...names: string[]) => names.some((name) => countryNames.includes(name));
  if (includesAny('United States', 'Canada')) return continentName;
  return includesAny('Mexico', 'Guatemala', 'Honduras', 'Costa Rica', 'Panama')
    ? 'Central America'
    : 'the Caribbean';
}

/** Returns the countries where they are few, and otherwise the continents, as they read in mid-sentence. */
export function summariseRange(countryNames: string[], continentNames: string[]): string[] | undefined {
  if (countryNames.length > 0 && countryNames.length <= MAX_COUNTRY_COUNT) {
    return countryNames.map((name) => (COUNTRY_WITH_ARTICLE.test(name) ? `the ${name}` : name));
  }
  return toOptionalList(continentNames.map((name) => getRegionName(name, countryNames)));
}

export function summariseCountryCodes(countryCodes: string[]): string[] | undefined {
  const range = countryCodes
    .filter((code): code is TCountryCode => code in countries)
    .map((code) => countries[code]);
  return summariseRange(
    range.map(({ name }) => name).sort(),
    range.map(({ continent }) => continents[continent]),
  );
}
