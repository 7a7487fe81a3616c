import { IconButton } from '@fernlark/mobile/app/components/IconButton';
import { getPosition } from '@fernlark/mobile/app/datatypes/find';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import { useTranslation } from 'react-i18next';

export function ExportButton() {
  const { t } = useTranslation();
  const { share, storage } = useServices();
  const { askChoice, runAction, showMessage } = useFeedback();

  async function exportFinds(): Promise<void> {
    const format = await askChoice({
      title: t('export.title'),
      message: t('export.message'),
      choices: [
        { value: 'csv', label: t('export.csv'), icon: 'table', variant: 'outlined' },
        { value: 'gpx', label: t('export.gpx'), icon: 'map-marker-multiple-outline', variant: 'outlined' },
      ],
    });
    if (format === null) return;
    const finds = storage.getFinds();
    if (format === 'csv') await share.shareCsv(finds);
    else if (finds.some(getPosition)) await share.shareGpx(finds, t('export.unidentified'));
    else showMessage(t('export.noLocations'));
  }

  return (
    <IconButton
      icon="export-variant"
      color="secondaryText"
      label={t('export.title')}
      onPress={() => runAction(exportFinds, t('export.failed'))}
    />
  );
}
