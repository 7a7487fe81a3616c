/// <reference lib="dom" />
import type { FakeStoreState } from '@fernlark/dev/app/fakeBillingClient';
import type { FindSeed } from '@fernlark/dev/preview/findSeeds';
import type { KeyValueStore, MediaStore } from '@fernlark/mobile/app/dependencies';
import type { Page } from '@playwright/test';
import { getButton } from './locators';

declare global {
  interface Window {
    /** Set by dev/preview/index.ts. */
    fernlark: {
      setStoreState: (changes: Partial<FakeStoreState>) => Promise<void>;
      storeFinds: (seeds: FindSeed[]) => Promise<void>;
      keyValueStore: KeyValueStore;
      mediaStore: MediaStore;
    };
  }
}

export function setStoreState(page: Page, changes: Partial<FakeStoreState>): Promise<void> {
  return page.evaluate((state) => window.fernlark.setStoreState(state), changes);
}

/** Lists the keys of the records that belong to finds. */
export async function listFindRecordKeys(page: Page): Promise<string[]> {
  const keys = await page.evaluate(() => window.fernlark.keyValueStore.getAllKeys());
  return keys.filter((key) => /^(find|identification|chat):/.test(key));
}

export function listMediaPaths(page: Page): Promise<string[]> {
  return page.evaluate(() => window.fernlark.mediaStore.list());
}

/** Opens a fresh installation. */
export async function openPaywall(page: Page): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Subscribe').waitFor();
}

export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await getButton(page, 'Record sound').waitFor();
}

/** Opens Home for a subscriber who has the finds of `seeds`, newest first. */
export async function openHome(page: Page, seeds: FindSeed[] = []): Promise<void> {
  await openPaywall(page);
  await setStoreState(page, { subscription: 'active' });
  await getButton(page, 'Record sound').waitFor();
  if (seeds.length === 0) return;

  await page.evaluate((pageSeeds) => window.fernlark.storeFinds(pageSeeds), seeds);
  await restartApp(page);
}
