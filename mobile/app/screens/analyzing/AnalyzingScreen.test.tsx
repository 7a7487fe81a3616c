import { REQUEST_TIMEOUT_MS } from '@fernlark/contract';
import { buildPhotoResponse, buildSoundResponse, LONDON } from '@fernlark/dev/testing/factories';
import { createErrorReply, createReply, HANGING_REPLY } from '@fernlark/dev/testing/fakeFunctions';
import {
  advanceTime,
  getHeaderTitle,
  getHeading,
  launchApp,
  pressButton,
  pressSheetButton,
  restartApp,
  setAppState,
} from '@fernlark/dev/testing/launchApp';
import {
  pickGalleryPhoto,
  readStoredFinds,
  recordSound,
  setDiskFull,
  setOnline,
} from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { MARK_REVEAL_INTERVAL_MS } from './useMarkReveal';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

async function analyzeRecording(firstReply: unknown): Promise<void> {
  phone.functions.identifySound.mockReturnValueOnce(firstReply);
  await launchApp(phone);
  await recordSound();
}

function getRobinCandidate() {
  return screen.getByRole('radio', { name: /European Robin/ });
}

describe('during the request', () => {
  beforeEach(() => analyzeRecording(HANGING_REPLY));

  test('Cancel aborts the request and asks', async () => {
    await pressButton('Cancel');

    expect(phone.functions.identifySound.mock.lastCall[0].signal.aborted).toBe(true);
    expect(getHeading('Keep this recording?')).toBeOnTheScreen();
  });

  test('Cancel, then Discard, removes the find and its audio', async () => {
    await pressButton('Cancel');
    await pressSheetButton('Discard');

    expect(await readStoredFinds(phone)).toEqual([]);
    expect(await phone.mediaStore.list()).toEqual([]);
  });

  test('Cancel, then Save for later, lists a pending find', async () => {
    await pressButton('Cancel');
    await pressSheetButton('Save for later');

    expect(screen.getByRole('button', { name: /Waiting to identify/ })).toBeOnTheScreen();
  });

  test('Cancel, then Stay here, sends the recording again', async () => {
    await pressButton('Cancel');
    await pressSheetButton('Stay here');

    expect(getRobinCandidate()).toBeOnTheScreen();
  });

  test('a cancelled recording is not sent again while the question is open', async () => {
    await pressButton('Cancel');
    await setAppState('active');

    expect(phone.functions.identifySound).toHaveBeenCalledTimes(1);
  });

  test('a cancelled recording is sent on the next resume once it is saved for later', async () => {
    await pressButton('Cancel');
    await pressSheetButton('Save for later');
    await setAppState('active');

    expect(screen.getByRole('button', { name: /^European Robin/ })).toBeOnTheScreen();
  });

  test('the request times out after 25 s, and Retry leads to the Result', async () => {
    await advanceTime(REQUEST_TIMEOUT_MS - 1000);
    expect(screen.getByLabelText('Listening for animals…')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(getHeading('That took too long')).toBeOnTheScreen();

    await pressButton('Retry');
    expect(getRobinCandidate()).toBeOnTheScreen();
  });

  test('a kill loses nothing: the next launch identifies the recording', async () => {
    await restartApp(phone);

    expect(screen.getByRole('button', { name: /European Robin/ })).toBeOnTheScreen();
  });
});

test('a 401 shows the generic failure, and Retry leads to the Result', async () => {
  await analyzeRecording(createErrorReply(401, 'unauthorized'));
  expect(getHeading('Something went wrong')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(getRobinCandidate()).toBeOnTheScreen();
});

test('a failure is titled Not identified', async () => {
  await analyzeRecording(createErrorReply(500, 'internal'));

  expect(getHeaderTitle()).toBe('Not identified');
});

test('Retry restores the title Analyzing', async () => {
  await analyzeRecording(createErrorReply(500, 'internal'));
  phone.functions.identifySound.mockReturnValueOnce(HANGING_REPLY);
  await pressButton('Retry');

  expect(getHeaderTitle()).toBe('Analyzing');
});

test('a 403 after a lapse leads to the paywall and keeps the find pending', async () => {
  phone.functions.identifySound.mockReturnValue(createErrorReply(403, 'not_entitled'));
  await launchApp(phone);
  await phone.billingClient.setState({ subscription: 'expired' });
  await recordSound();

  expect(getHeading('Your subscription has ended')).toBeOnTheScreen();
  expect(await readStoredFinds(phone)).toMatchObject([{ status: 'pending' }]);
});

test('Save for later asks for the location permission and stores the position', async () => {
  phone.locationProvider.permission = 'askable';
  await analyzeRecording(createErrorReply(500, 'internal'));
  await pressButton('Save for later');

  expect(screen.getByText(/will identify it as soon as it can/)).toBeOnTheScreen();
  expect(await readStoredFinds(phone)).toMatchObject([{ status: 'pending', lat: LONDON.latitude }]);
});

test('a result that does not fit on the disk can be retried', async () => {
  phone.functions.identifySound.mockImplementationOnce(() => {
    setDiskFull(phone, true);
    return createReply(buildSoundResponse());
  });
  await launchApp(phone);
  await recordSound();
  expect(getHeading('Your phone is out of space')).toBeOnTheScreen();

  setDiskFull(phone, false);
  await pressButton('Retry');

  expect(getRobinCandidate()).toBeOnTheScreen();
});

describe('without an animal', () => {
  beforeEach(() =>
    analyzeRecording(createReply(buildSoundResponse({ candidates: [], backgroundSound: 'traffic' }))),
  );

  test('says what was heard instead', () => {
    expect(getHeading('No animal recognised')).toBeOnTheScreen();
    expect(screen.getByText(/We heard mostly traffic/)).toBeOnTheScreen();
  });

  test('recording again discards the failed find', async () => {
    await pressButton('Discard and record again');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
    expect(await readStoredFinds(phone)).toEqual([]);
  });
});

describe('offline', () => {
  beforeEach(async () => {
    await launchApp(phone);
    await setOnline(phone, false);
  });

  test('a recording is saved as pending, under the banner', async () => {
    await recordSound();

    expect(screen.getByText('Will identify when online')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Waiting to identify/ })).toBeOnTheScreen();
  });

  test('reconnecting identifies it and keeps the position of the capture', async () => {
    await recordSound();
    phone.locationProvider.getCurrentPosition.mockResolvedValue({ latitude: 48, longitude: 2 });
    await setOnline(phone, true);

    expect(screen.getByRole('button', { name: /European Robin/ })).toBeOnTheScreen();
    expect(await readStoredFinds(phone)).toMatchObject([{ lat: LONDON.latitude }]);
  });

  test('cancelling the location question leaves a way to save', async () => {
    phone.locationProvider.permission = 'refused';
    await recordSound();
    await pressSheetButton('Cancel');

    expect(getHeading('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save for later' })).toBeEnabled();
  });
});

test('a photo’s marks appear one by one before the Result opens', async () => {
  const response = buildPhotoResponse();
  response.featureMarks.push({ ...response.featureMarks[0], id: randomUUID(), label: 'Tail', x: 0.6 });
  phone.functions.identifyPhoto.mockReturnValue(createReply(response));
  await launchApp(phone);
  await pickGalleryPhoto();
  expect(screen.getByText('Head')).toBeOnTheScreen();
  expect(screen.queryByText('Tail')).toBeNull();

  await advanceTime(MARK_REVEAL_INTERVAL_MS);
  expect(screen.getByText('Tail')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();

  await advanceTime(MARK_REVEAL_INTERVAL_MS);
  expect(screen.getByRole('radio', { name: /Dog.*Mammal, 82 %/ })).toBeChecked();
});
