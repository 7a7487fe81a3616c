import type { ErrorCode, IdentifiedCandidate, IdentifySoundResponse } from '@fernlark/contract';
import type { FunctionName } from '@fernlark/functions/src/http/endpoints';
import type { Page, Response, Route } from '@playwright/test';

/** Handles the POST requests of one function, in place of any earlier handler. A warm-up passes through. */
export async function routeFunction(
  page: Page,
  functionName: FunctionName,
  handle: (route: Route) => unknown,
) {
  await unrouteFunction(page, functionName);
  await page.route(`**/${functionName}`, (route) =>
    route.request().method() === 'POST' ? handle(route) : route.continue(),
  );
}

export function unrouteFunction(page: Page, functionName: FunctionName): Promise<void> {
  return page.unroute(`**/${functionName}`);
}

export function holdRequests(page: Page, functionName: FunctionName): Promise<void> {
  return routeFunction(page, functionName, () => undefined);
}

export function rejectRequests(page: Page, functionName: FunctionName, status: number, code: ErrorCode) {
  return routeFunction(page, functionName, (route) =>
    route.fulfill({ status, json: { error: { code, message: code } } }),
  );
}

/** Keeps the real response's spectrogram and duration. */
export function replaceSoundCandidates(page: Page, candidates: IdentifiedCandidate[]): Promise<void> {
  return routeFunction(page, 'identifySound', async (route) => {
    const response = await route.fetch();
    const json = (await response.json()) as IdentifySoundResponse;
    await route.fulfill({ response, json: { ...json, candidates } });
  });
}

/** Resolves to the response to the next POST request of `functionName`. A warm-up is ignored. */
export function waitForFunctionResponse(page: Page, functionName: FunctionName): Promise<Response> {
  return page.waitForResponse(
    (response) => response.url().endsWith(`/${functionName}`) && response.request().method() === 'POST',
  );
}
