import type { ChatContent } from '@fernlark/functions/src/chat/chatContent';
import type { Subject, SubjectFactory } from '@fernlark/functions/src/chat/subject';
import type { SpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import pluralize from 'pluralize';
import { createMentionScanner, type MentionScan } from './animalMentions';
import { chooseIntent, isEmergency, isSelfContained, type IntentChoice } from './intentChoice';
import { createIntentClassifier } from './intentClassifier';
import type { IntentModel } from './intentModel';
import { findPronounIndex } from './pronouns';
import { findQuestionClauses, MAX_WORD_COUNT, normalizeWords, splitWords } from './questionText';
import type { SentenceEncoder } from './sentenceEncoder';
import { createSpellingCorrector } from './spellingCorrector';
import { createUnlistedAnimalDetector } from './unlistedAnimal';

/** One question as understood on its own, before the conversation is taken into account. */
export interface Reading extends MentionScan, IntentChoice {
  /** True when the question is about an animal that the catalog lacks. */
  hasUnlistedSubject?: boolean;
}

export interface QuestionReader {
  /** Returns one reading for each question that `message` asks, and always at least one. */
  readMessage(message: string, ownSubject: Subject): Promise<Reading[]>;
  /** Much cheaper than `readMessage`, because it does not run the encoder. */
  namesOtherAnimal(message: string, ownSubject: Subject): boolean;
}

const MIN_CLAUSE_CONFIDENCE = 0.5;
/** A clause cut from its story often lacks any animal, which makes it look off topic. */
const MIN_CLAUSE_REFUSAL_CONFIDENCE = 0.9;
/** The reading of a message that has no words, such as an emoji. */
const WORDLESS_READING: Reading = { words: [], mentions: [], intent: 'acknowledgement', confidence: 1 };

interface ReaderDependencies {
  catalog: SpeciesCatalog;
  content: ChatContent;
  subjects: SubjectFactory;
  model: IntentModel;
  encodeSentences: SentenceEncoder;
}

/** Keeps the clauses that are clear on their own, once for each intent. An emergency displaces the others. */
function selectClearClauses(clauses: Reading[]): Reading[] {
  const clearClauses = clauses
    .filter(
      ({ intent, confidence }) =>
        isSelfContained(intent) &&
        confidence >= (intent === 'off_topic' ? MIN_CLAUSE_REFUSAL_CONFIDENCE : MIN_CLAUSE_CONFIDENCE),
    )
    .filter(({ intent }, index, all) => all.findIndex((other) => other.intent === intent) === index);
  const emergency = clearClauses.find(({ intent }) => isEmergency(intent));
  return emergency ? [emergency] : clearClauses;
}

/** A story can explain its question ("It is limping. What do I do?") or distract from it. */
function isWholeBetter(whole: Reading, [first, second]: Reading[]): boolean {
  // In "I saw a taipan. Is it dangerous?" the pronoun of the clause is not the find.
  if (whole.hasUnlistedSubject && !isEmergency(first?.intent ?? '')) return true;
  if (!first || (isEmergency(whole.intent) && whole.confidence >= MIN_CLAUSE_CONFIDENCE)) return true;
  if (second || isEmergency(first.intent)) return false;
  if (first.intent === whole.intent) return first.mentions.length === 0;
  return isSelfContained(whole.intent) && whole.confidence > first.confidence;
}

/** A word of any common name is never a typo. */
function listNameWords({ taxa }: SpeciesCatalog, { otherAnimalNames }: ChatContent): string[] {
  const names = [...taxa.map(({ commonName }) => commonName), ...otherAnimalNames];
  return names.flatMap((name) => name.toLowerCase().split(/[ -]/));
}

export function createQuestionReader(dependencies: ReaderDependencies): QuestionReader {
  const { catalog, content, subjects, model, encodeSentences } = dependencies;
  const vocabulary = new Set(model.vocabulary.split(' '));
  const offTopicWords = new Set(model.offTopicWords.split(' '));
  const wildlifeWords = new Set([...vocabulary].filter((word) => !offTopicWords.has(word)));
  const nameWords = new Set(listNameWords(catalog, content));
  const correctSpelling = createSpellingCorrector(
    vocabulary,
    (word) =>
      nameWords.has(word) || nameWords.has(pluralize.singular(word)) || catalog.findTaxon(word) !== null,
  );
  const scanMentions = createMentionScanner({ catalog, content, subjects, vocabulary });
  const classifyScans = createIntentClassifier(model, content, encodeSentences);
  const detectUnlistedAnimal = createUnlistedAnimalDetector(content, wildlifeWords, offTopicWords);

  function scanText(text: string, ownSubject: Subject): MentionScan {
    return scanMentions(correctSpelling(normalizeWords(text, content.lexicon)), ownSubject);
  }

  /** Spelling correction can turn an unknown name into another word, so `text` is also checked as typed. */
  function hasUnlistedSubject(text: string, scan: MentionScan, intent: string, ownSubject: Subject): boolean {
    if (detectUnlistedAnimal(scan, intent, ownSubject)) return true;
    const typedScan = scanMentions(normalizeWords(text, content.lexicon), ownSubject);
    const correctsAnimal =
      scan.mentions.length > typedScan.mentions.length ||
      findPronounIndex(scan.words) !== findPronounIndex(typedScan.words);
    return !correctsAnimal && !isEmergency(intent) && detectUnlistedAnimal(typedScan, intent, ownSubject);
  }

  /** Checks `message` without the classifier, as if it asked about a species topic. */
  function namesUnlistedAnimal(message: string, ownSubject: Subject): boolean {
    return hasUnlistedSubject(message, scanText(message, ownSubject), 'overview', ownSubject);
  }

  async function readTexts(texts: string[], ownSubject: Subject): Promise<Reading[]> {
    const scans = texts.map((text) => scanText(text, ownSubject));
    const probabilities = await classifyScans(scans);
    const context = { ownSubject, content, wildlifeWords };
    return scans.map((scan, index) => {
      const choice = chooseIntent(probabilities[index] ?? new Map<string, number>(), scan, context);
      if (!hasUnlistedSubject(texts[index] ?? '', scan, choice.intent, ownSubject))
        return { ...scan, ...choice };
      const intent = isEmergency(choice.intent) ? choice.intent : 'unknown';
      return { ...scan, ...choice, intent, hasUnlistedSubject: true };
    });
  }

  return {
    async readMessage(message, ownSubject) {
      const wordCount = splitWords(message).length;
      if (wordCount === 0) return [WORDLESS_READING];
      const clauses = findQuestionClauses(message).filter((clause) => splitWords(clause).length < wordCount);
      if (wordCount > MAX_WORD_COUNT && clauses.length > 0 && !namesUnlistedAnimal(message, ownSubject)) {
        const clearClauses = selectClearClauses(await readTexts(clauses, ownSubject));
        return clearClauses.length > 0 ? clearClauses : readTexts([message], ownSubject);
      }
      const [whole = WORDLESS_READING, ...clauseReadings] = await readTexts(
        [message, ...clauses],
        ownSubject,
      );
      const clearClauses = selectClearClauses(clauseReadings);
      if (isWholeBetter(whole, clearClauses)) return [whole];
      return whole.hasUnlistedSubject
        ? clearClauses.map((clause) => ({ ...clause, hasUnlistedSubject: true }))
        : clearClauses;
    },
    namesOtherAnimal(message, ownSubject) {
      const { mentions } = scanText(findQuestionClauses(message).at(-1) ?? message, ownSubject);
      return (
        mentions.some(({ subject }) => subject !== ownSubject) || namesUnlistedAnimal(message, ownSubject)
      );
    },
  };
}
