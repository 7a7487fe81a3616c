import { ActionBar } from '@fernlark/mobile/app/components/ActionBar';
import { Button } from '@fernlark/mobile/app/components/Button';
import { IconButton } from '@fernlark/mobile/app/components/IconButton';
import { CandidateList } from '@fernlark/mobile/app/components/identification/CandidateList';
import { FindMedia } from '@fernlark/mobile/app/components/identification/FindMedia';
import { SpeciesSections } from '@fernlark/mobile/app/components/identification/SpeciesSections';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { SectionHeader } from '@fernlark/mobile/app/components/SectionHeader';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { useConfirmedDelete } from '@fernlark/mobile/app/hooks/useConfirmedDelete';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useIdentification } from '@fernlark/mobile/app/hooks/useIdentification';
import { useFind, useServices } from '@fernlark/mobile/app/hooks/useServices';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { LAYOUT } from '@fernlark/mobile/app/theme';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { LocationSection } from './LocationSection';
import { NotesField } from './NotesField';
import { UnidentifiedStatus } from './UnidentifiedStatus';

/** Keeps the character counter visible above the keyboard. */
const KEYBOARD_CLEARANCE = 72;

function HeaderButtons({ find }: { find: Find }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDelete = useConfirmedDelete();
  const { share } = useServices();
  const { runAction } = useFeedback();
  const name = find.species?.commonName ?? t('export.unidentified');
  return (
    <View style={styles.headerButtons}>
      <IconButton
        icon="export-variant"
        label={t(`detail.share.${find.method}`)}
        onPress={() => runAction(() => share.shareMedia(find, name), t('export.failed'))}
      />
      <IconButton
        icon="trash-can-outline"
        color="dangerText"
        label={t('delete.confirm')}
        onPress={() => confirmDelete(find, () => navigation.goBack())}
      />
    </View>
  );
}

export function FindDetailScreen({ navigation, route }: ScreenProps<'FindDetail'>) {
  const { t } = useTranslation();
  const { findId } = route.params;
  const find = useFind(findId);
  const identification = useIdentification(find);

  useLayoutEffect(
    () => navigation.setOptions({ headerRight: () => <HeaderButtons find={find} /> }),
    [navigation, find],
  );

  return (
    <Screen>
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
        <FindMedia find={find} identification={identification} />
        {find.species ? (
          <CandidateList find={find} identification={identification} isSelectable={false} />
        ) : (
          <UnidentifiedStatus find={find} />
        )}
        <SectionHeader title={t('detail.whenAndWhere')} />
        <LocationSection find={find} />
        <SectionHeader title={t('detail.notes')} />
        <NotesField find={find} />
        {identification.chosenCandidate && (
          <SpeciesSections find={find} candidate={identification.chosenCandidate} />
        )}
      </KeyboardAwareScrollView>
      <ActionBar>
        <Button
          variant="outlined"
          label={t('editSpecies.title')}
          onPress={() => navigation.navigate('EditSpecies', { findId })}
          style={LAYOUT.grow}
        />
        {find.species && (
          <Button
            icon="chat-outline"
            label={t('chat.open')}
            onPress={() => navigation.navigate('Chat', { findId })}
            style={LAYOUT.grow}
          />
        )}
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ headerButtons: { flexDirection: 'row' } });
