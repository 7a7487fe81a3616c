/** The share of a group's species whose names must end in the same word. */
const MIN_SHARED_NAME_RATIO = 0.7;

/** Alone, these words do not read as an animal, so their groups stay unnamed and a wider group answers. */
const MISLEADING_WORDS = new Set(
  `Amazon Assassin Azure Brilliant Buckeye Calligrapher Carpet Crescent Cruiser Dancer Emerald Fairy Glider Gray
  Mango Pennant Saddlebags Sapphire Shades Sister Sphinx Sulphur Sunbeam Topaz Yellow`.split(/\s+/),
);

/** Returns the word that ends most of `speciesNames`, such as "Gull", or an empty string if none does. */
export function deriveGroupName(speciesNames: string[]): string {
  const lastWords = speciesNames.map((name) => name.replace(/.* /, ''));
  const isShared = (word: string) =>
    lastWords.filter((other) => other === word).length >= MIN_SHARED_NAME_RATIO * lastWords.length;
  return [...new Set(lastWords)].find((word) => isShared(word) && !MISLEADING_WORDS.has(word)) ?? '';
}
