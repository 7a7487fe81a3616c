import { z } from 'zod';
import { CHAT_CONTEXT_MESSAGE_COUNT, MAX_ANSWER_LENGTH, MAX_QUESTION_LENGTH } from './limits';
import { unitsSchema } from './measurements';
import { speciesNameSchema } from './species';

export const chatRoleSchema = z.enum(['user', 'assistant']);

export const chatRequestSchema = z.object({
  species: z.object({ scientificName: speciesNameSchema, commonName: speciesNameSchema }),
  /** The latest messages before `question`, oldest first. */
  messages: z
    .array(z.object({ role: chatRoleSchema, text: z.string().max(MAX_ANSWER_LENGTH) }))
    .max(CHAT_CONTEXT_MESSAGE_COUNT),
  question: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  units: unitsSchema.default('metric'),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

/** A refusal has the topic `off_topic`. */
export const chatResponseSchema = z.object({ text: z.string().max(MAX_ANSWER_LENGTH), topic: z.string() });
export type ChatResponse = z.infer<typeof chatResponseSchema>;
