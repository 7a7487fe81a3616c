import { HANGING_REPLY } from '@fernlark/dev/testing/fakeFunctions';
import {
  addIdentifiedRecording,
  flushAsyncWork,
  loadServices,
  startServices,
} from '@fernlark/dev/testing/startServices';
import { createTestPhone } from '@fernlark/dev/testing/testPhone';

jest.useFakeTimers();

const HOUR_MS = 3_600_000;
const getAccess = (services) => services.entitlement.store.getState().access;

async function createSubscribedPhone() {
  const phone = createTestPhone();
  await startServices(phone);
  return phone;
}

function launchAfterHours(phone, hourCount) {
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  return startServices(phone);
}

test('a subscriber has access before the launch check answers', async () => {
  expect(getAccess(await loadServices(await createSubscribedPhone()))).toBe('granted');
});

test('without a cache, access stays undecided until the check answers', async () => {
  const phone = createTestPhone();
  phone.functions.checkEntitlement.mockReturnValue(HANGING_REPLY);
  expect(getAccess(await startServices(phone))).toBe('checking');
});

describe.each([
  ['offline', (phone) => phone.connectivityMonitor.setOnline(false)],
  [
    'with the store unreachable from the phone',
    (phone) => phone.billingClient.setState({ subscription: 'unreachable' }),
  ],
  [
    'with the store unreachable from the server',
    (phone) => phone.billingClient.setState({ subscription: 'storeOutage' }),
  ],
])('%s', (_name, startOutage) => {
  test.each([
    [71.9, 'granted'],
    [72.1, 'denied'],
  ])('access after %d hours is %s', async (hourCount, expectedAccess) => {
    const phone = await createSubscribedPhone();
    await startOutage(phone);
    await launchAfterHours(phone, hourCount / 2);
    expect(getAccess(await launchAfterHours(phone, hourCount / 2))).toBe(expectedAccess);
  });
});

test('setting the clock back does not extend offline access', async () => {
  const phone = await createSubscribedPhone();
  phone.connectivityMonitor.setOnline(false);
  await launchAfterHours(phone, 73);
  expect(getAccess(await launchAfterHours(phone, -70))).toBe('denied');
});

test('a lapse is noticed on resume', async () => {
  const phone = createTestPhone();
  const services = await startServices(phone);
  await phone.billingClient.setState({ subscription: 'expired' });
  services.handleResume();
  await flushAsyncWork();
  expect(getAccess(services)).toBe('denied');
});

test('every find survives a lapse and a restore', async () => {
  const phone = createTestPhone();
  const subscribed = await startServices(phone);
  await addIdentifiedRecording(subscribed, phone);
  await phone.billingClient.setState({ subscription: 'expired' });
  const lapsed = await startServices(phone);
  await phone.billingClient.setState({ subscription: 'active' });
  expect(await lapsed.entitlement.restore()).toBe('active');
  expect(lapsed.storage.getFinds()).toEqual(subscribed.storage.getFinds());
});

test('a purchase that is approved later grants access by itself', async () => {
  const phone = createTestPhone({ purchase: 'awaitingApproval' });
  const services = await startServices(phone);
  await services.entitlement.purchase();
  await phone.billingClient.setState({ subscription: 'active' });
  await flushAsyncWork();
  expect(getAccess(services)).toBe('granted');
});

test('a purchase is not finished until the server has verified it', async () => {
  const phone = createTestPhone({ subscription: 'storeOutage' });
  const finishPurchases = jest.spyOn(phone.billingClient, 'finishPurchases');
  await startServices(phone);
  expect(finishPurchases).not.toHaveBeenCalled();
});
