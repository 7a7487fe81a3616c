import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/** Returns a function that asks first, deletes the find, and then calls `onDeleted`. */
export function useConfirmedDelete(): (find: Find, onDeleted?: () => void) => void {
  const { t } = useTranslation();
  const services = useServices();
  const { askChoice, runAction } = useFeedback();

  return (find, onDeleted) =>
    runAction(async () => {
      const choice = await askChoice({
        title: t('delete.title'),
        message: t(`delete.message.${find.method}`),
        choices: [{ value: 'delete', label: t('delete.confirm'), variant: 'danger' }],
      });
      if (choice === null) return;
      await services.deleteFind(find.id);
      onDeleted?.();
    }, t('delete.failed'));
}
