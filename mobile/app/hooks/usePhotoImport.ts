import type { PickedPhoto } from '@fernlark/mobile/app/dependencies';
import type { PendingPosition } from '@fernlark/mobile/app/services/captureService';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

type PhotoCapture = PickedPhoto | { uri: string; position: PendingPosition };

/** Turns a camera or gallery photo into a pending find and opens Analyzing directly above Home. */
export function usePhotoImport() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { capture, dependencies } = useServices();
  const { runAction, showMessage } = useFeedback();

  async function readPhoto(getPhoto: () => Promise<PhotoCapture | null>) {
    try {
      const source = await getPhoto();
      return source && { source, photo: await dependencies.photoLibrary.preparePhoto(source.uri) };
    } catch (error) {
      dependencies.crashReporter.reportError(error, 'readPhoto');
      showMessage(t('photoSource.unreadable'));
      return null;
    }
  }

  const { mutateAsync, isPending } = useMutation({
    async mutationFn(getPhoto: () => Promise<PhotoCapture | null>) {
      const result = await readPhoto(getPhoto);
      if (!result) return;
      const { source, photo } = result;
      const findId = await ('origin' in source
        ? capture.addGalleryPhoto(photo, source.origin)
        : capture.addCameraPhoto(photo, source.position));
      navigation.dispatch(CommonActions.navigate('Home', undefined, { pop: true }));
      navigation.navigate('Analyzing', { findId });
    },
  });

  return {
    isImporting: isPending,
    /** `getPhoto` resolves to null when the user cancels. */
    importPhoto: (getPhoto: () => Promise<PhotoCapture | null>) => runAction(() => mutateAsync(getPhoto)),
  };
}
