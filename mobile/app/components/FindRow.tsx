import { isLowConfidence } from '@fernlark/mobile/app/datatypes/candidate';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import {
  formatConfidence,
  formatDayAndTime,
  formatTime,
  getFindTitle,
  getPendingText,
} from '@fernlark/mobile/app/formatting';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { useIsOnline, useQueueStatus, useServices } from '@fernlark/mobile/app/hooks/useServices';
import { LAYOUT, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, METHOD_ICONS } from './Icon';
import { Row } from './Row';
import { Tag } from './Tag';
import { FindThumbnail } from './Thumbnail';

interface FindRowProps {
  find: Find;
  /** Omits the day, for a list that has day headings. */
  showsTimeOnly?: boolean;
  /** Runs before Find detail opens. */
  onOpen?: () => void;
  /** Offered as a long press and as a screen reader action. */
  onDelete?: () => void;
}

function RetryControl({ find }: { find: Find }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const services = useServices();
  const { runAction } = useFeedback();
  const { isSending } = useQueueStatus(find.id);
  return (
    <View
      style={[LAYOUT.centred, styles.retry, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      {isSending ? (
        <ActivityIndicator color={colors.action} aria-label={t('find.identifying')} />
      ) : (
        <Button
          variant="text"
          label={t('common.retry')}
          onPress={() => runAction(() => services.retryFind(find.id))}
        />
      )}
    </View>
  );
}

export function FindRow({ find, showsTimeOnly, onOpen, onDelete }: FindRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isSending } = useQueueStatus(find.id);
  const title = getFindTitle(find);
  const date = showsTimeOnly ? formatTime(find.createdAt) : formatDayAndTime(find.createdAt);
  const confidence = find.species && formatConfidence(find.species.confidence);
  const pendingStep = getPendingText({ isSending, isOnline });
  const nextStep = { identified: null, pending: pendingStep, failed: t('find.nameByHand') }[find.status];
  const lowConfidence =
    find.species && isLowConfidence(find.species.confidence) ? t('candidate.lowConfidence') : null;

  function openDetail(): void {
    onOpen?.();
    navigation.navigate('FindDetail', { findId: find.id });
  }

  return (
    <View style={styles.container}>
      <Row
        aria-label={[title, t(`method.${find.method}`), date, confidence, lowConfidence, nextStep]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={onDelete && [{ name: 'delete', label: t('delete.confirm') }]}
        onAccessibilityAction={onDelete}
        onLongPress={onDelete}
        onPress={openDetail}
        style={LAYOUT.fill}
        leading={<FindThumbnail find={find} />}
        trailing={
          confidence && (
            <AppText variant={find.species?.confidence === null ? 'caption' : 'label'}>{confidence}</AppText>
          )
        }
      >
        <AppText variant="label" maxFontSizeMultiplier={1.7}>
          {title}
        </AppText>
        <View style={styles.metadata}>
          <Icon name={METHOD_ICONS[find.method]} size={15} />
          <AppText variant="caption" color="secondaryText" style={styles.date}>
            {date}
          </AppText>
          {lowConfidence && <Tag text={lowConfidence} />}
        </View>
        {nextStep && (
          <AppText variant="caption" color="secondaryText">
            {nextStep}
          </AppText>
        )}
      </Row>
      {find.status !== 'identified' && <RetryControl find={find} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  date: { marginRight: SPACING.xs, flexShrink: 1 },
  retry: { minWidth: 72, borderBottomWidth: 1 },
});
