import {
  chatRequestSchema,
  checkBirdNameRequestSchema,
  type CheckBirdNameResponse,
  checkEntitlementRequestSchema,
  MAX_AUDIO_BYTES,
  MAX_IMAGE_BYTES,
  MAX_JSON_BYTES,
  RANGE_HINT_HEADER,
  rangeHintSchema,
  searchSpeciesRequestSchema,
  type SearchSpeciesResponse,
} from '@fernlark/contract';
import {
  checkEntitlement,
  type EntitlementDependencies,
} from '@fernlark/functions/src/entitlement/checkEntitlement';
import type { MediaIdentifier, Pipelines } from '@fernlark/functions/src/pipelines';
import type { ZodType } from 'zod';
import type { Endpoint } from './requestHandler';
import { parseJsonInput } from './requestParsing';

/** Twice a backlog of 200 offline finds, which leaves room for retries. */
const MAX_INFERENCES_PER_HOUR = 400;
/** A find has up to five bird names, and the search runs while the user types. */
const MAX_LOOKUPS_PER_HOUR = 2000;
/** The app checks on every launch and resume. */
const MAX_ENTITLEMENT_CHECKS_PER_HOUR = 300;

function createMediaEndpoint(loadIdentifier: () => Promise<MediaIdentifier<object>>, maxBodyBytes: number) {
  return {
    requiresEntitlement: true,
    maxBodyBytes,
    maxRequestsPerHour: MAX_INFERENCES_PER_HOUR,
    warmUp: loadIdentifier,
    handlePost: async ({ body, getHeader }) => {
      const header = getHeader(RANGE_HINT_HEADER);
      const rangeHint = header ? parseJsonInput(rangeHintSchema, header, RANGE_HINT_HEADER) : null;
      const identifyMedia = await loadIdentifier();
      return identifyMedia(body, rangeHint);
    },
  } satisfies Endpoint;
}

function createJsonEndpoint<Body>(
  schema: ZodType<Body>,
  maxRequestsPerHour: number,
  handleBody: (body: Body, uid: string) => Promise<object>,
): Endpoint {
  return {
    requiresEntitlement: true,
    maxBodyBytes: MAX_JSON_BYTES,
    maxRequestsPerHour,
    handlePost: ({ body, uid }) => handleBody(parseJsonInput(schema, body.toString(), 'body'), uid),
  };
}

export function createEndpoints(pipelines: Pipelines, entitlementDependencies: EntitlementDependencies) {
  return {
    identifySound: createMediaEndpoint(pipelines.loadSoundIdentifier, MAX_AUDIO_BYTES),
    identifyPhoto: createMediaEndpoint(pipelines.loadPhotoIdentifier, MAX_IMAGE_BYTES),
    chat: {
      ...createJsonEndpoint(chatRequestSchema, MAX_INFERENCES_PER_HOUR, async (request) => {
        const answerQuestion = await pipelines.loadChatResponder();
        return answerQuestion(request);
      }),
      warmUp: pipelines.loadChatResponder,
    },
    checkBirdName: createJsonEndpoint(checkBirdNameRequestSchema, MAX_LOOKUPS_PER_HOUR, async ({ name }) => {
      const catalog = await pipelines.loadCatalog();
      return { speciesCode: catalog.findBirdCode(name) } satisfies CheckBirdNameResponse;
    }),
    searchSpecies: createJsonEndpoint(searchSpeciesRequestSchema, MAX_LOOKUPS_PER_HOUR, async ({ query }) => {
      const catalog = await pipelines.loadCatalog();
      return { species: await catalog.searchSpecies(query) } satisfies SearchSpeciesResponse;
    }),
    checkEntitlement: {
      ...createJsonEndpoint(
        checkEntitlementRequestSchema,
        MAX_ENTITLEMENT_CHECKS_PER_HOUR,
        ({ proofs }, uid) => checkEntitlement(uid, proofs, entitlementDependencies),
      ),
      requiresEntitlement: false,
    },
  } satisfies Record<string, Endpoint>;
}

export type FunctionName = keyof ReturnType<typeof createEndpoints>;
