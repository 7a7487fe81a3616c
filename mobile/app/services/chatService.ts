import { CHAT_CONTEXT_MESSAGE_COUNT } from '@fernlark/contract';
import type { ChatMessage } from '@fernlark/mobile/app/datatypes/chatMessage';
import type { IdentifiedFind } from '@fernlark/mobile/app/datatypes/find';
import type { AppDependencies } from '@fernlark/mobile/app/dependencies';
import type { ApiClient } from './apiClient';
import type { FindStorage } from './findStorage';
import type { SettingsService } from './settingsService';

interface ChatOptions extends Pick<AppDependencies, 'createId'> {
  api: Pick<ApiClient, 'askQuestion'>;
  storage: FindStorage;
  settings: SettingsService;
  onMessagesChange: (findId: string, messages: ChatMessage[]) => void;
}

export function createChatService({ api, storage, settings, createId, onMessagesChange }: ChatOptions) {
  const inFlightQuestions = new Map<string, ChatMessage>();

  /** A message that is stored as `sending` without a request in flight was interrupted by a kill. */
  async function readMessages(findId: string): Promise<ChatMessage[]> {
    const messages = (await storage.chatRecords.read(findId)) ?? [];
    return messages.map((message) =>
      message.state === 'sending' && !inFlightQuestions.has(message.id)
        ? { ...message, state: 'error' }
        : message,
    );
  }

  /** Stores `messages` at the end of the history, in place of any with the same ids. */
  function appendMessages(findId: string, messages: ChatMessage[]): Promise<ChatMessage[]> {
    return storage.runExclusive(async () => {
      if (!storage.getFind(findId)) return [];
      const earlierMessages = (await readMessages(findId)).filter(
        ({ id }) => !messages.some((added) => added.id === id),
      );
      const history = [...earlierMessages, ...messages];
      await storage.chatRecords.write(findId, history);
      onMessagesChange(findId, history);
      return history;
    });
  }

  function createMessage(findId: string, role: ChatMessage['role'], text: string): ChatMessage {
    return { id: createId(), findId, role, text, createdAt: new Date().toISOString(), state: 'sent' };
  }

  async function sendMessage(find: IdentifiedFind, question: ChatMessage): Promise<void> {
    const isDoubleTap = [...inFlightQuestions.values()].some(
      ({ findId, text }) => findId === find.id && text === question.text,
    );
    if (isDoubleTap) return;
    inFlightQuestions.set(question.id, question);
    try {
      const history = await appendMessages(find.id, [{ ...question, state: 'sending' }]);
      const result = await api.askQuestion({
        species: { scientificName: find.species.scientificName, commonName: find.species.commonName },
        messages: history
          .filter(({ state }) => state === 'sent')
          .slice(-CHAT_CONTEXT_MESSAGE_COUNT)
          .map(({ role, text }) => ({ role, text })),
        question: question.text,
        units: settings.store.getState().units,
      });
      await appendMessages(
        find.id,
        result.ok
          ? [{ ...question, state: 'sent' }, createMessage(find.id, 'assistant', result.value.text)]
          : [{ ...question, state: 'error' }],
      );
    } finally {
      inFlightQuestions.delete(question.id);
      // After a failed write the question is still stored as `sending`, which now reads as `error`.
      await storage.runExclusive(async () => onMessagesChange(find.id, await readMessages(find.id)));
    }
  }

  return {
    readMessages,
    /** Sends a new question, or sends one in the `error` state again. Rejects only when storage fails. */
    sendMessage,
    createQuestion: (findId: string, text: string) => createMessage(findId, 'user', text.trim()),
  };
}
