import { formatMeasurements, type ChatRequest, type ChatResponse } from '@fernlark/contract';
import type { AssetDirectories } from '@fernlark/functions/src/assetDirectories';
import type { SpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import { composeAnswer } from './answers/composeAnswer';
import { createKeywordExtractor } from './answers/keywords';
import { loadChatContent } from './chatContent';
import { resolveTurns } from './conversation';
import { createSubjectFactory } from './subject';
import { loadIntentModel } from './understanding/intentModel';
import { createQuestionReader } from './understanding/questionReader';
import { loadSentenceEncoder } from './understanding/sentenceEncoder';

/** `request` must have passed `chatRequestSchema`, which enforces the limits. */
export type ChatResponder = (request: ChatRequest) => Promise<ChatResponse>;

interface ChatDependencies {
  catalog: SpeciesCatalog;
  directories: AssetDirectories;
}

export async function loadChatResponder({ catalog, directories }: ChatDependencies): Promise<ChatResponder> {
  const [content, model, encodeSentences] = await Promise.all([
    loadChatContent(directories.dataDirectory),
    loadIntentModel(directories.dataDirectory),
    loadSentenceEncoder(),
  ]);
  const subjects = createSubjectFactory(catalog, content.animalKinds);
  const reader = createQuestionReader({ catalog, content, subjects, model, encodeSentences });
  const extractKeywords = createKeywordExtractor(content.lexicon);

  return async (request) => {
    const ownSubject = subjects.fromLabel(request.species);
    const turns = await resolveTurns(request, ownSubject, reader, content);
    const earlierAnswers = request.messages
      .filter(({ role }) => role === 'assistant')
      .map(({ text }) => text);

    const answers: string[] = [];
    for (const turn of turns) {
      const context = {
        catalog,
        content,
        extractKeywords,
        ownSubject,
        earlierAnswers: [...earlierAnswers, ...answers],
      };
      const answer = formatMeasurements(composeAnswer(turn, context), request.units);
      if (!answers.includes(answer)) answers.push(answer);
    }
    const topic = turns.find(({ intent }) => intent !== 'off_topic')?.intent ?? 'off_topic';
    return { text: answers.join(' '), topic };
  };
}
