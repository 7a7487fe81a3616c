import { AppText } from '@fernlark/mobile/app/components/AppText';
import { MAX_NOTES_LENGTH, type Find } from '@fernlark/mobile/app/datatypes/find';
import { useAppStateListener } from '@fernlark/mobile/app/hooks/useAppStateListener';
import { useDiscardGuard } from '@fernlark/mobile/app/hooks/useDiscardGuard';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import { SPACING, TEXT_STYLES, useAppTheme } from '@fernlark/mobile/app/theme';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

const SAVE_DELAY_MS = 400;

/** Saves while the user types, and at once when the screen or the app is left. */
export function NotesField({ find }: { find: Find }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { repository } = useServices();
  const { runAction } = useFeedback();
  const [text, setText] = useState(find.notes);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  /** Resolves to whether `notes` is stored. */
  async function trySaveNotes(notes: string): Promise<boolean> {
    const write = repository.updateFind(find.id, { notes });
    runAction(() => write);
    const [{ status }] = await Promise.allSettled([write]);
    setHasSaveFailed(status === 'rejected');
    return status === 'fulfilled';
  }

  const saveNotes = useDebouncedCallback((notes: string) => void trySaveNotes(notes), SAVE_DELAY_MS, {
    maxWait: 5 * SAVE_DELAY_MS,
  });
  useEffect(() => () => saveNotes.flush(), [saveNotes]);
  useAppStateListener(() => (hasSaveFailed ? void trySaveNotes(text) : saveNotes.flush()));
  useDiscardGuard(hasSaveFailed, t('detail.discardNotes'), () => trySaveNotes(text));

  function handleChange(typedText: string): void {
    const notes = typedText.slice(0, MAX_NOTES_LENGTH);
    setText(notes);
    saveNotes(notes);
  }

  return (
    <View style={{ backgroundColor: colors.surface }}>
      <TextInput
        multiline
        aria-label={t('detail.notes')}
        placeholder={t('detail.notesPlaceholder')}
        placeholderTextColor={colors.secondaryText}
        value={text}
        onChangeText={handleChange}
        maxLength={MAX_NOTES_LENGTH}
        style={[TEXT_STYLES.body, styles.input, { color: colors.text }]}
      />
      <AppText variant="caption" color="secondaryText" style={styles.counter}>
        {text.length} / {MAX_NOTES_LENGTH}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 84,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { alignSelf: 'flex-end', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
