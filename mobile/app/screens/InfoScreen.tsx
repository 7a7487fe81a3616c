import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { SectionHeader } from '@fernlark/mobile/app/components/SectionHeader';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { LAYOUT } from '@fernlark/mobile/app/theme';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

/** The note about the AI, the privacy policy, the terms and the credits. They ship with the app, so they open offline. */
export function InfoScreen({ route }: ScreenProps<'Info'>) {
  const { t } = useTranslation();
  const sections = t(`info.${route.params.topic}.sections`, { returnObjects: true });
  return (
    <Screen background="surface">
      <ScrollView>
        {sections.map(({ heading, paragraphs }) => (
          <View key={heading}>
            <SectionHeader title={heading} />
            <View style={LAYOUT.padded}>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph} selectable>
                  {paragraph}
                </AppText>
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
