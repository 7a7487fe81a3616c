import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Icon } from '@fernlark/mobile/app/components/Icon';
import { Row } from '@fernlark/mobile/app/components/Row';
import { formatDate } from '@fernlark/mobile/app/formatting';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useEntitlement, useServices } from '@fernlark/mobile/app/hooks/useServices';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { LinkRow } from './LinkRow';

export function SubscriptionRows() {
  const { t } = useTranslation();
  const { entitlement, dependencies } = useServices();
  const { access, cached } = useEntitlement();
  const { runAction, showMessage } = useFeedback();
  const restore = useMutation({
    mutationFn: () => entitlement.restore(),
    onSuccess: (outcome) => showMessage(t(`billing.${outcome}`)),
  });
  const isActive = access === 'granted';

  return (
    <>
      <Row
        leading={
          <Icon
            name={isActive ? 'check-decagram' : 'lock-outline'}
            color={isActive ? 'record' : 'secondaryText'}
          />
        }
      >
        <AppText variant="label">{t(isActive ? 'settings.active' : 'settings.inactive')}</AppText>
        {isActive && cached?.expiresAt && (
          <AppText variant="caption" color="secondaryText">
            {t('settings.periodEnd', { date: formatDate(cached.expiresAt) })}
          </AppText>
        )}
      </Row>
      <LinkRow
        label={t('billing.restore')}
        icon="restore"
        isDisabled={restore.isPending}
        onPress={() => restore.mutate()}
      />
      <LinkRow
        label={t('settings.manage')}
        icon="open-in-new"
        onPress={() =>
          runAction(dependencies.billingClient.openSubscriptionManagement, t('common.linkFailed'))
        }
      />
    </>
  );
}
