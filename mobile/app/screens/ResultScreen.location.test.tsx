import { LONDON } from '@fernlark/dev/testing/factories';
import { HANGING_REPLY } from '@fernlark/dev/testing/fakeFunctions';
import {
  advanceTime,
  getHeading,
  getSheet,
  launchApp,
  openTab,
  pressButton,
  pressSheetButton,
} from '@fernlark/dev/testing/launchApp';
import { pickGalleryPhoto, readStoredFinds, recordSound } from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { formatDate } from '@fernlark/mobile/app/formatting';
import { FIX_TIMEOUT_MS } from '@fernlark/mobile/app/services/locationService';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

const KENYA = { latitude: -1.49, longitude: 35.14 };
const TAKEN_AT = '2021-02-14T09:30:00.000Z';
const IN_LONDON = { lat: LONDON.latitude, lng: LONDON.longitude, locationSource: 'gps' };
const WITHOUT_LOCATION = { lat: null, lng: null, locationSource: 'none' };

describe('Save of a recording', () => {
  async function saveRecording(): Promise<void> {
    await launchApp(phone);
    await recordSound();
    await pressButton('Save');
  }

  test.each(['granted', 'askable'] as const)('pins it here when the permission is %s', async (permission) => {
    phone.locationProvider.permission = permission;
    await saveRecording();
    await openTab('Map');

    expect(screen.getByRole('button', { name: 'European Robin pin, Sound' })).toBeOnTheScreen();
    expect(await readStoredFinds(phone)).toMatchObject([IN_LONDON]);
  });

  test('without a location lists it in Finds but not on the Map', async () => {
    phone.locationProvider.permission = 'refused';
    await saveRecording();
    await pressSheetButton('Save without a location');

    await openTab('Finds');
    expect(screen.getByRole('button', { name: /European Robin/ })).toBeOnTheScreen();
    await openTab('Map');
    expect(getHeading('Nothing on your map yet')).toBeOnTheScreen();
  });

  test('with a dropped pin returns to Home', async () => {
    phone.locationProvider.permission = 'refused';
    await saveRecording();
    await pressSheetButton('Drop a pin');
    await pressButton('Use this spot');

    expect(getHeading('Fernlark')).toBeOnTheScreen();
    expect(await readStoredFinds(phone)).toMatchObject([{ locationSource: 'manual' }]);
  });

  test('can be cancelled at the location question', async () => {
    phone.locationProvider.permission = 'refused';
    await saveRecording();
    await pressSheetButton('Cancel');

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('asks for a location when the fix never arrives', async () => {
    phone.locationProvider.getCurrentPosition.mockReturnValue(HANGING_REPLY);
    await saveRecording();
    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();

    await advanceTime(FIX_TIMEOUT_MS);

    expect(getSheet().getByRole('button', { name: 'Drop a pin' })).toBeOnTheScreen();
  });
});

describe('Save of a gallery photo in London', () => {
  async function savePhoto(origin: object): Promise<void> {
    phone.photoLibrary.pickPhoto.mockResolvedValue({ uri: 'file:///gallery/photo.jpg', origin });
    await launchApp(phone);
    await pickGalleryPhoto();
    await advanceTime(1000);
    await pressButton('Save');
  }

  test('offers its EXIF position and date first', async () => {
    await savePhoto({ position: KENYA, takenAt: TAKEN_AT });

    expect(getSheet().getByText(`taken on ${formatDate(TAKEN_AT)}`, { exact: false })).toBeOnTheScreen();
    expect(getSheet().getAllByRole('button', { name: /^Where/ })[0]).toHaveAccessibleName(
      'Where the photo was taken',
    );
  });

  test.each([
    ['Where the photo was taken', { lat: KENYA.latitude, lng: KENYA.longitude, locationSource: 'exif' }],
    ['Where I am now', IN_LONDON],
    ['Save without a location', WITHOUT_LOCATION],
  ])('"%s" stores that location with the EXIF date', async (choice, location) => {
    await savePhoto({ position: KENYA, takenAt: TAKEN_AT });
    await pressSheetButton(choice);

    expect(await readStoredFinds(phone)).toMatchObject([{ ...location, createdAt: TAKEN_AT }]);
  });

  test('without EXIF asks instead of assuming the current position', async () => {
    await savePhoto({ position: null, takenAt: null });

    expect(getSheet().getByText('Choose where this find goes on your map.')).toBeOnTheScreen();
    expect(getSheet().queryByText('Where the photo was taken')).toBeNull();
    expect(await readStoredFinds(phone)).toMatchObject([WITHOUT_LOCATION]);
  });
});
