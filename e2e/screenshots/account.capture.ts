import { pressButton } from '../support/actions';
import { getButton, getHeading } from '../support/locators';
import { openHome, openPaywall, setStoreState } from '../support/previewState';
import { holdRequests } from '../support/routes';
import { test } from './captureFixture';

const CENTRED = { scroll: 'center' } as const;

test('paywall', async ({ page, context, capture }) => {
  await openPaywall(page);
  await capture('paywall', '$29.99');
  await capture('paywall-bottom', 'Terms of Use', { scroll: 'end' });
  await pressButton(page, 'Restore');
  await capture('paywall-nothing-to-restore', 'no active subscription', CENTRED);
  for (const [purchase, stateName, landmark] of [
    ['cancelled', 'cancelled', 'Cancelled.'],
    ['fails', 'failed', 'didn’t go through'],
    ['awaitingApproval', 'awaiting-approval', 'waiting for approval'],
    ['hangs', 'purchasing', page.getByRole('progressbar')],
  ] as const) {
    await setStoreState(page, { purchase });
    await pressButton(page, 'Subscribe');
    await capture(`paywall-${stateName}`, landmark, CENTRED);
  }

  await setStoreState(page, { subscription: 'none', plan: 'loading' });
  await page.reload();
  await capture('paywall-loading', 'Getting the price', CENTRED);
  await setStoreState(page, { plan: 'unavailable' });
  await page.reload();
  await capture('paywall-unavailable', 'isn’t showing', CENTRED);
  await setStoreState(page, { plan: 'available' });
  await openPaywall(page);
  await context.setOffline(true);
  await capture('paywall-offline', 'You’re offline', CENTRED);
});

test('paywall with an unconfirmed subscription', async ({ page, capture }) => {
  await openHome(page);
  await setStoreState(page, { subscription: 'unreachable' });
  await page.clock.setFixedTime(Date.now() + 4 * 24 * 3_600_000);
  await page.reload();
  await capture('paywall-unconfirmed', 'We need to check');
});

test('paywall after a lapse', async ({ page, capture }) => {
  await openHome(page);
  await setStoreState(page, { subscription: 'expired' });
  await page.reload();
  await capture('paywall-lapsed', 'has ended');
  await page.getByRole('link', { name: 'Settings' }).click();
  await capture('settings-not-subscribed', 'Not subscribed');
});

test('settings and info', async ({ page, capture }) => {
  await openHome(page);
  await pressButton(page, 'Settings');
  await capture('settings', 'Manage subscription');
  await capture('settings-bottom', 'Delete all data', { scroll: 'end' });
  for (const title of ['About the AI', 'Privacy Policy', 'Terms of Use', 'Credits']) {
    await pressButton(page, title);
    await capture(`info-${title.toLowerCase().replaceAll(' ', '-')}`, getHeading(page, title));
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Delete all data');
  await capture('settings-delete-sheet', getButton(page, 'Delete everything'));
});

test('launch', async ({ page, capture }) => {
  await openPaywall(page);
  await holdRequests(page, 'checkEntitlement');
  await setStoreState(page, { subscription: 'active' });
  await page.reload();
  await capture('launch-loading', 'Opening Fernlark');

  await page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = function () {
      if (this.transaction.db.name === 'fernlark-records') throw new Error('The records are unreadable.');
      return getAllKeys.call(this);
    };
  });
  await page.reload();
  await capture('launch-failed', 'couldn’t be opened');
});
