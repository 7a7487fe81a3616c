import { createLocation, NO_LOCATION, type Find } from '@fernlark/mobile/app/datatypes/find';
import { formatDate } from '@fernlark/mobile/app/formatting';
import { useTranslation } from 'react-i18next';
import { useFeedback, type Choice } from './useFeedback';
import { useServices } from './useServices';

interface LocationDecision {
  changes: Partial<Find>;
  needsManualPin: boolean;
}

/** Returns the function that decides where a find is pinned. It resolves to null when the user cancels. */
export function useLocationChoice(): (find: Find) => Promise<LocationDecision | null> {
  const { t } = useTranslation();
  const { location } = useServices();
  const { askChoice } = useFeedback();
  const manualChoices: Choice<'pin' | 'none'>[] = [
    { value: 'pin', label: t('location.dropPin'), icon: 'map-marker-plus-outline', variant: 'outlined' },
    { value: 'none', label: t('location.none'), icon: 'map-marker-off-outline', variant: 'outlined' },
  ];

  async function chooseCurrentLocation(): Promise<LocationDecision | null> {
    const position = await location.requestPosition();
    if (position) return { changes: createLocation(position, 'gps'), needsManualPin: false };
    const choice = await askChoice({
      title: t('location.title'),
      message: t('location.unavailable'),
      choices: manualChoices,
    });
    return choice && { changes: NO_LOCATION, needsManualPin: choice === 'pin' };
  }

  return async (find) => {
    if (find.locationSource === 'gps') return { changes: {}, needsManualPin: false };
    if (!find.galleryOrigin) return chooseCurrentLocation();

    const { position, takenAt } = find.galleryOrigin;
    const photoChoices: Choice<'photo'>[] = position
      ? [{ value: 'photo', label: t('location.photo'), icon: 'image-marker-outline' }]
      : [];
    const choice = await askChoice<'photo' | 'current' | 'pin' | 'none'>({
      title: t('location.title'),
      message: takenAt ? t('location.takenOn', { date: formatDate(takenAt) }) : t('location.fromGallery'),
      choices: [
        ...photoChoices,
        { value: 'current', label: t('location.current'), icon: 'crosshairs-gps', variant: 'outlined' },
        ...manualChoices,
      ],
    });
    if (choice === null) return null;
    const decision =
      choice === 'current'
        ? await chooseCurrentLocation()
        : {
            changes: createLocation(choice === 'photo' ? position : null, 'exif'),
            needsManualPin: choice === 'pin',
          };
    return (
      decision && { ...decision, changes: { ...decision.changes, createdAt: takenAt ?? find.createdAt } }
    );
  };
}
