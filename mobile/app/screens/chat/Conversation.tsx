import { AppText } from '@fernlark/mobile/app/components/AppText';
import { SpotIllustration } from '@fernlark/mobile/app/components/artwork/SpotIllustration';
import { Notice } from '@fernlark/mobile/app/components/Notice';
import { MAX_CHAT_MESSAGE_COUNT, type ChatMessage } from '@fernlark/mobile/app/datatypes/chatMessage';
import type { IdentifiedFind } from '@fernlark/mobile/app/datatypes/find';
import { useDiscardGuard } from '@fernlark/mobile/app/hooks/useDiscardGuard';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useIsOnline, useServices } from '@fernlark/mobile/app/hooks/useServices';
import { LAYOUT } from '@fernlark/mobile/app/theme';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';

export function Conversation({ find, messages }: { find: IdentifiedFind; messages: ChatMessage[] }) {
  const { t } = useTranslation();
  const { chat } = useServices();
  const { runAction } = useFeedback();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useState('');
  const isFull = messages.length >= MAX_CHAT_MESSAGE_COUNT;
  const canRetry = isOnline && !messages.some(({ state }) => state === 'sending');

  useDiscardGuard(draft.trim() !== '', t('chat.discardDraft'));

  function sendMessage(message: ChatMessage): void {
    runAction(() => chat.sendMessage(find, message));
  }

  function sendDraft(): void {
    setDraft('');
    runAction(() =>
      chat.sendMessage(find, chat.createQuestion(find.id, draft)).catch((error: unknown) => {
        setDraft((newerDraft) => newerDraft || draft);
        throw error;
      }),
    );
  }

  const scrollToEnd = () => messages.length > 0 && scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[LAYOUT.padded, LAYOUT.grow]}
      >
        <AppText variant="caption" color="secondaryText" isCentred>
          {t('chat.aiNote')}
        </AppText>
        {messages.length === 0 && (
          <View style={[LAYOUT.centred, LAYOUT.padded, LAYOUT.grow]}>
            <SpotIllustration name="chat" size={148} />
            <AppText color="secondaryText" isCentred>
              {t('chat.invitation')}
            </AppText>
          </View>
        )}
        {messages.map((message) => (
          <MessageBubble
            key={message.id}
            message={message}
            canRetry={canRetry}
            onRetry={() => sendMessage(message)}
          />
        ))}
      </ScrollView>
      {!isOnline && <Notice icon="cloud-off-outline" text={t('chat.offline')} />}
      {isFull && (
        <Notice icon="information-outline" text={t('chat.full', { limit: MAX_CHAT_MESSAGE_COUNT })} />
      )}
      <Composer
        draft={draft}
        onDraftChange={setDraft}
        isEditable={isOnline && !isFull}
        canSend={canRetry && !isFull}
        onSendDraft={sendDraft}
        onSendSuggestion={(question) => sendMessage(chat.createQuestion(find.id, question))}
      />
    </>
  );
}
