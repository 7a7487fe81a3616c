import type { Turn } from '@fernlark/functions/src/chat/conversation';
import { fillName, getNounPhrase, type Subject } from '@fernlark/functions/src/chat/subject';
import type { TopicPlan } from '@fernlark/functions/src/chat/topicPlan';
import { isYesNoQuestion } from '@fernlark/functions/src/chat/understanding/questionText';
import type { AnswerContext } from './answerContext';
import { findPredationFacts, selectSafetyFacts } from './safetyFacts';
import { findBetterSentence, findKeywordMatch, retrieveSentences } from './sentenceRetrieval';
import {
  getBestText,
  joinParts,
  presentSentences,
  quoteSentences,
  wasSaid,
  type Sentence,
} from './sentences';

const REASON = /\b(to|for|because|so that|helps?|helping|warns?)\b/;

function findNote({ notes }: TopicPlan, { kinds }: Subject): string | undefined {
  return Object.entries(notes).find(([kind]) => kinds.has(kind) || kind === 'animal')?.[1];
}

function findRedirectedAnswer(
  plan: TopicPlan,
  subject: Subject,
  { content }: AnswerContext,
): string | undefined {
  return plan.redirects
    .map((intent) => content.generalAnswers.get(intent))
    .find((answer) => answer?.kinds?.some((kind) => subject.kinds.has(kind)))?.text;
}

function getVerdict({ verdicts }: TopicPlan, words: string[], answer: string): string | null {
  const verdict = isYesNoQuestion(words) && verdicts.find(({ question }) => question.test(words.join(' ')));
  if (!verdict || verdict.yes.test(answer) === verdict.no.test(answer)) return null;
  return verdict.yes.test(answer) ? 'Yes.' : 'No.';
}

/** Admits that the fact is not known, and offers the nearest one that is. */
function answerUnknownFact(plan: TopicPlan, turn: Turn, context: AnswerContext): string {
  const { subject } = turn;
  const match = findKeywordMatch(turn, context);
  if (match?.hasEveryKeyword && match.sentence.layer === 'profile') {
    return `This is the closest note that I have: ${quoteSentences([match.sentence], subject)}`;
  }
  const offeredTopics = plan.related.length > 0 ? plan.related : plan.sources;
  const offer = getBestText(subject, offeredTopics, context).filter(
    (sentence) => (sentence.group?.rank ?? 'family') === 'family' && !wasSaid(sentence, context),
  );
  return joinParts(
    `I have no notes on ${plan.label} for ${getNounPhrase(subject)}.`,
    offer.length > 0 && `Here is what I do know: ${quoteSentences(offer.slice(0, 1), subject)}`,
  );
}

/** Returns a sentence to add: the plan's supplement, or a related one when the answer only repeats itself. */
function findAddition(
  plan: TopicPlan,
  sentences: Sentence[],
  subject: Subject,
  context: AnswerContext,
): Sentence[] {
  const isRepeat = sentences.length > 0 && sentences.every((sentence) => wasSaid(sentence, context));
  const topics = plan.supplement ? [plan.supplement] : isRepeat ? plan.related : [];
  const addition = getBestText(subject, topics, context).find(
    ({ text }) => !plan.supplement || (plan.rankingCue?.test(text) ?? true),
  );
  if (!addition || addition.group || sentences.length > 1 || wasSaid(addition, context)) return [];
  // "It is active at night" adds nothing to "It hunts at night".
  const usedKeywords = context.extractKeywords(sentences[0]?.text ?? '');
  const overlaps = [...context.extractKeywords(addition.text)].some((keyword) => usedKeywords.has(keyword));
  return overlaps && addition.layer === 'traits' ? [] : [addition];
}

/** Prefers the species' own content, then a note on its kind, then the content of its wider groups. */
function selectFacts(
  plan: TopicPlan,
  turn: Turn,
  context: AnswerContext,
): { note?: string; sentences: Sentence[] } {
  const { subject } = turn;
  const note = findNote(plan, subject);
  if (plan.warns) {
    const facts = selectSafetyFacts(plan, turn, context);
    const { warning, sentences } = facts;
    const diet = turn.intent === 'pet_danger' ? findPredationFacts(facts, turn, context) : [];
    const needsNote = plan.addsNote || !sentences.some(({ text }) => plan.cue?.test(text));
    return { note: joinParts(needsNote && note, warning) || undefined, sentences: [...sentences, ...diet] };
  }
  const { own, group } = retrieveSentences(plan, turn, context);
  const betterSentence =
    plan.advice || plan.addsNote ? undefined : findBetterSentence(own, plan, turn, context);
  if (betterSentence) {
    // A note on feeding or attracting is advice, which a matching fact does not replace.
    const keepsNote = plan.addsRelatedText && own.length === 0;
    return { note: keepsNote ? note : undefined, sentences: [betterSentence, ...own.slice(0, 1)] };
  }
  if (own.length > 0) return { note: plan.addsNote ? note : undefined, sentences: own };
  if (!note) return { sentences: group };
  return {
    note,
    sentences: plan.addsRelatedText ? getBestText(subject, plan.related, context).slice(0, 1) : [],
  };
}

export function answerTopic(plan: TopicPlan, turn: Turn, context: AnswerContext): string {
  const { subject, words } = turn;
  const redirectedAnswer = findRedirectedAnswer(plan, subject, context);
  if (redirectedAnswer) return redirectedAnswer;

  const { note, sentences } = selectFacts(plan, turn, context);
  if (sentences.length === 0 && !note && !plan.advice) {
    return joinParts(plan.lead, answerUnknownFact(plan, turn, context));
  }
  const lead = plan.lead ?? (sentences.length === 0 && !note ? plan.leadWithoutFacts : undefined);
  const facts = quoteSentences(sentences, subject);
  const lacksReason = plan.cannotExplain && words.includes('why') && !REASON.test(facts);
  const allSentences = [...sentences, ...findAddition(plan, sentences, subject, context)];
  return joinParts(
    sentences[0]?.group === null && getVerdict(plan, words, facts),
    lead && fillName(lead, subject),
    lacksReason && 'I do not have the reason, but here is what I know.',
    note,
    presentSentences(allSentences, subject, context),
    plan.advice,
  );
}
