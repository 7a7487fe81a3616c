import type { ChatRequest } from '@fernlark/contract';
import type { ChatContent } from './chatContent';
import type { Subject } from './subject';
import type { Mention } from './understanding/animalMentions';
import { isSelfContained } from './understanding/intentChoice';
import { findPronounIndex } from './understanding/pronouns';
import type { QuestionReader, Reading } from './understanding/questionReader';

/** A question with its references to earlier messages resolved. */
export interface Turn {
  intent: string;
  words: string[];
  subject: Subject;
  /** A second animal that the question names, such as the one to compare with. */
  otherSubject: Subject | null;
  /** Whether the subject was named in the plural, which decides the pronoun that continues it. */
  isPlural: boolean;
  /** True when the answer must add to what was said about `intent`. */
  wantsMore: boolean;
  /** True when the question is about an animal that the catalog lacks, so that `subject` does not apply. */
  hasUnlistedSubject?: boolean;
}

interface History {
  loadPreviousTurn: () => Promise<Turn | null>;
  /** False when no recent question names another animal, which saves reading the earlier questions. */
  mayHaveOtherSubject: () => boolean;
}

/** A pronoun can stand for an animal that was named at most this many questions ago. */
const PRONOUN_SCOPE_QUESTION_COUNT = 2;
const ELLIPTICAL_QUESTION = /^(and|(and )?(what|how) about) (in|the|its|their|for) (the )?\w+$/;

/** "How many mice does it eat?" names its object before its subject. */
const QUANTIFIERS = new Set(['many', 'much', 'what', 'which', 'of']);
/** An unlisted animal has no mention, so its number is read from the verb: "are taipans deadly?". */
const PLURAL_VERBS = new Set(['are', 'do']);
const POSSESSIVES = new Set(['my', 'our']);
/** After these words an animal is the object: "eat mice?", "bigger than a crow?". */
const OBJECT_MARKERS = new Set(['eat', 'eats', 'than', 'versus', 'other']);
/** In these intents the subject is a pronoun wherever it stands: "do cats eat it?". */
const PRONOUN_FIRST_INTENTS = new Set([
  'predators',
  'comparison',
  'pet_danger',
  'pet_injury',
  'feeding',
  'unknown',
]);
/** After "does it eat mice?", "what about frogs?" changes the object and not the subject. */
const OBJECT_INTENTS = new Set(['diet', 'predators', 'pet_danger', 'comparison']);

/** Returns the named animal that the question is about, or undefined when a pronoun or nothing stands for it. */
function findSubjectMention({ intent, words, mentions }: Reading, ownSubject: Subject): Mention | undefined {
  const pronounIndex = findPronounIndex(words);
  const hasPronoun = pronounIndex >= 0;
  const ownMention = mentions.find(({ subject }) => subject === ownSubject);
  if (PRONOUN_FIRST_INTENTS.has(intent) && (hasPronoun || ownMention)) return ownMention;

  return mentions.find(({ wordIndex, subject, kindId }) => {
    const precedingWords = words.slice(Math.max(0, wordIndex - 2), wordIndex);
    const isPet = precedingWords.some((word) => POSSESSIVES.has(word)) && subject !== ownSubject;
    const isObject = intent !== 'predators' && precedingWords.some((word) => OBJECT_MARKERS.has(word));
    const yieldsToPronoun =
      hasPronoun &&
      subject !== ownSubject &&
      (pronounIndex < wordIndex || QUANTIFIERS.has(words[wordIndex - 1] ?? ''));
    // "Animal" names no species, so the question stays on the conversation's own.
    return subject && kindId !== 'animal' && !isPet && !isObject && !yieldsToPronoun;
  });
}

/** "They" continues "foxes", and "it" continues "a fox"; any other pronoun returns to the find. */
function continuesSubject(words: string[], previous: Turn): boolean {
  const pronoun = words[findPronounIndex(words)] ?? '';
  return (previous.isPlural ? ['they', 'them', 'their'] : ['it', 'its']).includes(pronoun);
}

function resolveFollowUp(reading: Reading, turn: Turn, previous: Turn, content: ChatContent): Turn {
  if (reading.intent === 'more') {
    const namesSubject = reading.mentions.length > 0 && turn.subject.taxon !== previous.subject.taxon;
    return namesSubject ? { ...turn, intent: 'overview' } : { ...previous, words: [], wantsMore: true };
  }
  if (reading.intent === 'same_question') {
    const changesObject = OBJECT_INTENTS.has(previous.intent) && previous.otherSubject !== null;
    if (changesObject) {
      const words =
        previous.intent === 'diet' ? ['does', 'it', 'eat', ...reading.words.slice(-1)] : previous.words;
      return { ...previous, words, otherSubject: turn.subject, wantsMore: false };
    }
    const intent = content.topics.has(previous.intent) ? previous.intent : 'overview';
    return { ...turn, intent, words: previous.words };
  }
  const intent = content.topics.get(previous.intent)?.followUps[reading.intent.replace('follow_up_', '')];
  return {
    ...previous,
    intent: intent ?? getDefaultIntent(reading.intent),
    words: reading.words,
    wantsMore: false,
  };
}

