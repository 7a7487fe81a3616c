import type { Turn } from '@fernlark/functions/src/chat/conversation';
import { isYesNoQuestion } from '@fernlark/functions/src/chat/understanding/questionText';
import { stemmer } from 'stemmer';
import type { AnswerContext } from './answerContext';
import { getBestText, joinParts, nameSubject, presentSentences } from './sentences';

const FOOD_QUESTION = /\b(?:eat|like|hunt|catch|feed on|take)s? (?:to eat |other |any |the |a )?(\w+)$/;
const NEGATION = /\b(not|never|rarely|seldom|instead|rather than|poisonous|toxic|harmful|harms?|ill)\b/;
const DIET_TYPE_SENTENCES = {
  herbivore: 'It is a herbivore, or plant-eater.',
  omnivore: 'It is an omnivore, eating both plants and animals.',
  carnivore: 'It is a carnivore, which means that it eats other animals.',
};

/** Answers "does it eat worms?", or returns null for any other question about diet. */
export function answerFoodQuestion({ words, subject }: Turn, context: AnswerContext): string | null {
  const food = isYesNoQuestion(words) ? FOOD_QUESTION.exec(words.join(' '))?.[1] : undefined;
  const [keyword] = context.extractKeywords(food ?? '');
  const sentences = getBestText(subject, ['diet'], context);
  if (!food || !keyword || sentences.length === 0) return null;

  const diet = presentSentences(sentences, subject, context);
  const dietText = sentences.map(({ text }) => text).join(' ');
  if (!context.extractKeywords(dietText).has(keyword))
    return `${diet} My notes do not mention the food that you asked about.`;
  // A synonym or a negated sentence is related to the question, but does not settle it.
  const isListed =
    dietText.toLowerCase().split(/\W+/).map(stemmer).includes(stemmer(food)) && !NEGATION.test(dietText);
  return joinParts(isListed && !sentences[0]?.group && 'Yes.', diet);
}

export function answerDietType({ subject }: Turn, context: AnswerContext): string | null {
  const { diet } = subject.taxon.traits;
  if (!diet) return null;
  const [example] = getBestText(subject, ['diet'], context);
  return joinParts(
    nameSubject(DIET_TYPE_SENTENCES[diet], subject, context),
    example && !example.group && example.text,
  );
}
