import { FROG, LONDON, OWL, ROBIN } from '@fernlark/dev/testing/factories';
import {
  getHeading,
  getSheet,
  launchApp,
  openTab,
  pressBack,
  pressButton,
  pressSheetButton,
} from '@fernlark/dev/testing/launchApp';
import {
  expireSubscription,
  recordSound,
  seedPhoto,
  seedRecording,
  setOnline,
} from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { createLocation } from '@fernlark/mobile/app/datatypes/find';
import { screen, within } from '@testing-library/react-native';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

const PARIS = { latitude: 48.8566, longitude: 2.3522 };
const ROBIN_PIN = 'European Robin pin, Sound';

async function openMap(): Promise<void> {
  await launchApp(phone);
  await openTab('Map');
}

test('without located finds it shows the empty state', async () => {
  await seedRecording(phone);
  await openMap();

  expect(getHeading('Nothing on your map yet')).toBeOnTheScreen();
});

test('Go to my location says when there is none', async () => {
  phone.locationProvider.permission = 'refused';
  await openMap();
  await pressButton('Go to my location');

  expect(screen.getByText(/Your location isn’t available/)).toBeOnTheScreen();
});

test('a find that is saved far away comes into view', async () => {
  await seedPhoto(phone, createLocation(PARIS, 'gps'));
  await openMap();
  await openTab('Identify');
  await recordSound();
  await pressButton('Save');
  await openTab('Map');

  expect(screen.getByRole('button', { name: ROBIN_PIN })).toBeOnTheScreen();
});

test('a pin that is moved far away stays in view', async () => {
  await seedRecording(phone, [ROBIN], createLocation(PARIS, 'gps'));
  await openMap();
  await pressButton(ROBIN_PIN);
  await pressButton('Open European Robin');
  await pressButton('Move pin');
  await pressButton('Go to my location');
  await pressButton('Use this spot');
  await pressBack();

  expect(screen.getByRole('button', { name: ROBIN_PIN })).toBeOnTheScreen();
});

describe('separate pins', () => {
  let recordingId: string;

  beforeEach(async () => {
    recordingId = await seedRecording(phone, [ROBIN], createLocation(LONDON, 'gps'));
    await seedPhoto(phone, createLocation(PARIS, 'gps'));
    await openMap();
    await pressButton(ROBIN_PIN);
  });

  test('each has the badge of its method', () => {
    const getPin = (name: string) => within(screen.getByRole('button', { name }));

    expect(getPin(ROBIN_PIN).getByTestId('method-badge-sound')).toBeOnTheScreen();
    expect(getPin('Dog pin, Photo').getByTestId('method-badge-photo')).toBeOnTheScreen();
  });

  test('the card of a recording plays it, also offline', async () => {
    await setOnline(phone, false);
    await pressButton('Play');

    expect(phone.audioPlayer.getActivePlaybacks()).toMatchObject([
      { uri: expect.stringContaining(recordingId) },
    ]);
  });

  test('the card of a photo stops the playback and has no play button', async () => {
    await pressButton('Play');
    await pressButton('Dog pin, Photo');

    expect(phone.audioPlayer.getActivePlaybacks()).toEqual([]);
    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
  });

  test('deleting the find of the open card removes the card and the pin', async () => {
    await pressButton('Open European Robin');
    await pressButton('Delete');
    await pressSheetButton('Delete');

    expect(screen.queryByRole('button', { name: /European Robin/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'Dog pin, Photo' })).toBeOnTheScreen();
  });
});

describe('three finds within 20 m', () => {
  beforeEach(async () => {
    for (const [index, species] of [ROBIN, OWL, FROG].entries()) {
      const position = { ...LONDON, latitude: LONDON.latitude + index * 0.00008 };
      await seedRecording(phone, [species], createLocation(position, 'gps'));
    }
    await openMap();
    await pressButton('3 finds');
  });

  test('form a cluster whose sheet lists them all', () => {
    expect(getSheet().getAllByRole('button', { name: /82 %/ })).toHaveLength(3);
  });

  test('a row closes the sheet and opens the find', async () => {
    await pressSheetButton(/Tawny Owl/);

    expect(screen.queryByTestId('sheet')).toBeNull();
    expect(getHeading('When and where')).toBeOnTheScreen();
  });

  test('a lapse of the subscription closes the sheet', async () => {
    await expireSubscription(phone);

    expect(screen.queryByTestId('sheet')).toBeNull();
  });
});
