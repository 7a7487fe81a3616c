import { MAX_QUESTION_LENGTH } from '@fernlark/contract';
import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Chip, ChipRow } from '@fernlark/mobile/app/components/Chip';
import { IconDisc } from '@fernlark/mobile/app/components/IconDisc';
import { Touchable } from '@fernlark/mobile/app/components/Touchable';
import { LAYOUT, SPACING, TEXT_STYLES, useAppTheme } from '@fernlark/mobile/app/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

const SUGGESTIONS = ['behaviour', 'diet', 'migration', 'conservation'] as const;
const COUNTER_THRESHOLD = 0.8 * MAX_QUESTION_LENGTH;

interface ComposerProps {
  draft: string;
  onDraftChange: (draft: string) => void;
  isEditable: boolean;
  canSend: boolean;
  onSendDraft: () => void;
  onSendSuggestion: (question: string) => void;
}

export function Composer({
  draft,
  onDraftChange,
  isEditable,
  canSend,
  onSendDraft,
  onSendSuggestion,
}: ComposerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View>
      <ChipRow>
        {SUGGESTIONS.map((topic) => (
          <Chip
            key={topic}
            label={t(`chat.chips.${topic}.label`)}
            isDisabled={!canSend}
            onPress={() => onSendSuggestion(t(`chat.chips.${topic}.question`))}
          />
        ))}
      </ChipRow>
      <View style={styles.inputRow}>
        <TextInput
          multiline
          aria-label={t('chat.input')}
          placeholder={t('chat.input')}
          placeholderTextColor={colors.secondaryText}
          value={draft}
          onChangeText={onDraftChange}
          editable={isEditable}
          maxLength={MAX_QUESTION_LENGTH}
          style={[
            styles.input,
            { color: colors.text, borderColor: colors.divider, backgroundColor: colors.background },
          ]}
        />
        <Touchable
          aria-label={t('chat.send')}
          disabled={!canSend || draft.trim() === ''}
          onPress={onSendDraft}
          style={LAYOUT.centred}
        >
          <IconDisc icon="arrow-up" color="action" size={40} />
        </Touchable>
      </View>
      {draft.length >= COUNTER_THRESHOLD && (
        <AppText variant="caption" color="secondaryText" isCentred>
          {draft.length} / {MAX_QUESTION_LENGTH}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inputRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  input: {
    flex: 1,
    minHeight: 44,
    maxHeight: 120,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    borderRadius: 22,
    borderWidth: 1,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
