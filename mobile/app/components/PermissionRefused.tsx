import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { EmptyState } from './EmptyState';

export function PermissionRefused({ permission }: { permission: 'microphone' | 'camera' }) {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const openSettings = () => runAction(() => Linking.openSettings(), t('permission.openFailed'));
  return (
    <EmptyState
      illustration={permission}
      title={t(`permission.${permission}.title`)}
      message={t(`permission.${permission}.message`)}
      actions={[{ label: t('permission.openSettings'), onPress: openSettings }]}
    />
  );
}
