import { createRangeHint, type RangeHint } from '@fernlark/contract';
import { getPosition, type FailureReason, type Find } from '@fernlark/mobile/app/datatypes/find';
import type { AppDependencies } from '@fernlark/mobile/app/dependencies';
import type { ApiClient } from './apiClient';
import type { FindRepository } from './findRepository';
import type { SettingsService } from './settingsService';

/** A find that the server fails on this often becomes failed, and waits for the user's Retry. */
const MAX_SERVER_ATTEMPT_COUNT = 5;

interface IdentifierOptions extends Pick<AppDependencies, 'mediaStore' | 'crashReporter'> {
  api: Pick<ApiClient, 'identifyMedia'>;
  repository: FindRepository;
  settings: SettingsService;
}

/** Returns the function that makes one identification attempt and stores its outcome. It never rejects. */
export function createFindIdentifier({
  api,
  repository,
  settings,
  mediaStore,
  crashReporter,
}: IdentifierOptions) {
  /** Uses the position and date of the capture, never those of the moment of sending. */
  function getRangeHint(find: Find): RangeHint | null {
    const position = find.galleryOrigin ? find.galleryOrigin.position : getPosition(find);
    if (!position || !settings.store.getState().isRangeHintEnabled) return null;
    const capturedAt = find.galleryOrigin?.takenAt ?? find.createdAt;
    return createRangeHint(position.latitude, position.longitude, new Date(capturedAt));
  }

  async function markFailed(findId: string, failureReason: FailureReason): Promise<null> {
    await repository.updateFind(findId, ({ status }) =>
      status === 'pending' ? { status: 'failed', failureReason } : {},
    );
    return null;
  }

  return async function identifyFind(find: Find, attemptCount: number, signal: AbortSignal) {
    try {
      const media = await mediaStore.get(find.mediaPath);
      if (!media) return await markFailed(find.id, 'invalidMedia');
      const result = await api.identifyMedia(find.method, media, getRangeHint(find), signal);
      if (result.ok) {
        await repository.applyResult(find.id, result.value);
        return null;
      }
      const { reason } = result;
      if (reason === 'invalidMedia' || (reason === 'server' && attemptCount >= MAX_SERVER_ATTEMPT_COUNT)) {
        return await markFailed(find.id, reason);
      }
      return reason;
    } catch (error) {
      crashReporter.reportError(error, 'identifyFind');
      return 'storage';
    }
  };
}
