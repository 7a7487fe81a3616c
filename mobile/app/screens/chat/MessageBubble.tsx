import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Button } from '@fernlark/mobile/app/components/Button';
import type { ChatMessage } from '@fernlark/mobile/app/datatypes/chatMessage';
import { LAYOUT, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

interface MessageBubbleProps {
  message: ChatMessage;
  canRetry: boolean;
  onRetry: () => void;
}

export function MessageBubble({ message, canRetry, onRetry }: MessageBubbleProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isOwn = message.role === 'user';
  const assistantStyle = [styles.bubble, styles.assistant, { backgroundColor: colors.divider }];
  return (
    <View style={styles.message}>
      <View
        testID={`${message.role}-message`}
        style={isOwn ? [styles.bubble, styles.own, { backgroundColor: colors.action }] : assistantStyle}
      >
        <AppText selectable color={isOwn ? 'onFill' : 'text'} aria-live={isOwn ? 'off' : 'polite'}>
          {message.text}
        </AppText>
      </View>
      {message.state === 'sending' && (
        <View style={assistantStyle}>
          <ActivityIndicator color={colors.secondaryText} aria-label={t('chat.sending')} />
        </View>
      )}
      {message.state === 'error' && (
        <View style={[LAYOUT.wrappingRow, styles.error]}>
          <AppText role="alert" variant="caption" color="dangerText">
            {t('chat.notAnswered')}
          </AppText>
          <Button
            variant="text"
            icon="refresh"
            label={t('common.retry')}
            isDisabled={!canRetry}
            onPress={onRetry}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.sm },
  bubble: { maxWidth: '85%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: 20 },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  assistant: { alignSelf: 'flex-start', borderBottomLeftRadius: 6 },
  error: { justifyContent: 'flex-end', marginTop: -SPACING.sm, gap: 0 },
});
