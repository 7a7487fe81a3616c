import type { PickedPhoto } from '@fernlark/mobile/app/dependencies';
import type { PendingPosition } from '@fernlark/mobile/app/services/captureService';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

type PhotoCapture = PickedPhoto | { uri: string; position: PendingPosition };

/** Turns a camera or gallery photo into a pending find and opens Analyzing directly above Home. */
export function usePhotoImport() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { capture, dependencies } = useServices();
  const { photoLibrary, mediaStore, crashReporter } = dependencies;
  const { runAction, showMessage } = useFeedback();
  // `isPending` changes one task later, which is too late for a double tap.
  const isRunning = useRef(false);

  /** Deletes the original, which holds the photo's EXIF position. */
  function preparePhoto(uri: string) {
    return photoLibrary.preparePhoto(uri).finally(() => mediaStore.removeTemporaryFile(uri));
  }

  async function readPhoto(getPhoto: () => Promise<PhotoCapture | null>) {
    try {
      const source = await getPhoto();
      return source && { source, photo: await preparePhoto(source.uri) };
    } catch (error) {
      crashReporter.reportError(error, 'readPhoto');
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

  /** `getPhoto` resolves to null when the user cancels. */
  function importPhoto(getPhoto: () => Promise<PhotoCapture | null>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    runAction(() => mutateAsync(getPhoto).finally(() => (isRunning.current = false)));
  }

  return { isImporting: isPending, importPhoto };
}