/** The meaning of a follow-up that has no earlier topic to continue. */
function getDefaultIntent(intent: string): string {
  const defaults: Partial<Record<string, string>> = {
    more: 'highlight',
    same_question: 'overview',
    follow_up_where: 'habitat',
  };
  return defaults[intent] ?? (isSelfContained(intent) ? intent : 'unknown');
}

function isFollowUp({ intent, words, mentions }: Reading, { topics }: ChatContent): boolean {
  const isElliptical =
    topics.has(intent) && mentions.length === 0 && ELLIPTICAL_QUESTION.test(words.join(' '));
  return isElliptical || intent === 'more' || intent === 'same_question' || intent.startsWith('follow_up_');
}

async function resolveReading(
  reading: Reading,
  ownSubject: Subject,
  { loadPreviousTurn, mayHaveOtherSubject }: History,
  content: ChatContent,
): Promise<Turn> {
  const mention = findSubjectMention(reading, ownSubject);
  const subject = mention?.subject ?? ownSubject;
  const turn: Turn = {
    intent: reading.intent,
    words: reading.words,
    subject,
    otherSubject:
      reading.mentions.find((other) => other.subject && other.subject !== subject)?.subject ?? null,
    isPlural: mention?.isPlural ?? false,
    wantsMore: false,
  };
  if (reading.hasUnlistedSubject)
    return {
      ...turn,
      isPlural: reading.words.some((word) => PLURAL_VERBS.has(word)),
      hasUnlistedSubject: true,
    };
  if (isFollowUp(reading, content)) {
    const previous = await loadPreviousTurn();
    return previous
      ? resolveFollowUp(reading, turn, previous, content)
      : { ...turn, intent: getDefaultIntent(reading.intent) };
  }
  if (reading.intent === 'comparison') {
    if (turn.otherSubject) return turn;
    if (subject !== ownSubject) return { ...turn, subject: ownSubject, otherSubject: subject };
    const previous = await loadPreviousTurn();
    const otherSubject = previous?.subject === ownSubject ? previous.otherSubject : previous?.subject;
    return { ...turn, otherSubject: otherSubject ?? null };
  }
  if (mention || !content.topics.has(reading.intent) || !mayHaveOtherSubject()) return turn;

  const previous = await loadPreviousTurn();
  return previous && continuesSubject(reading.words, previous)
    ? {
        ...turn,
        subject: previous.subject,
        isPlural: previous.isPlural,
        hasUnlistedSubject: previous.hasUnlistedSubject,
      }
    : turn;
}

/** Returns one turn for each question in `request.question`. Earlier messages are read only when needed. */
export async function resolveTurns(
  { question, messages }: ChatRequest,
  ownSubject: Subject,
  reader: QuestionReader,
  content: ChatContent,
): Promise<Turn[]> {
  const questions = [...messages.filter(({ role }) => role === 'user').map(({ text }) => text), question];

  async function resolveMessage(index: number): Promise<Turn[]> {
    const turns: Turn[] = [];
    for (const reading of await reader.readMessage(questions[index] ?? '', ownSubject)) {
      const history: History = {
        loadPreviousTurn: async () => turns.at(-1) ?? findLastTopicTurn(index - 1),
        mayHaveOtherSubject: () =>
          turns.length > 0 ||
          questions
            .slice(0, index)
            .slice(-PRONOUN_SCOPE_QUESTION_COUNT)
            .some((text) => reader.namesOtherAnimal(text, ownSubject)),
      };
      turns.push(await resolveReading(reading, ownSubject, history, content));
    }
    return turns;
  }

  /** Skips small talk and refusals, so that "wow" does not end a topic. */
  async function findLastTopicTurn(index: number): Promise<Turn | null> {
    if (index < 0) return null;
    const turn = (await resolveMessage(index)).findLast(
      ({ intent, hasUnlistedSubject }) =>
        hasUnlistedSubject === true || (isSelfContained(intent) && !content.replies.has(intent)),
    );
    return turn ?? findLastTopicTurn(index - 1);
  }

  return resolveMessage(questions.length - 1);
}
