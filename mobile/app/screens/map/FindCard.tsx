import { AppText } from '@fernlark/mobile/app/components/AppText';
import { Icon, METHOD_ICONS } from '@fernlark/mobile/app/components/Icon';
import { PlayButton } from '@fernlark/mobile/app/components/PlayButton';
import { FindThumbnail } from '@fernlark/mobile/app/components/Thumbnail';
import { Touchable } from '@fernlark/mobile/app/components/Touchable';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { formatConfidence, formatDay, getFindTitle } from '@fernlark/mobile/app/formatting';
import { LAYOUT } from '@fernlark/mobile/app/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapCard } from './MapCard';

export function FindCard({ find }: { find: Find }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = getFindTitle(find);
  const details = [formatDay(find.createdAt), find.species && formatConfidence(find.species.confidence)];
  return (
    <MapCard>
      <Touchable
        aria-label={t('map.openFind', { name: title })}
        onPress={() => navigation.navigate('FindDetail', { findId: find.id })}
        style={[LAYOUT.row, LAYOUT.fill]}
      >
        <FindThumbnail find={find} size={72} />
        <View style={[LAYOUT.fill, { gap: 2 }]}>
          <AppText variant="heading" maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {find.species && (
            <AppText variant="caption" color="secondaryText" isItalic maxFontSizeMultiplier={1.5}>
              {find.species.scientificName}
            </AppText>
          )}
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.5}>
            <Icon name={METHOD_ICONS[find.method]} size={14} /> {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Touchable>
      {find.method === 'sound' && <PlayButton key={find.id} find={find} size={48} />}
    </MapCard>
  );
}
