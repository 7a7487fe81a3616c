import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';

/** While `hasUnsavedData`, a back navigation asks `title` first, unless `trySave` resolves to true. */
export function useDiscardGuard(
  hasUnsavedData: boolean,
  title: string,
  trySave?: () => Promise<boolean>,
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askChoice, runAction } = useFeedback();

  async function confirmDiscard(): Promise<boolean> {
    const discard = { value: 'discard', label: t('common.discard'), variant: 'danger' } as const;
    return (await askChoice({ title, choices: [discard], dismissLabel: t('save.stay') })) !== null;
  }

  usePreventRemove(hasUnsavedData, ({ data }) =>
    runAction(async () => {
      if ((await trySave?.()) || (await confirmDiscard())) navigation.dispatch(data.action);
    }),
  );
}
