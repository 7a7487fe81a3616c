import {
  chatResponseSchema,
  identifyPhotoResponseSchema,
  identifySoundResponseSchema,
  RANGE_HINT_HEADER,
  searchSpeciesResponseSchema,
  type ChatRequest,
  type RangeHint,
} from '@fernlark/contract';
import { MEDIA_TYPES, type FindMethod } from '@fernlark/mobile/app/datatypes/find';
import { z } from 'zod';
import type { EntitlementService } from './entitlementService';
import type { IdentificationResult } from './findRepository';
import { createJsonBody, type ApiRequest, type ApiResult, type HttpClient } from './httpClient';

export type ApiClient = ReturnType<typeof createApiClient>;

const IDENTIFY_ENDPOINTS = {
  sound: { functionName: 'identifySound', responseSchema: identifySoundResponseSchema },
  photo: { functionName: 'identifyPhoto', responseSchema: identifyPhotoResponseSchema },
};

/** The functions that need a subscription. */
export function createApiClient(httpClient: HttpClient, entitlement: Pick<EntitlementService, 'refresh'>) {
  /** The server's claim expires, so a refusal is followed by one recheck and one more attempt. */
  async function sendPaidRequest<Value>(request: ApiRequest<Value>): Promise<ApiResult<Value>> {
    const result = await httpClient.sendRequest(request);
    if (result.ok || result.reason !== 'notEntitled') return result;
    const outcome = await entitlement.refresh();
    if (outcome === 'unknown') return { ok: false, reason: 'unauthorized' };
    return outcome === 'active' ? httpClient.sendRequest(request) : result;
  }

  return {
    /** Makes the function load its models while the user is still recording, framing or typing. */
    warmUp(functionName: 'identifySound' | 'identifyPhoto' | 'chat'): void {
      void sendPaidRequest({ functionName, responseSchema: z.unknown() });
    },

    identifyMedia: (
      method: FindMethod,
      media: Uint8Array<ArrayBuffer>,
      rangeHint: RangeHint | null,
      signal: AbortSignal,
    ) =>
      sendPaidRequest<IdentificationResult>({
        ...IDENTIFY_ENDPOINTS[method],
        body: media,
        headers: {
          'content-type': MEDIA_TYPES[method],
          ...(rangeHint && { [RANGE_HINT_HEADER]: JSON.stringify(rangeHint) }),
        },
        signal,
      }),

    askQuestion: (request: ChatRequest) =>
      sendPaidRequest({
        functionName: 'chat',
        ...createJsonBody(request),
        responseSchema: chatResponseSchema,
      }),

    searchSpecies: (query: string, signal: AbortSignal) =>
      sendPaidRequest({
        functionName: 'searchSpecies',
        ...createJsonBody({ query }),
        responseSchema: searchSpeciesResponseSchema,
        signal,
      }),
  };
}
