import type { Nest, Range, Traits } from '@fernlark/functions/src/species/traitsSchema';
import { formatCount, joinSentences } from './wording';

const DAYS_PER_MONTH = 30.4;

const NEST_CLAUSES: Record<Exclude<Nest, 'parasitic'>, string> = {
  burrow: 'nests in a burrow',
  cup: 'builds a cup-shaped nest',
  crevice: 'nests in a crevice',
  cavity: 'nests in a hole',
  dome: 'builds a domed nest',
  halfCup: 'builds a nest shaped like half a cup',
  none: 'builds no nest',
  platform: 'nests on a platform of twigs or stems',
  pendant: 'builds a hanging nest',
  saucer: 'builds a shallow, saucer-shaped nest',
  scrape: 'nests in a shallow scrape',
  sphere: 'builds a ball-shaped nest',
  mound: 'nests on or in a mound',
};

const CONSERVATION_STATUSES: Record<NonNullable<Traits['iucnCategory']>, string> = {
  LC: 'Least Concern, the lowest risk of extinction',
  NT: 'Near Threatened: it is close to being at risk of extinction',
  VU: 'Vulnerable: it faces a high risk of extinction in the wild',
  EN: 'Endangered: it faces a very high risk of extinction in the wild',
  CR: 'Critically Endangered: it faces an extremely high risk of extinction in the wild',
  EW: 'Extinct in the Wild: it survives only in human care',
  EX: 'Extinct',
  DD: 'Data Deficient: there are too few records to judge its risk of extinction',
};

/** A single value from a table is a mean or a lone record, so it reads "about 14 days". */
function formatEstimatedCount(range: Range, singular: string, plural?: string): string {
  return `${range[0] === range[1] ? 'about ' : ''}${formatCount(range, singular, plural)}`;
}

function describeLitter({ broodSize, gestationDays }: Traits): string {
  const litter = !broodSize
    ? 'live young'
    : broodSize[1] === 1
      ? 'a single young'
      : `${formatEstimatedCount(broodSize, 'young', 'young')} at a time`;
  if (!gestationDays) return `The female gives birth to ${litter}.`;
  const [duration, unit] =
    gestationDays < 90 ? [gestationDays, 'day'] : [gestationDays / DAYS_PER_MONTH, 'month'];
  return `The female gives birth to ${litter}, after a pregnancy of ${formatEstimatedCount([duration, duration], unit)}.`;
}

function describeClutch(broodSize: Range, incubationDays: Range | undefined): string {
  const isSingleEgg = broodSize[1] === 1;
  const clutch = `lays ${isSingleEgg ? 'a single egg' : formatCount(broodSize, 'egg')}`;
  if (!incubationDays) return clutch;
  return `${clutch}, which ${isSingleEgg ? 'hatches' : 'hatch'} after ${formatEstimatedCount(incubationDays, 'day')}`;
}

export function describeBreeding(traits: Traits): string | null {
  const { nest, broodSize, incubationDays, bearsLiveYoung, hasNoTadpoleStage } = traits;
  if (nest === 'parasitic') return 'It lays its eggs in the nests of other birds, which raise its chicks.';
  if (bearsLiveYoung) return describeLitter(traits);

  const clutch = broodSize && describeClutch(broodSize, incubationDays);
  if (nest) return `It ${NEST_CLAUSES[nest]}${clutch ? ` and ${clutch}` : ''}.`;
  return joinSentences(
    clutch && `The female ${clutch}.`,
    hasNoTadpoleStage && 'Its young hatch as tiny copies of the adults, with no tadpole stage.',
  );
}

export function describeLifespan({ maxLifespanYears }: Traits, typicalYears?: Range): string | null {
  // A record below the typical span only shows how few animals were followed.
  const hasRecord = maxLifespanYears !== undefined && maxLifespanYears >= (typicalYears?.[1] ?? 0);
  return joinSentences(
    typicalYears && `Adults typically live for ${formatDuration(typicalYears)}.`,
    hasRecord && `It has been recorded living for ${formatDuration([maxLifespanYears, maxLifespanYears])}.`,
  );
}

function formatDuration([minimumYears, maximumYears]: Range): string {
  const [unitsPerYear, unit] =
    maximumYears < 0.2 ? [52, 'week'] : minimumYears < 1 && maximumYears <= 2 ? [12, 'month'] : [1, 'year'];
  return formatCount([minimumYears * unitsPerYear, maximumYears * unitsPerYear], unit);
}

export function describeConservation({ iucnCategory }: Traits): string | null {
  return iucnCategory ? `The IUCN Red List rates it as ${CONSERVATION_STATUSES[iucnCategory]}.` : null;
}
