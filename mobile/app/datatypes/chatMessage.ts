import { chatRoleSchema } from '@fernlark/contract';
import { z } from 'zod';

/** Keeps the longest possible history of one find under Android's 2 MB limit for a stored value. */
export const MAX_CHAT_MESSAGE_COUNT = 300;

export const chatMessageSchema = z.object({
  id: z.uuid(),
  findId: z.uuid(),
  role: chatRoleSchema,
  text: z.string(),
  createdAt: z.iso.datetime(),
  state: z.enum(['sending', 'sent', 'error']),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
