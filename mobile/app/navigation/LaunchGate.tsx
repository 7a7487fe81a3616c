import { EmptyState } from '@fernlark/mobile/app/components/EmptyState';
import { LoadingState } from '@fernlark/mobile/app/components/LoadingState';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { useAppStateListener } from '@fernlark/mobile/app/hooks/useAppStateListener';
import { useEntitlement, useServices } from '@fernlark/mobile/app/hooks/useServices';
import { queryKeys } from '@fernlark/mobile/app/services/queryKeys';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Loads the stored data and starts the services. It shows `children` once access is decided. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const services = useServices();
  const { access } = useEntitlement();
  const { isSuccess, isError, refetch } = useQuery({
    queryKey: queryKeys.launch(),
    queryFn: () => services.load().then(() => true),
    staleTime: Infinity,
  });

  useEffect(() => (isSuccess ? services.start() : undefined), [isSuccess, services]);

  useAppStateListener((state) => {
    if (state === 'active' && isSuccess) services.handleResume();
    if (state === 'background') services.playback.stop();
  });

  if (isError) {
    return (
      <Screen edges={['top', 'bottom']}>
        <EmptyState
          illustration="problem"
          title={t('launch.failedTitle')}
          message={t('launch.failedMessage')}
          actions={[{ label: t('common.retry'), onPress: () => void refetch() }]}
        />
      </Screen>
    );
  }
  return isSuccess && access !== 'checking' ? children : <LoadingState label={t('launch.loading')} />;
}
