import { addDays } from 'date-fns';
import { isLowConfidence } from './candidate';
import { isIdentified, type Find, type IdentifiedFind } from './find';
import { listSpecies } from './speciesEntry';

export const MIN_PRACTICE_SPECIES_COUNT = 2;
const MAX_QUESTION_COUNT = 10;
const MAX_OPTION_COUNT = 4;
const MAX_INTERVAL_DAYS = 32;

export interface PracticeQuestion {
  find: IdentifiedFind;
  /** One find per offered species, `find` among them. */
  options: IdentifiedFind[];
}

function getPracticeFinds(finds: readonly Find[]): IdentifiedFind[] {
  return finds
    .filter(isIdentified)
    .filter((find) => find.method === 'sound' && !isLowConfidence(find.species.confidence));
}

function shuffleItems<Item>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Missed calls come first, then calls that are new or due, then the rest by due date. */
function getDueTime({ practice }: Find, nowMs: number): number {
  if (!practice) return nowMs;
  return practice.streak === 0 ? 0 : Date.parse(practice.dueAt);
}

/** Returns no questions while there are too few species. */
export function createPracticeRound(finds: readonly Find[], now: Date): PracticeQuestion[] {
  const practiceFinds = getPracticeFinds(finds);
  const speciesFinds = listSpecies(practiceFinds).map(({ firstFind }) => firstFind);
  if (speciesFinds.length < MIN_PRACTICE_SPECIES_COUNT) return [];
  const dueFinds = shuffleItems(practiceFinds)
    .sort((first, second) => getDueTime(first, now.getTime()) - getDueTime(second, now.getTime()))
    .slice(0, MAX_QUESTION_COUNT);
  return shuffleItems(dueFinds).map((find) => {
    // Another animal of the same recording would be a right answer too; such finds share `createdAt`.
    const audibleNames = practiceFinds
      .filter(({ createdAt }) => createdAt === find.createdAt)
      .map(({ species }) => species.scientificName);
    const otherSpecies = speciesFinds.filter(
      ({ species }) => species.scientificName !== find.species.scientificName,
    );
    const absentSpecies = otherSpecies.filter(
      ({ species }) => !audibleNames.includes(species.scientificName),
    );
    const distractors = shuffleItems(absentSpecies.length > 0 ? absentSpecies : otherSpecies);
    return { find, options: shuffleItems([find, ...distractors.slice(0, MAX_OPTION_COUNT - 1)]) };
  });
}

/** A right answer doubles the interval before the call is due again; a miss makes it due at once. */
export function schedulePractice(find: Find, isCorrect: boolean, now: Date): Find['practice'] {
  const streak = isCorrect ? (find.practice?.streak ?? 0) + 1 : 0;
  const intervalDays = isCorrect ? Math.min(MAX_INTERVAL_DAYS, 2 ** (streak - 1)) : 0;
  return { streak, dueAt: addDays(now, intervalDays).toISOString() };
}
