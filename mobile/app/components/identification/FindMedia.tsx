import { Touchable } from '@fernlark/mobile/app/components/Touchable';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import type { IdentificationView } from '@fernlark/mobile/app/hooks/useIdentification';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MarkedPhoto } from './MarkedPhoto';
import { PlaybackBar } from './PlaybackBar';

/** The find's recording, or its photo with the feature marks. */
export function FindMedia({ find, identification }: { find: Find; identification: IdentificationView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { candidates, marks } = identification;
  if (find.method === 'sound') return <PlaybackBar find={find} candidates={candidates} />;
  return (
    <Touchable
      aria-label={[t('photo.open'), ...marks.map(({ label }) => label)].join(', ')}
      onPress={() => navigation.navigate('PhotoViewer', { findId: find.id })}
    >
      <MarkedPhoto find={find} marks={marks} />
    </Touchable>
  );
}
