import type { Turn } from '@fernlark/functions/src/chat/conversation';
import { CONTENT_TOPICS, type TopicPlan } from '@fernlark/functions/src/chat/topicPlan';
import type { AnswerContext } from './answerContext';
import { getBestText, listSentences, selectSameText, type Sentence } from './sentences';

/** A caution repeats the safety text, and is slow to derive for a wide group. */
const KEYWORD_TOPICS = CONTENT_TOPICS.filter((topic) => topic !== 'caution');
const MAX_SENTENCE_COUNT = 2;
/** One shared word is too often a coincidence to outweigh the intent. */
const MIN_OVERRIDE_MATCH_COUNT = 2;

interface KeywordMatch {
  sentence: Sentence;
  matchCount: number;
  hasEveryKeyword: boolean;
}

/** Returns the question's keywords, without the words that name its subject. */
function getQuestionKeywords({ words, subject }: Turn, { extractKeywords }: AnswerContext): string[] {
  const nameKeywords = extractKeywords([subject.name.split(' ').at(-1), ...subject.kinds].join(' '));
  return [...extractKeywords(words.join(' '))].filter((keyword) => !nameKeywords.has(keyword));
}

function countKeywords(sentence: Sentence, keywords: string[], context: AnswerContext): number {
  const sentenceKeywords = context.extractKeywords(sentence.text);
  return keywords.filter((keyword) => sentenceKeywords.has(keyword)).length;
}

/** Returns the species' own sentence that has the most of the question's keywords, if it has at least half. */
export function findKeywordMatch(turn: Turn, context: AnswerContext): KeywordMatch | undefined {
  const keywords = getQuestionKeywords(turn, context);
  return listSentences(turn.subject, KEYWORD_TOPICS, context)
    .filter(({ group }) => !group)
    .map((sentence) => ({ sentence, matchCount: countKeywords(sentence, keywords, context) }))
    .filter(({ matchCount }) => matchCount > 0 && matchCount >= keywords.length / 2)
    .map((match) => ({ ...match, hasEveryKeyword: match.matchCount === keywords.length }))
    .sort((first, second) => second.matchCount - first.matchCount)[0];
}

/** Returns the profile sentence on the plan's topics with a keyword that no other sentence of the species has. */
function findRareKeywordSentence(plan: TopicPlan, turn: Turn, context: AnswerContext): Sentence | undefined {
  const sentences = listSentences(turn.subject, KEYWORD_TOPICS, context).filter(({ group }) => !group);
  // A word of the plan's own label or cue names the topic, and so selects nothing within it.
  const topicKeywords = context.extractKeywords(plan.label);
  return getQuestionKeywords(turn, context)
    .filter((keyword) => !topicKeywords.has(keyword) && !plan.cue?.test(keyword))
    .map((keyword) => sentences.filter((sentence) => countKeywords(sentence, [keyword], context) > 0))
    .flatMap((matches) => (matches.length === 1 ? matches : []))
    .find(({ layer, topic }) => layer === 'profile' && plan.sources.includes(topic));
}

/** Returns a sentence that fits the question's wording clearly better than `sentences` do. */
export function findBetterSentence(
  sentences: Sentence[],
  plan: TopicPlan,
  turn: Turn,
  context: AnswerContext,
): Sentence | undefined {
  const match = findKeywordMatch(turn, context);
  const keywords = getQuestionKeywords(turn, context);
  const currentCount = Math.max(
    0,
    ...sentences.map((sentence) => countKeywords(sentence, keywords, context)),
  );
  const isBetter =
    match?.sentence.layer === 'profile' &&
    match.matchCount >= Math.max(MIN_OVERRIDE_MATCH_COUNT, currentCount + 1);
  if (isBetter) return match.sentence;
  // A sentence that fails the cue is off the topic, unless the plan quotes related text anyway.
  const acceptsAnySentence = !plan.cue || plan.addsRelatedText;
  return currentCount === 0 && acceptsAnySentence ? findRareKeywordSentence(plan, turn, context) : undefined;
}

/** Returns the best sentence, and with it the next best of the same text, in their written order. */
function selectBestSentences(
  sentences: Sentence[],
  plan: TopicPlan,
  turn: Turn,
  context: AnswerContext,
): Sentence[] {
  const keywords = getQuestionKeywords(turn, context);
  const countMatches = (sentence: Sentence) => countKeywords(sentence, keywords, context);
  const candidates = sentences.filter(
    (sentence) =>
      (plan.cue?.test(sentence.text) ?? true) && (!plan.needsKeyword || countMatches(sentence) > 0),
  );
  const getScore = (sentence: Sentence) =>
    (plan.rankingCue?.test(sentence.text) ? 2 : 0) + (plan.needsKeyword ? countMatches(sentence) : 0);

  // A written sentence outranks a generated one, whatever their scores.
  const firstLayer = candidates.filter(({ layer }) => layer === 'profile');
  const pool =
    firstLayer.length > 0
      ? firstLayer
      : candidates.filter(({ group }) => group?.pluralName === candidates[0]?.group?.pluralName);
  const [best] = pool.toSorted((first, second) => getScore(second) - getScore(first));
  const sameText = selectSameText(candidates, best);
  const selected = sameText
    .toSorted(
      (first, second) => getScore(second) + countMatches(second) - getScore(first) - countMatches(first),
    )
    .slice(0, MAX_SENTENCE_COUNT);
  return sameText.filter((sentence) => selected.includes(sentence));
}

/** Returns the sentences that answer `plan`: the species' own, and those of its wider groups. */
export function retrieveSentences(
  plan: TopicPlan,
  turn: Turn,
  context: AnswerContext,
): { own: Sentence[]; group: Sentence[] } {
  const sentences = plan.combinesSources
    ? plan.sources.flatMap((source) => getBestText(turn.subject, [source], context).slice(0, 1))
    : listSentences(turn.subject, plan.sources, context);
  const selectSentences = (candidates: Sentence[]) =>
    plan.combinesSources ? candidates : selectBestSentences(candidates, plan, turn, context);
  // A cue that matches the text about a whole order, or on a side topic, is usually a coincidence.
  const isFiltered = plan.cue !== undefined || plan.needsKeyword === true;
  const isRelevantGroup = ({ group, topic }: Sentence) => {
    if (!group) return false;
    const isClose = group.rank === 'family' || turn.subject.taxon.rank !== 'species';
    return !isFiltered || topic === 'caution' || (isClose && topic === plan.sources[0]);
  };
  return {
    own: selectSentences(sentences.filter(({ group }) => !group)),
    group: selectSentences(sentences.filter(isRelevantGroup)),
  };
}
