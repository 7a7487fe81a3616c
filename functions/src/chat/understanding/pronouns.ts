const ANIMAL_PRONOUNS = new Set(['it', 'its', 'they', 'them', 'their', 'these', 'this', 'he', 'she', 'him']);
/** The "it" of "is it true that" or "does it take to", and the "this" of "this year", are no animal. */
const DUMMY_PRONOUN =
  /^(it (is )?(true|takes? (for|to)|mean|(ok|safe|legal|illegal|normal|bad|possible|going) (to|for|if|that))|this (year|week|weekend|morning))\b/;

/** Returns the index of the first pronoun that stands for an animal, or -1. */
export function findPronounIndex(words: string[]): number {
  return words.findIndex(
    (word, index) => ANIMAL_PRONOUNS.has(word) && !DUMMY_PRONOUN.test(words.slice(index).join(' ')),
  );
}
