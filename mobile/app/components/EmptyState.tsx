import { LAYOUT, SPACING } from '@fernlark/mobile/app/theme';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { SpotIllustration, type IllustrationName } from './artwork/SpotIllustration';
import { Button, type ButtonProps } from './Button';

/** In points at the normal text size. Below it, the illustration would push the actions out of view. */
const MIN_ILLUSTRATED_HEIGHT = 480;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  actions?: ButtonProps[];
}

/** Every empty, refused and failed state: what happened, and what to do next. */
export function EmptyState({ illustration, title, message, actions = [] }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[LAYOUT.centred, styles.content]}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <SpotIllustration name={illustration} size={148} />}
      <AppText role="heading" variant="large" isCentred style={styles.block}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentred style={styles.block}>
        {message}
      </AppText>
      <View style={[styles.block, styles.actions]}>
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.xl, gap: SPACING.md },
  block: { width: '100%', maxWidth: 340 },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
