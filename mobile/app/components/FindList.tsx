import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { groupFindsByDay, type FindListItem } from '@fernlark/mobile/app/datatypes/findFilter';
import { formatDay } from '@fernlark/mobile/app/formatting';
import { useConfirmedDelete } from '@fernlark/mobile/app/hooks/useConfirmedDelete';
import { LAYOUT, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from './AppText';
import { FindRow } from './FindRow';
import { Icon } from './Icon';
import { SectionHeader } from './SectionHeader';
import { Touchable } from './Touchable';

function SwipeableFindRow({ find }: { find: Find }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const confirmDelete = useConfirmedDelete();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // FlashList recycles rows, so an open row must close when it receives another find.
  useEffect(() => swipeableRef.current?.reset(), [find.id]);

  function deleteFind(): void {
    swipeableRef.current?.close();
    confirmDelete(find);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        // Screen readers delete through the row's action; this button is covered until a swipe.
        <View aria-hidden style={{ backgroundColor: colors.danger }}>
          <Touchable testID="swipe-delete" onPress={deleteFind} style={[LAYOUT.centred, styles.deleteAction]}>
            <Icon name="trash-can-outline" color="onFill" />
            <AppText variant="captionLabel" color="onFill">
              {t('delete.confirm')}
            </AppText>
          </Touchable>
        </View>
      )}
    >
      <FindRow find={find} showsTimeOnly onDelete={deleteFind} />
    </Swipeable>
  );
}

function renderItem({ item }: { item: FindListItem }) {
  return item.type === 'day' ? (
    <SectionHeader title={formatDay(item.startsAt)} />
  ) : (
    <SwipeableFindRow find={item.find} />
  );
}

/** Finds grouped by day. `finds` is sorted newest first. */
export function FindList({ finds }: { finds: readonly Find[] }) {
  const items = useMemo(() => groupFindsByDay(finds), [finds]);
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === 'day' ? item.startsAt : item.find.id)}
      getItemType={(item) => item.type}
      // The default keeps the visible rows in position, which would hide a new find above them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  deleteAction: { flexGrow: 1, minWidth: 88, paddingHorizontal: SPACING.md },
});
