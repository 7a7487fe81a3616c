import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Button } from '@fernlark/mobile/app/components/Button';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { getFailureAdvice, getFindTitle, getPendingText } from '@fernlark/mobile/app/formatting';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useIsOnline, useQueueStatus, useServices } from '@fernlark/mobile/app/hooks/useServices';
import { LAYOUT, useAppTheme } from '@fernlark/mobile/app/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Why a pending or failed find has no species, and what happens next. */
export function UnidentifiedStatus({ find }: { find: Find }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const services = useServices();
  const { runAction } = useFeedback();
  const isOnline = useIsOnline();
  const { isSending, failureReason } = useQueueStatus(find.id);
  const reason = find.failureReason ?? failureReason;
  return (
    <View style={[LAYOUT.padded, { backgroundColor: colors.surface }]}>
      <AppText role="heading" variant="large">
        {getFindTitle(find)}
      </AppText>
      <AppText color="secondaryText">
        {reason && !isSending ? getFailureAdvice(find, reason) : getPendingText({ isSending, isOnline })}
      </AppText>
      <Button
        variant="outlined"
        icon="refresh"
        label={t('common.retry')}
        isBusy={isSending}
        onPress={() => runAction(() => services.retryFind(find.id))}
      />
    </View>
  );
}
