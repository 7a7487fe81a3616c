import { useIsOnline } from '@fernlark/mobile/app/hooks/useServices';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

export function OfflineBanner() {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Notice icon="cloud-off-outline" text={t('common.willIdentifyOnline')} />;
}
