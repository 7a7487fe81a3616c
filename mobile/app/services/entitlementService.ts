import { entitlementSchema, MAX_PROOF_COUNT } from '@fernlark/contract';
import {
  cachedEntitlementSchema,
  isEntitlementTrusted,
  recordObservedTime,
  type CachedEntitlement,
} from '@fernlark/mobile/app/datatypes/entitlement';
import type { AppDependencies } from '@fernlark/mobile/app/dependencies';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import { createJsonBody, type HttpClient } from './httpClient';
import { createRecordStore } from './recordStore';
import { withTimeout } from './withTimeout';

const STORE_TIMEOUT_MS = 10_000;
const RECORD_ID = 'current';

interface EntitlementState {
  /** `checking` lasts until a trusted cache or the first check decides, so the paywall never flashes. */
  access: 'checking' | 'granted' | 'denied';
  cached: CachedEntitlement | null;
  isAwaitingApproval: boolean;
}

/** `unknown` means that the store or the server could not be asked. */
type CheckOutcome = 'active' | 'inactive' | 'unknown';
type PurchaseOutcome = 'active' | 'cancelled' | 'awaitingApproval' | 'failed' | 'unverified';
type RestoreOutcome = 'active' | 'cancelled' | 'nothingToRestore' | 'restoreFailed';
export type EntitlementService = ReturnType<typeof createEntitlementService>;

const RESTORE_OUTCOMES: Record<CheckOutcome, RestoreOutcome> = {
  active: 'active',
  inactive: 'nothingToRestore',
  unknown: 'restoreFailed',
};

export function createEntitlementService(
  httpClient: HttpClient,
  dependencies: Pick<AppDependencies, 'keyValueStore' | 'billingClient' | 'authSession' | 'crashReporter'>,
) {
  const { billingClient, authSession, crashReporter } = dependencies;
  const records = createRecordStore(dependencies.keyValueStore, 'entitlement', cachedEntitlementSchema);
  const store = createStore<EntitlementState>(() => ({
    access: 'checking',
    cached: null,
    isAwaitingApproval: false,
  }));
  // Checks run in order, so that a slow check from before a purchase cannot overwrite a later one.
  const checkQueue = new PQueue({ concurrency: 1 });

  function reportError(error: unknown): void {
    crashReporter.reportError(error, 'entitlement');
  }

  function isCacheTrusted(): boolean {
    const { cached } = store.getState();
    return cached !== null && isEntitlementTrusted(cached, Date.now());
  }

  async function writeCache(cached: CachedEntitlement): Promise<void> {
    store.setState({ cached });
    await records.write(RECORD_ID, cached).catch(reportError);
  }

  async function checkWithServer(): Promise<CheckOutcome> {
    const { proofs, isAwaitingApproval } = await withTimeout(billingClient.getPurchases(), STORE_TIMEOUT_MS);
    store.setState({ isAwaitingApproval });
    const { cached } = store.getState();
    if (proofs.length === 0 && !cached?.active) return 'inactive';
    const result = await httpClient.sendRequest({
      functionName: 'checkEntitlement',
      ...createJsonBody({ proofs: proofs.slice(0, MAX_PROOF_COUNT) }),
      responseSchema: entitlementSchema,
    });
    if (!result.ok) return 'unknown';
    const { active } = result.value;
    const now = new Date().toISOString();
    const wasEverActive = active || (cached?.wasEverActive ?? false);
    await writeCache({ ...result.value, lastCheckedAt: now, latestSeenAt: now, wasEverActive });
    if (!active) return 'inactive';
    billingClient.finishPurchases().catch(reportError);
    // The cached ID token lacks the claim that the server has just written.
    await withTimeout(authSession.getIdToken(true), STORE_TIMEOUT_MS).catch(reportError);
    return 'active';
  }

  function refresh(): Promise<CheckOutcome> {
    return checkQueue.add(async () => {
      const { cached } = store.getState();
      if (cached) await writeCache(recordObservedTime(cached, Date.now()));
      const outcome = await checkWithServer().catch((error: unknown) => {
        reportError(error);
        return 'unknown' as const;
      });
      store.setState({ access: isCacheTrusted() ? 'granted' : 'denied' });
      return outcome;
    });
  }

  return {
    store,
    refresh,

    async load(): Promise<void> {
      const cached = await records.read(RECORD_ID).catch((error: unknown) => {
        reportError(error);
        return null;
      });
      store.setState({ cached });
      if (isCacheTrusted()) store.setState({ access: 'granted' });
    },

    async purchase(): Promise<PurchaseOutcome> {
      try {
        const outcome = await billingClient.purchase();
        if (outcome !== 'purchased') return outcome;
        return (await refresh()) === 'active' ? 'active' : 'unverified';
      } catch (error) {
        reportError(error);
        return 'failed';
      }
    },

    async restore(): Promise<RestoreOutcome> {
      try {
        if ((await billingClient.restore()) === 'cancelled') return 'cancelled';
        return RESTORE_OUTCOMES[await refresh()];
      } catch (error) {
        reportError(error);
        return 'restoreFailed';
      }
    },
  };
}
