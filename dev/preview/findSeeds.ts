import { createPendingFind, type Find } from '@fernlark/mobile/app/datatypes/find';
import type { AppDependencies } from '@fernlark/mobile/app/dependencies';
import {
  createFindRepository,
  type IdentificationResult,
} from '@fernlark/mobile/app/services/findRepository';
import { createFindStorage } from '@fernlark/mobile/app/services/findStorage';
import { subMinutes } from 'date-fns';

export interface FindSeed {
  /** A data URL of the recording or the photo. */
  mediaUrl: string;
  fields: Partial<Find> & Pick<Find, 'method'>;
  /** Without a result, the find stays pending. */
  result?: IdentificationResult;
}

/** Stores `seeds`, newest first, through the app's own repository. The app shows them after a reload. */
export async function storeFindSeeds(
  seeds: FindSeed[],
  dependencies: Pick<AppDependencies, 'keyValueStore' | 'mediaStore' | 'crashReporter' | 'createId'>,
): Promise<void> {
  const repository = createFindRepository(createFindStorage(dependencies), dependencies);
  for (const [index, { mediaUrl, fields, result }] of seeds.entries()) {
    const find = createPendingFind(dependencies.createId(), fields.method, subMinutes(new Date(), index));
    const thumbnailPath = fields.method === 'photo' ? find.mediaPath : null;
    await repository.addFind({ ...find, thumbnailPath, ...fields }, { [find.mediaPath]: mediaUrl });
    if (result) await repository.applyResult(find.id, result);
  }
}
