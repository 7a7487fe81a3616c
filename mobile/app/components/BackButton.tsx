import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function BackButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <IconButton icon="chevron-left" size={32} label={t('common.back')} onPress={onPress} />;
}
