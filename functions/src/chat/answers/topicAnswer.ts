import type { Turn } from '@fernlark/functions/src/chat/conversation';
import { fillName, getNounPhrase, type Subject } from '@fernlark/functions/src/chat/subject';
import type { TopicPlan } from '@fernlark/functions/src/chat/topicPlan';
import { isYesNoQuestion } from '@fernlark/functions/src/chat/understanding/questionText';
import type { AnswerContext } from './answerContext';
import { retrieveSentences } from './sentenceRetrieval';
import { getBestText, joinParts, presentSentences, quoteSentences, wasSaid } from './sentences';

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
export function answerUnknownFact(plan: TopicPlan, subject: Subject, context: AnswerContext): string {
  const offeredTopics = plan.related.length > 0 ? plan.related : plan.sources;
  const offer = getBestText(subject, offeredTopics, context).filter(
    (sentence) => !wasSaid(sentence, context),
  );
  return joinParts(
    `I have no notes on ${plan.label} for ${getNounPhrase(subject)}.`,
    offer.length > 0 && `Here is what I do know: ${quoteSentences(offer.slice(0, 1), subject)}`,
  );
}

/** Answers from the species' own content, or else from a note on its kind, or else from its family's content. */
export function answerTopic(plan: TopicPlan, turn: Turn, context: AnswerContext): string {
  const { subject, words } = turn;
  const redirectedAnswer = findRedirectedAnswer(plan, subject, context);
  if (redirectedAnswer) return redirectedAnswer;

  const { own, group } = retrieveSentences(plan, turn, context);
  const note = own.length === 0 || plan.addsNote ? findNote(plan, subject) : undefined;
  const isNoteAlone = note !== undefined && own.length === 0;
  const relatedText = plan.addsRelatedText ? getBestText(subject, plan.related, context).slice(0, 1) : [];
  const sentences = own.length > 0 ? own : isNoteAlone ? relatedText : group;

  const isUnwarned = !subject.kinds.has('dangerous') && (!plan.cue || sentences.length === 0);
  const lead =
    plan.lead ?? (isUnwarned && plan.leadWithoutCaution && fillName(plan.leadWithoutCaution, subject));
  if (sentences.length === 0 && !note && !plan.advice) {
    return joinParts(lead, answerUnknownFact(plan, subject, context));
  }

  const facts = quoteSentences(sentences, subject);
  const lacksReason =
    plan.cannotExplain && words.includes('why') && !/\b(to|for|because|so that|helps?|helping)\b/.test(facts);
  return joinParts(
    own.length > 0 && getVerdict(plan, words, facts),
    lead,
    lacksReason && 'I do not have the reason, but here is what I know.',
    note,
    lead ? facts : presentSentences(sentences, subject, context),
    plan.advice,
  );
}
