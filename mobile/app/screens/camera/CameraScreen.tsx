import { EmptyState } from '@fernlark/mobile/app/components/EmptyState';
import { LoadingState } from '@fernlark/mobile/app/components/LoadingState';
import { PermissionRefused } from '@fernlark/mobile/app/components/PermissionRefused';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { useAppStateListener } from '@fernlark/mobile/app/hooks/useAppStateListener';
import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Viewfinder } from './Viewfinder';

export function CameraScreen() {
  const { t } = useTranslation();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [hasFailed, setHasFailed] = useState(false);

  // The user may return from the system settings with the permission granted.
  useAppStateListener((state) => state === 'active' && void refreshPermission());

  function renderContent() {
    if (!permission) return <LoadingState label={t('camera.starting')} />;
    if (!permission.granted) return <PermissionRefused permission="camera" />;
    if (!hasFailed) return <Viewfinder onMountError={() => setHasFailed(true)} />;
    const retry = { label: t('common.retry'), onPress: () => setHasFailed(false) };
    return (
      <EmptyState
        illustration="camera"
        title={t('camera.failedTitle')}
        message={t('camera.failedMessage')}
        actions={[retry]}
      />
    );
  }

  return <Screen>{renderContent()}</Screen>;
}
