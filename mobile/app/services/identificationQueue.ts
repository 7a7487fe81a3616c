import type { FailureReason, Find } from '@fernlark/mobile/app/datatypes/find';
import { createStore } from 'zustand/vanilla';
import type { FindStorage } from './findStorage';

const FIRST_BACKOFF_MS = 15_000;
const MAX_BACKOFF_MS = 15 * 60_000;
/** These failures would hit every find alike, so they pause the whole queue. */
const QUEUE_WIDE_REASONS: QueueFailure['reason'][] = [
  'offline',
  'unauthorized',
  'notEntitled',
  'rateLimited',
];

interface QueueFailure {
  reason: FailureReason | 'cancelled';
  attemptCount: number;
  retryAtMs: number;
}

interface QueueState {
  activeFindId: string | null;
  /** The last failure of each find that is still pending. */
  failures: Record<string, QueueFailure | undefined>;
}

interface QueueOptions {
  storage: Pick<FindStorage, 'getFind' | 'getFinds'>;
  /** Resolves to null once the find has a final status, and otherwise to the reason why it has none. */
  identifyFind: (
    find: Find,
    attemptCount: number,
    signal: AbortSignal,
  ) => Promise<QueueFailure['reason'] | null>;
  canSendAutomatically: () => boolean;
}

/** Identifies pending finds one at a time: first the one that the user waits for, then the oldest. */
export function createIdentificationQueue({ storage, identifyFind, canSendAutomatically }: QueueOptions) {
  const store = createStore<QueueState>(() => ({ activeFindId: null, failures: {} }));
  let requestedFindIds: string[] = [];
  let activeRequest: { controller: AbortController; isAutomatic: boolean } | null = null;
  const suspendedFindIds = new Set<string>();
  let pausedUntilMs = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function setFailure(findId: string, failure: QueueFailure | undefined): void {
    store.setState(({ failures }) => ({ failures: { ...failures, [findId]: failure } }));
  }

  function recordFailure(findId: string, reason: QueueFailure['reason'], attemptCount: number): void {
    const retryAtMs = Date.now() + Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (attemptCount - 1));
    if (QUEUE_WIDE_REASONS.includes(reason)) pausedUntilMs = retryAtMs;
    setFailure(findId, { reason, attemptCount, retryAtMs });
  }

  function getDueTime(find: Find): number {
    return Math.max(pausedUntilMs, store.getState().failures[find.id]?.retryAtMs ?? 0);
  }

  async function sendFind(find: Find, isAutomatic: boolean): Promise<void> {
    const attemptCount = (store.getState().failures[find.id]?.attemptCount ?? 0) + 1;
    activeRequest = { controller: new AbortController(), isAutomatic };
    store.setState({ activeFindId: find.id });
    const reason = await identifyFind(find, attemptCount, activeRequest.controller.signal);
    if (reason === null) setFailure(find.id, undefined);
    else recordFailure(find.id, reason, attemptCount);
    activeRequest = null;
    store.setState({ activeFindId: null });
    sendNextFind();
  }

  function sendNextFind(): void {
    clearTimeout(retryTimer);
    if (activeRequest) return;
    requestedFindIds = requestedFindIds.filter((findId) => storage.getFind(findId)?.status === 'pending');
    const requestedFind = storage.getFind(requestedFindIds.pop() ?? '');
    if (requestedFind) return void sendFind(requestedFind, false);
    if (!canSendAutomatically()) return;

    const pendingFinds = storage
      .getFinds()
      .filter(({ id, status }) => status === 'pending' && !suspendedFindIds.has(id));
    const dueFind = pendingFinds.findLast((find) => getDueTime(find) <= Date.now());
    if (dueFind) return void sendFind(dueFind, true);
    if (pendingFinds.length > 0) {
      retryTimer = setTimeout(sendNextFind, Math.min(...pendingFinds.map(getDueTime)) - Date.now());
    }
  }

  return {
    store,

    /** Sends the find next, even while the phone reports no connection, since that report can be wrong. */
    sendNow(findId: string): void {
      if (store.getState().activeFindId === findId && !activeRequest?.controller.signal.aborted) return;
      setFailure(findId, undefined);
      suspendedFindIds.delete(findId);
      requestedFindIds.push(findId);
      if (activeRequest?.isAutomatic) activeRequest.controller.abort();
      sendNextFind();
    },

    /** Stops the find's request. The find stays pending, and is not sent until `sendNow` or `resumeFind`. */
    suspendFind(findId: string): void {
      suspendedFindIds.add(findId);
      requestedFindIds = requestedFindIds.filter((requestedId) => requestedId !== findId);
      if (store.getState().activeFindId === findId) activeRequest?.controller.abort();
    },

    resumeFind(findId: string): void {
      suspendedFindIds.delete(findId);
      sendNextFind();
    },

    /** Ends every back-off and sends the next find. Call on launch, resume, reconnection and a new entitlement. */
    resetBackoff(): void {
      pausedUntilMs = 0;
      const failures = Object.entries(store.getState().failures).map(
        ([findId, failure]) => [findId, failure && { ...failure, retryAtMs: 0 }] as const,
      );
      store.setState({ failures: Object.fromEntries(failures) });
      sendNextFind();
    },

    clearRetryTimer: () => clearTimeout(retryTimer),
  };
}
