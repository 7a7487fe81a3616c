import type { Turn } from '@fernlark/functions/src/chat/conversation';
import { fillName } from '@fernlark/functions/src/chat/subject';
import type { AnswerContext } from './answerContext';
import { answerComparison } from './comparisonAnswer';
import { answerDietType, answerFoodQuestion } from './dietAnswers';
import { answerMeasurement } from './measurements';
import { answerUnknownQuestion, answerUnlistedAnimal, answerWithMore } from './openAnswers';
import { getBestText, joinParts, presentSentences, wasSaid } from './sentences';
import { answerClassification, answerScientificName } from './taxonomyAnswers';
import { answerTopic } from './topicAnswer';

/** Intents that are answered from values. A null result leaves the question to the intent's topic plan. */
const VALUE_ANSWERS: Partial<Record<string, (turn: Turn, context: AnswerContext) => string | null>> = {
  size: answerMeasurement,
  length: answerMeasurement,
  weight: answerMeasurement,
  wingspan: answerMeasurement,
  diet: answerFoodQuestion,
  diet_type: answerDietType,
  scientific_name: answerScientificName,
  classification: answerClassification,
  comparison: answerComparison,
};

const PERMISSION_QUESTION = /\b(safe|is it (ok|alright|fine)|(can|could|may|should) (i|we|my))\b/;

/** Asking for a fun fact twice asks for another one. */
function repeatsHighlight({ intent, subject }: Turn, context: AnswerContext): boolean {
  return (
    intent === 'highlight' &&
    getBestText(subject, ['highlight'], context).some((fact) => wasSaid(fact, context))
  );
}

/** Whatever its intent, a question such as "is it ok to swim here?" about a dangerous animal gets the caution. */
function findMissingCaution({ intent, subject, words }: Turn, context: AnswerContext): string | null {
  const plan = context.content.topics.get(intent);
  const isCovered = plan ? plan.warns === true || plan.advice !== undefined : intent !== 'unknown';
  if (isCovered || !subject.kinds.has('dangerous') || !PERMISSION_QUESTION.test(words.join(' '))) return null;
  return presentSentences(getBestText(subject, ['caution'], context), subject, context);
}

/** Returns the answer to `turn`, with its measurements still as tokens. */
export function composeAnswer(turn: Turn, context: AnswerContext): string {
  const { intent, subject } = turn;
  const { replies, generalAnswers, topics } = context.content;
  if (turn.hasUnlistedSubject) return answerUnlistedAnimal(turn);
  if (turn.wantsMore || repeatsHighlight(turn, context)) return answerWithMore(turn, context);

  const reply = replies.get(intent);
  if (reply) return fillName(reply, context.ownSubject);

  const plan = topics.get(intent);
  const answer =
    generalAnswers.get(intent)?.text ??
    VALUE_ANSWERS[intent]?.(turn, context) ??
    (plan ? answerTopic(plan, turn, context) : answerUnknownQuestion(turn, context));
  const breedCaveat =
    plan?.variesByBreed && subject.breed && `That covers all breeds, and the ${subject.breed} may differ.`;
  return joinParts(findMissingCaution(turn, context), answer, breedCaveat);
}
