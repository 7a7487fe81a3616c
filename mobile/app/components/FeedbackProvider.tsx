import {
  FeedbackContext,
  type ChoiceRequest,
  type FeedbackHost,
} from '@fernlark/mobile/app/hooks/useFeedback';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import { LAYOUT, RADIUS, SPACING } from '@fernlark/mobile/app/theme';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';

const MESSAGE_DURATION_MS = 4000;
/** Clears the tab bar and the action bars. */
const MESSAGE_BOTTOM_OFFSET = 68;

interface OpenQuestion extends Omit<ChoiceRequest<string>, 'choices'> {
  buttons: ButtonProps[];
  onDismiss: () => void;
}

function QuestionSheet({ title, message, buttons, dismissLabel, onDismiss }: OpenQuestion) {
  const { t } = useTranslation();
  return (
    <Sheet onDismiss={onDismiss}>
      <ScrollView contentContainerStyle={[LAYOUT.padded, styles.question]}>
        <AppText role="heading" variant="large" isCentred>
          {title}
        </AppText>
        {message && (
          <AppText color="secondaryText" isCentred>
            {message}
          </AppText>
        )}
        <View style={styles.buttons}>
          {buttons.map((button) => (
            <Button key={button.label} {...button} />
          ))}
          <Button variant="text" label={dismissLabel ?? t('common.cancel')} onPress={onDismiss} />
        </View>
      </ScrollView>
    </Sheet>
  );
}

/** Hosts the question sheet and the message bar that `useFeedback` opens. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { crashReporter } = useServices().dependencies;
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  const [message, setMessage] = useState<string | null>(null);

  const feedback = useMemo<FeedbackHost>(
    () => ({
      askChoice: ({ choices, ...texts }, signal) =>
        new Promise((resolve) => {
          if (signal?.aborted) return resolve(null);
          const dismissSheet = () => closeSheet(null);
          const closeSheet: typeof resolve = (value) => {
            signal?.removeEventListener('abort', dismissSheet);
            setQuestion(null);
            resolve(value);
          };
          const buttons = choices.map(({ value, ...button }) => ({
            ...button,
            onPress: () => closeSheet(value),
          }));
          signal?.addEventListener('abort', dismissSheet);
          Keyboard.dismiss();
          setQuestion({ ...texts, buttons, onDismiss: dismissSheet });
        }),
      showMessage: setMessage,
      runAction(action, failureText = t('common.saveFailed')) {
        new Promise((resolve) => resolve(action())).catch((error: unknown) => {
          crashReporter.reportError(error, 'userAction');
          setMessage(failureText);
        });
      },
    }),
    [crashReporter, t],
  );

  return (
    <FeedbackContext value={feedback}>
      {/* A host of its own keeps the sheet inside the error boundary and below the message bar. */}
      <Portal.Host>
        {children}
        {question && <QuestionSheet {...question} />}
      </Portal.Host>
      {message !== null && (
        <Snackbar
          key={message}
          visible
          duration={MESSAGE_DURATION_MS}
          onDismiss={() => setMessage(null)}
          wrapperStyle={styles.messageAnchor}
          style={styles.message}
        >
          <AppText color="surface" maxFontSizeMultiplier={1.5}>
            {message}
          </AppText>
        </Snackbar>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  question: { paddingTop: SPACING.xl, paddingBottom: 0 },
  buttons: { gap: SPACING.sm, marginTop: SPACING.xs },
  messageAnchor: { bottom: MESSAGE_BOTTOM_OFFSET, pointerEvents: 'none' },
  message: { borderRadius: RADIUS.button },
});
