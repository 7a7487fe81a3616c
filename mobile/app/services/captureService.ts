import {
  createLocation,
  createPendingFind,
  getFilePaths,
  type Find,
  type GalleryOrigin,
} from '@fernlark/mobile/app/datatypes/find';
import type { Position } from '@fernlark/mobile/app/datatypes/position';
import type { AppDependencies, PreparedPhoto } from '@fernlark/mobile/app/dependencies';
import type { FindRepository } from './findRepository';

/** A position request that started when the recorder or the camera opened. */
export type PendingPosition = Promise<Position | null>;

/** Stores a capture as a pending find, before any request. Each function resolves to the find's id. */
export function createCaptureService(
  repository: FindRepository,
  { createId, crashReporter }: Pick<AppDependencies, 'createId' | 'crashReporter'>,
) {
  // A second attempt to store a recording keeps its id, because the first may already have moved the file.
  let lastRecording: { uri: string; findId: string } | undefined;

  /** Never waits for the fix: a late one is added when it arrives, unless the user has set a location. */
  async function addLiveFind(
    find: Find,
    files: Record<string, string>,
    position: PendingPosition,
  ): Promise<string> {
    // The race resolves to the position only if `position` is already fulfilled, and otherwise to null.
    const settledPosition = await Promise.race([position, Promise.resolve(null)]);
    await repository.addFind({ ...find, ...createLocation(settledPosition, 'gps') }, files);
    if (!settledPosition)
      addLatePosition(find.id, position).catch((error) => crashReporter.reportError(error, 'capture'));
    return find.id;
  }

  async function addLatePosition(findId: string, position: PendingPosition): Promise<void> {
    const latePosition = await position;
    if (!latePosition) return;
    await repository.updateFind(findId, ({ lat }) =>
      lat === null ? createLocation(latePosition, 'gps') : {},
    );
  }

  function createPhotoFind({ uri, thumbnailUri, aspectRatio }: PreparedPhoto) {
    const find = createPendingFind(createId(), 'photo', new Date());
    const thumbnailPath = getFilePaths(find.id).thumbnail;
    return {
      find: { ...find, thumbnailPath, aspectRatio },
      files: { [find.mediaPath]: uri, [thumbnailPath]: thumbnailUri },
    };
  }

  return {
    addRecording(uri: string, durationSec: number, position: PendingPosition): Promise<string> {
      if (lastRecording?.uri !== uri) lastRecording = { uri, findId: createId() };
      const find = { ...createPendingFind(lastRecording.findId, 'sound', new Date()), durationSec };
      return addLiveFind(find, { [find.mediaPath]: uri }, position);
    },

    addCameraPhoto(photo: PreparedPhoto, position: PendingPosition): Promise<string> {
      const { find, files } = createPhotoFind(photo);
      return addLiveFind(find, files, position);
    },

    async addGalleryPhoto(photo: PreparedPhoto, galleryOrigin: GalleryOrigin): Promise<string> {
      const { find, files } = createPhotoFind(photo);
      await repository.addFind(
        { ...find, galleryOrigin, ...createLocation(galleryOrigin.position, 'exif') },
        files,
      );
      return find.id;
    },
  };
}
