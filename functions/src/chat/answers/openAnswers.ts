import type { Turn } from '@fernlark/functions/src/chat/conversation';
import { getNounPhrase } from '@fernlark/functions/src/chat/subject';
import { CONTENT_TOPICS } from '@fernlark/functions/src/chat/topicPlan';
import { isEmergency } from '@fernlark/functions/src/chat/understanding/intentChoice';
import type { AnswerContext } from './answerContext';
import { findKeywordMatch } from './sentenceRetrieval';
import {
  getBestText,
  joinParts,
  listSentences,
  presentSentences,
  quoteSentences,
  wasSaid,
} from './sentences';

const HAZARD_WORD = /\b(venom\w*|poison\w*|toxic|danger\w*|deadly|harmless|safe)\b/;
const UNKNOWN_HAZARD_ANSWER =
  'I am not sure about that, so assume that it could be dangerous or venomous and keep your distance. Ask a local wildlife expert, and call the emergency services if someone is bitten or feels ill.';
const UNLISTED_ANIMAL_ANSWER =
  'I have no notes on that animal, so assume that it could be dangerous or venomous and keep your distance. Ask a ranger or local wildlife expert, and call the emergency services if someone is bitten, stung or feels ill.';
const UNLISTED_ANIMAL_EMERGENCY_ANSWER =
  'Call the emergency services or a poison centre now, or a vet for a pet, even if it seems mild. I have no notes on that animal, so treat it as venomous: move away from it, keep still and follow the advice of those local experts.';

/** Answers a question about an animal that the catalog lacks. */
export function answerUnlistedAnimal({ intent }: Turn): string {
  return isEmergency(intent) ? UNLISTED_ANIMAL_EMERGENCY_ANSWER : UNLISTED_ANIMAL_ANSWER;
}

/** Answers "tell me more" with a sentence that has not been said, on the same topic if one is left. */
export function answerWithMore({ intent, subject }: Turn, context: AnswerContext): string {
  const plan = context.content.topics.get(intent);
  const mainTopics = plan?.sources.slice(0, 1) ?? [];
  const nearTopics = [...mainTopics, ...(plan?.related ?? [])];
  const sentence = [
    // A generated sentence would restate the written one, or a size that has been given in other words.
    ...listSentences(subject, mainTopics, context).filter(({ layer }) => layer === 'profile'),
    ...[...nearTopics, ...CONTENT_TOPICS]
      .filter((topic) => !mainTopics.includes(topic))
      .flatMap((topic) => getBestText(subject, [topic], context)),
  ].find((candidate) => !wasSaid(candidate, context));

  if (!sentence)
    return `That is everything I know about ${getNounPhrase(subject)}. You can also ask me about wildlife in general.`;
  const staysOnTopic = nearTopics.includes(sentence.topic);
  return joinParts(
    !staysOnTopic && 'That is all I have on that, so here is something else.',
    presentSentences([sentence], subject, context),
  );
}

/** Answers a question that fits no intent, offering a sentence that shares most of its keywords. */
export function answerUnknownQuestion(turn: Turn, context: AnswerContext): string {
  if (HAZARD_WORD.test(turn.words.join(' '))) return UNKNOWN_HAZARD_ANSWER;

  const match = findKeywordMatch(turn, context);
  if (match?.hasEveryKeyword && match.matchCount > 1)
    return presentSentences([match.sentence], turn.subject, context);

  const name = getNounPhrase(turn.subject);
  return match
    ? `I am not sure about that, but this note on ${name} may help: ${quoteSentences([match.sentence], turn.subject)}`
    : `I am not sure about that one. Try asking it another way, or ask me about the looks, voice, diet, habitat, breeding or migration of ${name}.`;
}
