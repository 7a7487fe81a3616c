import { REQUEST_TIMEOUT_MS } from '@fernlark/contract';
import { Button } from '@fernlark/mobile/app/components/Button';
import { LoadingState } from '@fernlark/mobile/app/components/LoadingState';
import { Notice } from '@fernlark/mobile/app/components/Notice';
import { useEntitlement, useIsOnline, useServices } from '@fernlark/mobile/app/hooks/useServices';
import { queryKeys } from '@fernlark/mobile/app/services/queryKeys';
import { withTimeout } from '@fernlark/mobile/app/services/withTimeout';
import { RADIUS, SPACING } from '@fernlark/mobile/app/theme';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlanCard } from './PlanCard';

/** The plan, Subscribe and Restore, with one notice for the state that they are in. */
export function PurchaseControls() {
  const { t } = useTranslation();
  const { entitlement, dependencies } = useServices();
  const { isAwaitingApproval } = useEntitlement();
  const isOnline = useIsOnline();
  const plan = useQuery({
    queryKey: queryKeys.plan(),
    queryFn: () => withTimeout(dependencies.billingClient.getPlan(), REQUEST_TIMEOUT_MS),
    enabled: isOnline,
  });
  const transaction = useMutation({
    mutationFn: async (operation: 'purchase' | 'restore') => entitlement[operation](),
  });
  const runningOperation = transaction.isPending ? transaction.variables : null;

  function getNoticeKey() {
    if (!isOnline) return 'offline';
    if (transaction.data && transaction.data !== 'active') return transaction.data;
    if (isAwaitingApproval) return 'awaitingApproval';
    return plan.data || plan.isFetching ? null : 'unavailable';
  }

  const noticeKey = getNoticeKey();
  return (
    <View style={styles.controls}>
      {plan.data ? (
        <PlanCard plan={plan.data} />
      ) : (
        plan.isFetching && <LoadingState label={t('paywall.loading')} />
      )}
      {noticeKey && (
        <Notice icon="information-outline" text={t(`billing.${noticeKey}`)} style={styles.notice} />
      )}
      {plan.data || plan.isFetching ? (
        <Button
          label={t('paywall.subscribe')}
          isBusy={runningOperation === 'purchase'}
          isDisabled={!plan.data || !isOnline || transaction.isPending}
          onPress={() => transaction.mutate('purchase')}
        />
      ) : (
        <Button label={t('common.retry')} onPress={() => void plan.refetch()} />
      )}
      <Button
        variant="text"
        label={t('billing.restore')}
        isBusy={runningOperation === 'restore'}
        isDisabled={transaction.isPending}
        onPress={() => transaction.mutate('restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.sm }, notice: { borderRadius: RADIUS.button } });
