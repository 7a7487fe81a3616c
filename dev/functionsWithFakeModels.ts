import { createDevFunctions } from './server/createDevFunctions';
import { createFakePhotoClassifier } from './server/fakePhotoClassifier';
import { createFakeRangeModel } from './server/fakeRangeModel';
import { createFakeSoundClassifier } from './server/fakeSoundClassifier';

export const { identifySound, identifyPhoto, chat, checkBirdName, searchSpecies, checkEntitlement } =
  createDevFunctions({
    loadSoundClassifier: () => Promise.resolve(createFakeSoundClassifier()),
    loadPhotoClassifier: () => Promise.resolve(createFakePhotoClassifier()),
    loadRangeModel: () => Promise.resolve(createFakeRangeModel()),
  });
