import { SUBSCRIPTION_PRODUCT_ID } from '@fernlark/contract';
import { FAKE_PURCHASE_TOKENS } from '@fernlark/dev/fakePurchaseTokens';
import { buildPhotoResponse, buildSoundResponse } from './factories';

export function createReply(body: unknown, status = 200) {
  return { ok: status < 400, status, json: async () => body };
}

export function createErrorReply(status: number, code: string) {
  return createReply({ error: { code, message: code } }, status);
}

/** A reply that never arrives. The request ends only when the app aborts it. */
export const HANGING_REPLY = new Promise<never>(() => undefined);

function checkEntitlement({ body }: { body: string }) {
  const tokens = JSON.parse(body).proofs.map((proof: { token: string }) => proof.token);
  if (tokens.includes(FAKE_PURCHASE_TOKENS.storeOutage)) return createErrorReply(503, 'store_unavailable');
  const active = tokens.includes(FAKE_PURCHASE_TOKENS.active);
  const expiresAt = active ? '2099-01-01T12:00:00.000Z' : null;
  return createReply({
    active,
    productId: SUBSCRIPTION_PRODUCT_ID,
    expiresAt,
    lastCheckedAt: new Date().toISOString(),
  });
}

/**
 * Replaces the global `fetch` with one Jest mock per function. Each mock receives a POST's `RequestInit`;
 * warm-up calls are only listed.
 */
export function installFakeFunctions(isOnline: () => boolean) {
  const handlers = {
    checkEntitlement: jest.fn(checkEntitlement),
    identifySound: jest.fn(() => createReply(buildSoundResponse())),
    identifyPhoto: jest.fn(() => createReply(buildPhotoResponse())),
    chat: jest.fn(() => createReply({ text: 'It eats worms and berries.', topic: 'diet' })),
    searchSpecies: jest.fn(() => createReply({ species: [] })),
  };
  const warmedUpFunctions: string[] = [];

  globalThis.fetch = async (url, request) => {
    if (!isOnline()) throw new TypeError('Network request failed');
    const functionName = String(url).split('/').at(-1);
    if (request.method === 'POST') return handlers[functionName](request);
    warmedUpFunctions.push(functionName);
    return createReply(null, 204);
  };
  return { ...handlers, warmedUpFunctions };
}
