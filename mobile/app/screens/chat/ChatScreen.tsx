import { AppText } from '@fernlark/mobile/app/components/AppText';
import { BackButton } from '@fernlark/mobile/app/components/BackButton';
import { EmptyState } from '@fernlark/mobile/app/components/EmptyState';
import { LoadingState } from '@fernlark/mobile/app/components/LoadingState';
import { Screen } from '@fernlark/mobile/app/components/Screen';
import { FindThumbnail } from '@fernlark/mobile/app/components/Thumbnail';
import { isIdentified } from '@fernlark/mobile/app/datatypes/find';
import { getFindTitle } from '@fernlark/mobile/app/formatting';
import { useFind, useServices } from '@fernlark/mobile/app/hooks/useServices';
import type { ScreenProps } from '@fernlark/mobile/app/routes';
import { queryKeys } from '@fernlark/mobile/app/services/queryKeys';
import { LAYOUT, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Conversation } from './Conversation';

const MAX_HEADER_TEXT_SCALE = 1.4;

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { api, chat } = useServices();
  const find = useFind(route.params.findId);
  const history = useQuery({ queryKey: queryKeys.chat(find.id), queryFn: () => chat.readMessages(find.id) });
  useEffect(() => api.warmUp('chat'), [api]);

  function renderContent() {
    if (history.data && isIdentified(find)) return <Conversation find={find} messages={history.data} />;
    if (!history.isError) return <LoadingState label={t('chat.loading')} />;
    const retry = { label: t('common.retry'), onPress: () => void history.refetch() };
    return (
      <EmptyState
        illustration="problem"
        title={t('chat.loadFailedTitle')}
        message={t('chat.loadFailedMessage')}
        actions={[retry]}
      />
    );
  }

  return (
    <Screen edges={['top', 'bottom']} background="surface">
      <KeyboardAvoidingView behavior="padding" automaticOffset style={LAYOUT.fill}>
        <View style={[styles.header, { borderColor: colors.divider }]}>
          <BackButton onPress={() => navigation.goBack()} />
          <FindThumbnail find={find} size={40} isRound />
          <View style={LAYOUT.fill}>
            <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}>
              {getFindTitle(find)}
            </AppText>
            <AppText
              variant="caption"
              color="secondaryText"
              isItalic
              maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
            >
              {find.species?.scientificName}
            </AppText>
          </View>
        </View>
        {renderContent()}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.lg,
    borderBottomWidth: 1,
  },
});
