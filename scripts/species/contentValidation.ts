import { formatMeasurements, unitsSchema, type Species } from '@fernlark/contract';

const FORBIDDEN_PATTERNS = {
  'calls an animal safe':
    /\b(safe|safely|safer|safest|harmless|harmlessly|non-?venomous|not dangerous|poses? no)\b/i,
  'has a placeholder': /\b(unknown|undefined|null|NaN|Infinity)\b/i,
  'has a code': /\b(LC|NT|VU|EN|CR|EW|EX|DD|NE|NA)\b|\b[a-z]+[A-Z]\w*|_/,
  'has an unformatted token or markup': /[{}<>]/,
};

/** Returns the rules that `text` breaks, as it is displayed in either system of units. */
export function findTextProblems(text: string): string[] {
  const displayedTexts = unitsSchema.options.map((units) => formatMeasurements(text, units));
  return Object.entries(FORBIDDEN_PATTERNS)
    .filter(([, pattern]) => displayedTexts.some((displayedText) => pattern.test(displayedText)))
    .map(([problem]) => `${problem}: "${text}"`);
}

/** Returns the ways in which `species` falls short of what a result must show. */
export function findResultProblems({ commonName, scientificName, speciesInfo }: Species): string[] {
  const { keyFacts, habitat, observationTips, voice, lookAlikes, caution } = speciesInfo;
  const texts = [...keyFacts, habitat, ...observationTips, voice, lookAlikes, caution];
  return [
    commonName === '' && 'has no common name',
    (keyFacts.length < 3 || keyFacts.length > 5) && `has ${keyFacts.length} key facts`,
    habitat === '' && 'has no habitat',
    (observationTips.length < 2 || observationTips.length > 5) && `has ${observationTips.length} tips`,
    ...texts.flatMap((text) => (text ? findTextProblems(text) : [])),
  ]
    .filter((problem) => problem !== false)
    .map((problem) => `${scientificName} ${problem}`);
}
