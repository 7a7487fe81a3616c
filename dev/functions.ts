import { createDevFunctions } from './server/createDevFunctions';

export const { identifySound, identifyPhoto, chat, checkBirdName, searchSpecies, checkEntitlement } =
  createDevFunctions();
