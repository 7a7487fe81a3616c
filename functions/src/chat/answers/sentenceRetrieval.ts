import type { Turn } from '@fernlark/functions/src/chat/conversation';
import type { TopicPlan } from '@fernlark/functions/src/chat/topicPlan';
import type { AnswerContext } from './answerContext';
import { getBestText, listSentences, selectSameText, type Sentence } from './sentences';

const MAX_SENTENCE_COUNT = 2;

/** Returns the question's keywords, without the words that name its subject. */
export function getQuestionKeywords({ words, subject }: Turn, { extractKeywords }: AnswerContext): string[] {
  const nameKeywords = extractKeywords(`${subject.name} ${[...subject.kinds].join(' ')}`);
  return [...extractKeywords(words.join(' '))].filter((keyword) => !nameKeywords.has(keyword));
}

export function countKeywords(sentence: Sentence, keywords: string[], context: AnswerContext): number {
  const sentenceKeywords = context.extractKeywords(sentence.text);
  return keywords.filter((keyword) => sentenceKeywords.has(keyword)).length;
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
  // A chance match in the text about a whole class or order says little about one species.
  const isRelevantGroup = ({ group }: Sentence) =>
    group !== null &&
    (group.rank === 'family' || turn.subject.taxon.rank !== 'species' || !(plan.cue ?? plan.needsKeyword));
  return {
    own: selectSentences(sentences.filter(({ group }) => !group)),
    group: selectSentences(sentences.filter(isRelevantGroup)),
  };
}
