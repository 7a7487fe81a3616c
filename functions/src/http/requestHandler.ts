import { ApiError } from '@fernlark/functions/src/apiError';
import { readEntitlementClaims } from '@fernlark/functions/src/entitlement/entitlementClaims';
import type { Response } from 'express';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { sendErrorResponse } from './errorResponse';
import { assertSizeLimit } from './requestParsing';

export interface AuthorizedRequest {
  uid: string;
  body: Buffer;
  getHeader: (name: string) => string | undefined;
}

export interface Endpoint {
  requiresEntitlement: boolean;
  maxBodyBytes: number;
  /** Counted per purchase, in the memory of each instance. */
  maxRequestsPerHour: number;
  /** Loads the endpoint's models. When it is set, GET calls it and answers 204. */
  warmUp?: () => Promise<unknown>;
  /** Returns the JSON body of the 200 response. */
  handlePost: (request: AuthorizedRequest) => Promise<object>;
}

export type IdTokenVerifier = (idToken: string) => Promise<DecodedIdToken>;

const SECONDS_PER_HOUR = 3600;

async function authenticateRequest(
  request: Request,
  verifyIdToken: IdTokenVerifier,
): Promise<DecodedIdToken> {
  const idToken = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
  if (!idToken) throw new ApiError('unauthorized', 'The Authorization header must be "Bearer <ID token>".');
  try {
    return await verifyIdToken(idToken);
  } catch {
    throw new ApiError('unauthorized', 'The ID token is invalid or expired.');
  }
}

async function enforceRateLimit(rateLimiter: RateLimiterMemory, key: string, response: Response) {
  try {
    await rateLimiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    response.set('Retry-After', String(retryAfterSeconds));
    throw new ApiError('rate_limited', `The rate limit is reached. Retry in ${retryAfterSeconds} s.`);
  }
}

/** Wraps `endpoint` in the checks and the error mapping that every function shares. */
export function createRequestHandler(endpoint: Endpoint, verifyIdToken: IdTokenVerifier) {
  const allowedMethods = endpoint.warmUp ? ['GET', 'POST'] : ['POST'];
  const rateLimiter = new RateLimiterMemory({
    points: endpoint.maxRequestsPerHour,
    duration: SECONDS_PER_HOUR,
  });

  async function handleRequest(request: Request, response: Response): Promise<void> {
    // A cached 204 would skip the warm-up.
    response.set('Cache-Control', 'no-store');
    if (!allowedMethods.includes(request.method)) {
      response.set('Allow', allowedMethods.join(', '));
      throw new ApiError('method_not_allowed', `The method must be ${allowedMethods.join(' or ')}.`);
    }

    const idToken = await authenticateRequest(request, verifyIdToken);
    const claims = readEntitlementClaims(idToken);
    if (endpoint.requiresEntitlement && !claims) {
      throw new ApiError('not_entitled', 'The ID token has no unexpired entitlementExpiresAt claim.');
    }
    if (request.method === 'GET') {
      await endpoint.warmUp?.();
      response.status(204).end();
      return;
    }

    // Anyone can create anonymous users, so the uid is the key only until there is a purchase.
    await enforceRateLimit(rateLimiter, claims?.purchaseHash ?? idToken.uid, response);
    // Despite its type, rawBody is undefined for a request without a body or without a Content-Type.
    const body = request.rawBody ?? Buffer.alloc(0);
    assertSizeLimit(body.length, endpoint.maxBodyBytes);
    response.json(
      await endpoint.handlePost({ uid: idToken.uid, body, getHeader: (name) => request.get(name) }),
    );
  }

  return (request: Request, response: Response): Promise<void> =>
    handleRequest(request, response).catch((error: unknown) => sendErrorResponse(response, error));
}
