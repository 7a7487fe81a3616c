import { REQUEST_TIMEOUT_MS } from '@fernlark/contract';
import { createErrorReply, HANGING_REPLY } from '@fernlark/dev/testing/fakeFunctions';
import {
  advanceTime,
  getHeading,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  setAppState,
  triggerEvent,
} from '@fernlark/dev/testing/launchApp';
import { expireSubscription, recordSound, seedRecording, setOnline } from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { FIX_TIMEOUT_MS } from '@fernlark/mobile/app/services/locationService';
import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

const PAYWALL_TITLE = 'Name any animal you hear or see';

describe('without a subscription', () => {
  beforeEach(() => phone.billingClient.setState({ subscription: 'none' }));

  test('a fresh install shows the price and the renewal note, and no tabs', async () => {
    await launchApp(phone);

    expect(getHeading(PAYWALL_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('$29.99 / year')).toBeOnTheScreen();
    expect(screen.getByText(/Renews at this price unless you cancel/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Finds', { includeHiddenElements: true })).toBeNull();
  });

  test.each([
    ['Terms of Use', 'No guarantee'],
    ['Privacy Policy', 'What the server receives'],
    ['Settings', 'Units'],
  ])('the link %s opens its page', async (link, heading) => {
    await launchApp(phone);
    await pressControl('link', link);

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test('Subscribe leads to Home', async () => {
    await launchApp(phone);
    await pressButton('Subscribe');

    expect(getHeading('Fernlark')).toBeOnTheScreen();
  });

  test('Subscribe is disabled while the price loads', async () => {
    await phone.billingClient.setState({ plan: 'loading' });
    await launchApp(phone);

    expect(screen.getByLabelText('Getting the price…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('a price request that times out offers Retry', async () => {
    await phone.billingClient.setState({ plan: 'loading' });
    await launchApp(phone);
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('Retry loads a product that was unavailable', async () => {
    await phone.billingClient.setState({ plan: 'unavailable' });
    await launchApp(phone);
    expect(screen.getByText(/store isn’t showing the subscription/)).toBeOnTheScreen();

    await phone.billingClient.setState({ plan: 'available' });
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  test('a running purchase disables both buttons', async () => {
    await phone.billingClient.setState({ purchase: 'hangs' });
    await launchApp(phone);
    await pressButton('Subscribe');

    expect(screen.getByRole('button', { name: 'Subscribe', busy: true })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test.each([
    ['cancelled', /You haven’t been charged/],
    ['fails', /purchase didn’t go through/],
    ['awaitingApproval', /waiting for approval/],
  ] as const)('the purchase outcome "%s" has its own notice', async (purchase, notice) => {
    await phone.billingClient.setState({ purchase });
    await launchApp(phone);
    await pressButton('Subscribe');

    expect(screen.getByText(notice)).toBeOnTheScreen();
  });

  test('a purchase that the server cannot verify points to Restore', async () => {
    phone.functions.checkEntitlement.mockReturnValue(createErrorReply(503, 'store_unavailable'));
    await launchApp(phone);
    await pressButton('Subscribe');

    expect(screen.getByText(/couldn’t confirm your purchase yet/)).toBeOnTheScreen();
  });

  test('an approval opens Home without input', async () => {
    await phone.billingClient.setState({ subscription: 'pending' });
    await launchApp(phone);
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

    await triggerEvent(() => phone.billingClient.setState({ subscription: 'active' }));

    expect(getHeading('Fernlark')).toBeOnTheScreen();
  });

  test('Restore says when there is nothing to restore', async () => {
    await launchApp(phone);
    await pressButton('Restore');

    expect(screen.getByText(/no active subscription to restore/)).toBeOnTheScreen();
  });

  test('Subscribe waits for a connection', async () => {
    phone.connectivityMonitor.setOnline(false);
    await launchApp(phone);
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();

    await setOnline(phone, true);

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });
});

describe('with a subscription', () => {
  test('the paywall does not show while the first check runs', async () => {
    phone.functions.checkEntitlement.mockReturnValue(HANGING_REPLY);
    await launchApp(phone);
    await advanceTime(5000);

    expect(screen.getByLabelText('Opening Fernlark…')).toBeOnTheScreen();
    expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
  });

  test('a later launch opens Home before the check answers', async () => {
    await launchApp(phone);
    phone.functions.checkEntitlement.mockReturnValue(HANGING_REPLY);
    await restartApp(phone);

    expect(getHeading('Fernlark')).toBeOnTheScreen();
  });

  test.each([
    [71, 'Fernlark'],
    [73, 'We need to check your subscription'],
  ])('a resume after %i hours offline shows "%s"', async (hourCount, heading) => {
    await launchApp(phone);
    await setOnline(phone, false);
    jest.setSystemTime(addHours(Date.now(), hourCount));
    await setAppState('active');

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test('a lapse closes the paid screens and says that the finds are kept', async () => {
    await seedRecording(phone);
    await launchApp(phone);
    await pressButton(/European Robin/);
    await expireSubscription(phone);

    expect(getHeading('Your subscription has ended')).toBeOnTheScreen();
    expect(screen.getByText(/Your finds are kept/)).toBeOnTheScreen();
    expect(screen.queryByText('European Robin', { includeHiddenElements: true })).toBeNull();
  });

  test('a lapse on an unsaved Result keeps the find for the next subscription', async () => {
    await launchApp(phone);
    await recordSound();
    await expireSubscription(phone);
    await pressButton('Subscribe');

    expect(screen.getByRole('button', { name: /European Robin/ })).toBeOnTheScreen();
  });

  test('a lapse closes an open question', async () => {
    await seedRecording(phone);
    await launchApp(phone);
    await pressButton(/European Robin/);
    await pressButton('Delete');
    await expireSubscription(phone);

    expect(screen.queryByText('Delete this find?')).toBeNull();
  });

  test('a Save that waited for a fix asks nothing on the paywall', async () => {
    phone.locationProvider.getCurrentPosition.mockReturnValue(HANGING_REPLY);
    await launchApp(phone);
    await recordSound();
    await pressButton('Save');
    await expireSubscription(phone);
    await advanceTime(FIX_TIMEOUT_MS);

    expect(screen.queryByText('Where was it?')).toBeNull();
  });
});
