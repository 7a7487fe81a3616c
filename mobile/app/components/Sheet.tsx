import { RADIUS, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface SheetProps {
  children: ReactNode;
  onDismiss: () => void;
}

/**
 * A bottom sheet that a tap outside and Android's back button dismiss. Paper's modal is an ordinary view:
 * on iOS, a native modal that is still closing would block the share sheet or the next modal.
 */
export function Sheet({ children, onDismiss }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        testID="sheet"
        style={styles.anchor}
        contentContainerStyle={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: bottom + SPACING.sm },
        ]}
      >
        {children}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  anchor: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: { maxHeight: '90%', borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
});
