import type { ChatContent } from '@fernlark/functions/src/chat/chatContent';
import pluralize from 'pluralize';

type Random = () => number;

const OPENINGS = [
  'hey',
  'hi',
  'ok',
  'so',
  'um',
  'and',
  'also',
  'cool',
  'wait',
  'thanks',
  'wow',
  'quick question',
  'just curious',
  'do you know',
  'any idea',
  'can you tell me',
  'please tell me',
  'i was wondering',
  'i want to know',
  'sorry but',
  'my son wants to know',
  'my daughter is asking',
  'my kids asked',
  'for my school project',
  'we would love to know',
];
/** Stories that name places and times without changing the question. */
const STORY_OPENINGS = [
  'i saw one on my walk today',
  'we heard it last night',
  'there is one in my garden',
  'spotted this while hiking',
  'i keep seeing them in the yard',
  'got one on my trail cam',
  'we saw it at the park this morning',
  'never seen one before',
  'found it by the pond',
  'we are camping by the lake',
  'i am 8 years old',
];
const ENDINGS = [
  'please',
  'lol',
  'exactly',
  'though',
  'then',
  'usually',
  'really',
  'at all',
  'thanks',
  'anyway',
  'roughly',
  'normally',
  'or not',
  'in general',
];
const STAND_INS = [
  'this thing',
  'this guy',
  'this little guy',
  'this bird',
  'this animal',
  'this species',
  'he',
  'she',
  'that',
];
const PLURAL_STAND_INS = ['these', 'these things', 'these guys', 'these birds', 'those', 'these critters'];
/** Typos that are English words, which the spelling corrector therefore leaves alone. */
const HOMOPHONES: Partial<Record<string, string>> = {
  where: 'were',
  their: 'there',
  weigh: 'way',
  weight: 'wait',
  prey: 'pray',
  hear: 'here',
  too: 'to',
  which: 'witch',
  tail: 'tale',
  breed: 'bread',
  meat: 'meet',
  does: 'do',
  breathe: 'breath',
  see: 'sea',
  know: 'no',
  male: 'mail',
  bite: 'bight',
  than: 'then',
  live: 'life',
  from: 'form',
  they: 'the',
  would: 'wood',
  its: 'it is',
  lose: 'loose',
};
const PLURAL_FORMS: Partial<Record<string, string>> = {
  'does it': 'do they',
  'is it': 'are they',
  its: 'their',
};

function pickItem(items: string[], random: Random): string {
  return items[Math.floor(random() * items.length)] ?? '';
}

export function fillAnimalNames(question: string, { animalKinds }: ChatContent, random: Random): string {
  return question.replace(/ANIMALS?/g, (placeholder) => {
    // The mention scanner reduces every name outside the kinds to "animal", so that word is the commonest.
    const name =
      random() < 0.15
        ? 'animal'
        : pickItem(
            animalKinds.map(({ names }) => names[0]),
            random,
          );
    return placeholder === 'ANIMALS' ? pluralize(name) : name;
  });
}

function replacePronoun(question: string, random: Random): string {
  const usesName = random() < 0.7;
  return question.replace(
    /\b(it(?! (ok|okay|safe|legal|illegal|take|bad|normal)\b)|they|them|its|their)\b/,
    (pronoun) => {
      if (pronoun === 'its' || pronoun === 'their')
        return pickItem(['the ANIMALS', 'a ANIMALS', 'ANIMAL'], random);
      if (pronoun === 'it')
        return pickItem(usesName ? ['a ANIMAL', 'the ANIMAL', 'this ANIMAL'] : STAND_INS, random);
      return usesName ? 'ANIMALS' : pickItem(PLURAL_STAND_INS, random);
    },
  );
}

/** Rewords `example` as people type: with names for pronouns, filler words and homophones. */
export function createQuestionVariant(
  example: string,
  intent: string,
  content: ChatContent,
  random: Random,
): string {
  const isAboutSpecies = content.topics.has(intent) || intent === 'unknown';
  const isQuestion =
    isAboutSpecies || content.generalAnswers.has(intent) || ['off_topic', 'comparison'].includes(intent);
  if (!isQuestion) return `${pickItem(['', '', 'ok', 'oh', 'hmm', 'so'], random)} ${example}`;

  let question = example;
  if (random() < 0.3)
    question = question.replace(/\b(does it|is it|its)\b/, (words) => PLURAL_FORMS[words] ?? words);
  if (isAboutSpecies && random() < 0.75) question = replacePronoun(question, random);
  question = question.replace(/\w+/g, (word) => (random() < 0.12 ? (HOMOPHONES[word] ?? word) : word));
  if (random() < 0.35) {
    const hasStory = intent !== 'off_topic' && random() < 0.35;
    question = `${pickItem(hasStory ? STORY_OPENINGS : OPENINGS, random)} ${question}`;
  }
  return random() < 0.2 ? `${question} ${pickItem(ENDINGS, random)}` : question;
}
