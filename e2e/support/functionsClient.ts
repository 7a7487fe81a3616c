import {
  identifyPhotoResponseSchema,
  identifySoundResponseSchema,
  searchSpeciesResponseSchema,
  type Species,
} from '@fernlark/contract';
import { callFunction } from '@fernlark/dev/server/testing/callFunction';
import { createSubscriberIdToken } from '@fernlark/dev/server/testing/emulatorUser';
import { createChatRequest, readSample } from '@fernlark/dev/server/testing/requestBodies';
import type { FunctionName } from '@fernlark/functions/src/http/endpoints';
import { loadOnce } from '@fernlark/functions/src/loadOnce';

const getIdToken = loadOnce(createSubscriberIdToken);

async function postToFunction(functionName: FunctionName, body: object): Promise<unknown> {
  const response = await callFunction(functionName, { idToken: await getIdToken(), body });
  if (!response.ok) throw new Error(`${functionName} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

export async function identifySound(audio: Buffer) {
  return identifySoundResponseSchema.parse(await postToFunction('identifySound', audio));
}

export async function identifyPhoto(image: Buffer) {
  return identifyPhotoResponseSchema.parse(await postToFunction('identifyPhoto', image));
}

export async function getSpecies(name: string): Promise<Species> {
  const [species] = searchSpeciesResponseSchema.parse(
    await postToFunction('searchSpecies', { query: name }),
  ).species;
  if (!species) throw new Error(`searchSpecies has no match for "${name}".`);
  return species;
}

/** Starts the process of each function that the app calls, so that no cold start counts towards its timeout. */
export async function warmFunctions(): Promise<void> {
  await identifySound(await readSample('robin'));
  await identifyPhoto(await readSample('dog'));
  await getSpecies('Strix aluco');
  await postToFunction('chat', createChatRequest());
  // A check without proofs withdraws the claim, so it uses another user.
  await callFunction('checkEntitlement', { idToken: await createSubscriberIdToken(), body: { proofs: [] } });
}
