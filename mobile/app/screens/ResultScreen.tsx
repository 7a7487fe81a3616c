import { ActionBar } from '@fernlark/mobile/app/components/ActionBar';
import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Button } from '@fernlark/mobile/app/components/Button';
import { Chip } from '@fernlark/mobile/app/components/Chip';
import { CandidateList } from '@fernlark/mobile/app/components/identification/CandidateList';
import { FindMedia } from '@fernlark/mobile/app/components/identification/FindMedia';
import { SpeciesSections } from '@fernlark/mobile/app/components/identification/SpeciesSections';
import { Row } from '@fernlark/mobile/app/components/Row';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { isLowConfidence } from '@fernlark/mobile/app/datatypes/candidate';
import { useIdentification } from '@fernlark/mobile/app/hooks/useIdentification';
import { useFind } from '@fernlark/mobile/app/hooks/useServices';
import { useUnsavedFind } from '@fernlark/mobile/app/hooks/useUnsavedFind';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { LAYOUT } from '@fernlark/mobile/app/theme';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const { t } = useTranslation();
  const find = useFind(route.params.findId);
  const identification = useIdentification(find);
  const [extraIds, setExtraIds] = useState<string[]>([]);
  const otherAnimals =
    find.method === 'sound'
      ? identification.candidates.filter(({ id }) => id !== find.chosenCandidateId)
      : [];
  const extraCandidates = otherAnimals.filter(({ id }) => extraIds.includes(id));
  const unsavedFind = useUnsavedFind(find, extraCandidates);

  const confidentCount = identification.candidates.filter(
    ({ confidence }) => !isLowConfidence(confidence),
  ).length;
  const title =
    find.method === 'sound' && confidentCount > 1
      ? t('result.animalsHeard', { count: confidentCount })
      : t('result.title');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  function toggleExtra(candidateId: string): void {
    setExtraIds((ids) =>
      ids.includes(candidateId) ? ids.filter((id) => id !== candidateId) : [...ids, candidateId],
    );
  }

  return (
    <Screen>
      <ScrollView>
        <FindMedia find={find} identification={identification} />
        <CandidateList find={find} identification={identification} isSelectable />
        {otherAnimals.length > 0 && (
          <Row>
            <AppText variant="caption" color="secondaryText">
              {t('result.keepOthers')}
            </AppText>
            <View style={[LAYOUT.wrappingRow, styles.chips]}>
              {otherAnimals.map(({ id, commonName }) => (
                <Chip
                  key={id}
                  label={commonName}
                  icon="plus"
                  isSelected={extraIds.includes(id)}
                  onPress={() => toggleExtra(id)}
                />
              ))}
            </View>
          </Row>
        )}
        {identification.chosenCandidate && (
          <SpeciesSections find={find} candidate={identification.chosenCandidate} />
        )}
      </ScrollView>
      <ActionBar>
        <Button
          variant="dangerText"
          label={t('common.discard')}
          isDisabled={unsavedFind.isBusy}
          onPress={() => unsavedFind.discard()}
        />
        <Button
          variant="outlined"
          icon="chat-outline"
          label={t('chat.open')}
          isDisabled={unsavedFind.isBusy}
          onPress={() => navigation.navigate('Chat', { findId: find.id })}
        />
        <Button
          label={
            extraCandidates.length > 0
              ? t('result.saveSeveral', { count: extraCandidates.length + 1 })
              : t('common.save')
          }
          isBusy={unsavedFind.isSaving}
          onPress={unsavedFind.save}
          style={LAYOUT.grow}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
