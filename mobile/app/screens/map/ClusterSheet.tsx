import { AppText } from '@fernlark/mobile/app/components/AppText';
import { FindRow } from '@fernlark/mobile/app/components/FindRow';
import { IconButton } from '@fernlark/mobile/app/components/IconButton';
import { Row } from '@fernlark/mobile/app/components/Row';
import { Sheet } from '@fernlark/mobile/app/components/Sheet';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { RADIUS } from '@fernlark/mobile/app/theme';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const ROW_HEIGHT = 69;
const MAX_LIST_HEIGHT_FRACTION = 0.55;

interface ClusterSheetProps {
  finds: Find[];
  onZoomIn: () => void;
  onDismiss: () => void;
}

export function ClusterSheet({ finds, onZoomIn, onDismiss }: ClusterSheetProps) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  return (
    <Sheet onDismiss={onDismiss}>
      <Row
        style={styles.header}
        trailing={
          <View style={styles.buttons}>
            <IconButton icon="magnify-plus-outline" label={t('map.zoomToFinds')} onPress={onZoomIn} />
            <IconButton icon="close" color="secondaryText" label={t('common.close')} onPress={onDismiss} />
          </View>
        }
      >
        <AppText role="heading" variant="heading">
          {t('map.cluster', { count: finds.length })}
        </AppText>
      </Row>
      <View
        style={{ height: Math.min(finds.length * ROW_HEIGHT * fontScale, height * MAX_LIST_HEIGHT_FRACTION) }}
      >
        <FlashList
          data={finds}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <FindRow find={item} onOpen={onDismiss} />}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: 4, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  buttons: { flexDirection: 'row' },
});
