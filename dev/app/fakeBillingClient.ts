import { FAKE_PURCHASE_TOKENS } from '@fernlark/dev/fakePurchaseTokens';
import type { BillingClient, KeyValueStore } from '@fernlark/mobile/app/dependencies';
import { z } from 'zod';

/** The fake store account lives beside the app's records, so that it survives a restart. */
export const FAKE_STORE_KEY = 'fakeStore';

const fakeStoreSchema = z.object({
  /** `storeOutage` is a purchase that the server cannot verify; `unreachable` fails on the phone. */
  subscription: z
    .enum(['none', 'active', 'expired', 'pending', 'storeOutage', 'unreachable'])
    .default('none'),
  plan: z.enum(['available', 'unavailable', 'loading']).default('available'),
  purchase: z.enum(['succeeds', 'cancelled', 'awaitingApproval', 'fails', 'hangs']).default('succeeds'),
});
export type FakeStoreState = z.infer<typeof fakeStoreSchema>;

const NEVER = new Promise<never>(() => undefined);

export function createFakeBillingClient(keyValueStore: KeyValueStore) {
  const listeners = new Set<() => void>();

  async function readState(): Promise<FakeStoreState> {
    const [entry] = await keyValueStore.multiGet([FAKE_STORE_KEY]);
    return fakeStoreSchema.parse(JSON.parse(entry?.[1] ?? '{}'));
  }

  /** Like the real stores, it also reports a new purchase through the listener. */
  async function setState(changes: Partial<FakeStoreState>): Promise<void> {
    await keyValueStore.setItem(FAKE_STORE_KEY, JSON.stringify({ ...(await readState()), ...changes }));
    if (changes.subscription === 'active') listeners.forEach((listener) => listener());
  }

  const client: BillingClient = {
    async getPlan() {
      const { plan } = await readState();
      if (plan === 'loading') return NEVER;
      if (plan === 'unavailable') return null;
      return { title: 'Fernlark yearly', displayPrice: '$29.99', period: { unit: 'year', count: 1 } };
    },

    async getPurchases() {
      const { subscription } = await readState();
      if (subscription === 'unreachable') throw new Error('The fake store is unreachable.');
      if (subscription === 'none' || subscription === 'pending') {
        return { proofs: [], isAwaitingApproval: subscription === 'pending' };
      }
      return {
        proofs: [{ store: 'google', token: FAKE_PURCHASE_TOKENS[subscription] }],
        isAwaitingApproval: false,
      };
    },

    async purchase() {
      const { purchase } = await readState();
      if (purchase === 'hangs') return NEVER;
      if (purchase === 'fails') throw new Error('The fake store declined the payment.');
      if (purchase === 'cancelled') return 'cancelled';
      await setState({ subscription: purchase === 'succeeds' ? 'active' : 'pending' });
      return purchase === 'succeeds' ? 'purchased' : 'awaitingApproval';
    },

    restore: () => Promise.resolve('completed'),
    finishPurchases: () => Promise.resolve(),
    /** Stands for cancelling in the store: the next launch or resume finds the subscription expired. */
    openSubscriptionManagement: () => setState({ subscription: 'expired' }),

    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { ...client, setState };
}
