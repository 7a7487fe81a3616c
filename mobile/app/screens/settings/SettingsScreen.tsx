import { unitsSchema } from '@fernlark/contract';
import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Icon } from '@fernlark/mobile/app/components/Icon';
import { Row } from '@fernlark/mobile/app/components/Row';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { SectionHeader } from '@fernlark/mobile/app/components/SectionHeader';
import { SegmentedControl } from '@fernlark/mobile/app/components/SegmentedControl';
import type { Settings } from '@fernlark/mobile/app/datatypes/settings';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useServices, useSettings } from '@fernlark/mobile/app/hooks/useServices';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { LinkRow } from './LinkRow';
import { SubscriptionRows } from './SubscriptionRows';

const INFO_LINKS = [
  { topic: 'aboutAi', icon: 'creation-outline' },
  { topic: 'privacy', icon: 'shield-lock-outline' },
  { topic: 'terms', icon: 'file-document-outline' },
  { topic: 'credits', icon: 'heart-outline' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { units, isRangeHintEnabled } = useSettings();
  const { askChoice, runAction, showMessage } = useFeedback();

  function updateSettings(changes: Partial<Settings>): void {
    runAction(() => services.settings.updateSettings(changes));
  }

  async function deleteAllData(): Promise<void> {
    const choice = await askChoice({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      choices: [{ value: 'delete', label: t('settings.deleteAllConfirm'), variant: 'danger' }],
    });
    if (choice === null) return;
    await services.deleteAllData();
    showMessage(t('settings.deletedAll'));
  }

  return (
    <Screen>
      <ScrollView>
        <SectionHeader title={t('settings.subscription')} />
        <SubscriptionRows />
        <SectionHeader title={t('settings.units')} />
        <Row>
          <SegmentedControl
            value={units}
            options={unitsSchema.options.map((value) => ({ value, label: t(`settings.${value}`) }))}
            onChange={(value) => updateSettings({ units: value })}
          />
        </Row>
        <SectionHeader title={t('settings.identification')} />
        <Row
          role="switch"
          aria-label={t('settings.rangeHint')}
          aria-checked={isRangeHintEnabled}
          onPress={() => updateSettings({ isRangeHintEnabled: !isRangeHintEnabled })}
          leading={<Icon name="map-marker-radius-outline" />}
          trailing={
            // The whole row is the control, which gives it a full-size target.
            <View aria-hidden style={{ pointerEvents: 'none' }}>
              <Switch value={isRangeHintEnabled} />
            </View>
          }
        >
          <AppText>{t('settings.rangeHint')}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t('settings.rangeHintDetail')}
          </AppText>
        </Row>
        <SectionHeader title={t('settings.about')} />
        {INFO_LINKS.map(({ topic, icon }) => (
          <LinkRow
            key={topic}
            label={t(`info.${topic}.title`)}
            icon={icon}
            onPress={() => navigation.navigate('Info', { topic })}
          />
        ))}
        <SectionHeader title={t('settings.data')} />
        <LinkRow
          label={t('settings.deleteAll')}
          icon="trash-can-outline"
          isDestructive
          onPress={() => runAction(deleteAllData, t('delete.failed'))}
        />
      </ScrollView>
    </Screen>
  );
}
