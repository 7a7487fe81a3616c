import { readFile } from 'node:fs/promises';
import { CHAT_CONTEXT_MESSAGE_COUNT, type ChatRequest, type ChatResponse } from '@fernlark/contract';
import type { ChatResponder } from '@fernlark/functions/src/chat/chatResponder';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const evaluationCaseSchema = z.object({
  scientificName: z.string(),
  commonName: z.string(),
  /** Asked first, in order, and separated by " >> ". */
  earlierQuestions: z.string(),
  question: z.string(),
  /** A case-insensitive pattern that a correct answer matches. Empty for an off-topic question. */
  expectedFact: z.string(),
});
export type EvaluationCase = z.infer<typeof evaluationCaseSchema>;

export type Outcome = 'answered' | 'admitted' | 'wrong' | 'wronglyRefused' | 'refused' | 'notRefused';

/** An answer that admits a gap counts as unanswered even when the fact that it offers matches. */
const ADMISSION = /^I (am not sure|have no (notes|figure|dates))/;

export async function readEvaluationCases(filePath: string): Promise<EvaluationCase[]> {
  const rows = parse(await readFile(filePath), { columns: true, delimiter: '\t', quote: false });
  return z.array(evaluationCaseSchema).parse(rows);
}

/** Asks `questions` in one conversation and returns the last response. */
export async function askQuestions(
  answerQuestion: ChatResponder,
  species: ChatRequest['species'],
  questions: string[],
): Promise<ChatResponse> {
  let messages: ChatRequest['messages'] = [];
  let response: ChatResponse = { text: '', topic: '' };
  for (const question of questions) {
    response = await answerQuestion({ species, messages, question, units: 'metric' });
    messages = [
      ...messages,
      { role: 'user' as const, text: question },
      { role: 'assistant' as const, text: response.text },
    ].slice(-CHAT_CONTEXT_MESSAGE_COUNT);
  }
  return response;
}

export function judgeResponse(expectedFact: string, { text, topic }: ChatResponse): Outcome {
  const isRefusal = topic === 'off_topic';
  if (expectedFact === '') return isRefusal ? 'refused' : 'notRefused';
  if (isRefusal) return 'wronglyRefused';
  if (ADMISSION.test(text)) return 'admitted';
  return new RegExp(expectedFact, 'i').test(text) ? 'answered' : 'wrong';
}
