import type { RangeHint } from '@fernlark/contract';
import type { AssetDirectories } from './assetDirectories';
import type { RangeModel } from './identification/rangeModel';
import { loadOnce } from './loadOnce';
import type { PhotoClassifier } from './photo/photoClassifier';
import type { SoundClassifier } from './sound/soundClassifier';

export type MediaIdentifier<Result> = (media: Buffer, rangeHint: RangeHint | null) => Promise<Result>;

export interface ModelLoaders {
  loadSoundClassifier: (directories: AssetDirectories) => Promise<SoundClassifier>;
  loadPhotoClassifier: (directories: AssetDirectories) => Promise<PhotoClassifier>;
  loadRangeModel: (directories: AssetDirectories) => Promise<RangeModel>;
}

const MODEL_FILE_LOADERS: ModelLoaders = {
  loadSoundClassifier: async ({ modelDirectory }) =>
    (await import('./sound/birdNetClassifier')).loadBirdNetClassifier(modelDirectory),
  loadPhotoClassifier: async (directories) =>
    (await import('./photo/ensembleClassifier')).loadEnsembleClassifier(directories),
  loadRangeModel: async ({ modelDirectory }) =>
    (await import('./identification/rangeModel')).loadRangeModel(modelDirectory),
};

/**
 * Returns one cached loader per pipeline. Each function runs in its own process, so a pipeline's
 * modules and models are loaded on first use and a cold start pays only for its own.
 */
export function createPipelines(directories: AssetDirectories, modelLoaders = MODEL_FILE_LOADERS) {
  const loadCatalog = loadOnce(async () =>
    (await import('./species/speciesCatalog')).loadSpeciesCatalog(directories),
  );
  const loadRangeModel = loadOnce(() => modelLoaders.loadRangeModel(directories));

  const loadSoundIdentifier = loadOnce(async () => {
    const [{ createSoundIdentifier }, classifier, rangeModel, catalog] = await Promise.all([
      import('./sound/soundIdentifier'),
      modelLoaders.loadSoundClassifier(directories),
      loadRangeModel(),
      loadCatalog(),
    ]);
    return createSoundIdentifier({ classifier, rangeModel, catalog });
  });

  const loadPhotoIdentifier = loadOnce(async () => {
    const [{ createPhotoIdentifier }, classifier, rangeModel, catalog] = await Promise.all([
      import('./photo/photoIdentifier'),
      modelLoaders.loadPhotoClassifier(directories),
      loadRangeModel(),
      loadCatalog(),
    ]);
    return createPhotoIdentifier({ classifier, rangeModel, catalog });
  });

  const loadChatResponder = loadOnce(async () => {
    const [chatResponder, catalog] = await Promise.all([import('./chat/chatResponder'), loadCatalog()]);
    return chatResponder.loadChatResponder({ catalog, directories });
  });

  return { loadCatalog, loadSoundIdentifier, loadPhotoIdentifier, loadChatResponder };
}

export type Pipelines = ReturnType<typeof createPipelines>;
