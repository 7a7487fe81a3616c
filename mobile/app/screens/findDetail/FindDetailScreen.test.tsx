import { LONDON, OWL, ROBIN } from '@fernlark/dev/testing/factories';
import {
  advanceTime,
  getHeading,
  launchApp,
  openTab,
  pressBack,
  pressButton,
  pressSheetButton,
  setAppState,
  typeText,
} from '@fernlark/dev/testing/launchApp';
import {
  expireSubscription,
  listStoredKeys,
  readStoredFinds,
  seedRecording,
  setDiskFull,
} from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { createLocation } from '@fernlark/mobile/app/datatypes/find';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

async function openFind(name = /European Robin/): Promise<void> {
  await launchApp(phone);
  await pressButton(name);
}

describe('notes', () => {
  async function readStoredNotes(): Promise<string> {
    return (await readStoredFinds(phone))[0].notes;
  }

  beforeEach(async () => {
    await seedRecording(phone);
    await openFind();
  });

  test('stop at 500 characters, with a counter', () => {
    typeText('Notes', 'a'.repeat(501));

    expect(screen.getByText('500 / 500')).toBeOnTheScreen();
  });

  test.each([
    ['a pause', () => advanceTime(500)],
    ['going back', pressBack],
    ['a switch to another app', () => setAppState('background')],
    ['a lapse of the subscription', () => expireSubscription(phone)],
  ])('are stored on %s', async (_name, stopTyping) => {
    typeText('Notes', 'At dawn 🐦');
    await stopTyping();

    expect(await readStoredNotes()).toBe('At dawn 🐦');
  });

  describe('on a full disk', () => {
    beforeEach(async () => {
      setDiskFull(phone, true);
      typeText('Notes', 'At dawn');
      await advanceTime(500);
    });

    test.each([
      ['going back', pressBack],
      ['returning to the app', () => setAppState('active')],
    ])('are stored on %s once there is space', async (_name, triggerSave) => {
      expect(screen.getByText(/may be out of space/)).toBeOnTheScreen();

      setDiskFull(phone, false);
      await triggerSave();

      expect(await readStoredNotes()).toBe('At dawn');
    });

    test('stay in the field when the user declines to discard them', async () => {
      await pressBack();
      await pressSheetButton('Stay here');

      expect(screen.getByLabelText('Notes')).toHaveDisplayValue('At dawn');
    });

    test('can be discarded', async () => {
      await pressBack();
      await pressSheetButton('Discard');

      expect(getHeading('Fernlark')).toBeOnTheScreen();
    });
  });
});

describe('the pin', () => {
  test('can be set', async () => {
    await seedRecording(phone);
    await openFind();
    await pressButton('Set pin');
    await pressButton('Go to my location');
    await pressButton('Use this spot');

    expect(screen.getByText('51.5072, -0.1276')).toBeOnTheScreen();
    expect(screen.getByLabelText('Where you found it')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await seedRecording(phone, [ROBIN], createLocation(LONDON, 'gps'));
    await openFind();
    await pressButton('Move pin');
    await pressButton('Remove pin');

    expect(screen.getByText('No location')).toBeOnTheScreen();
  });
});

test('a candidate plays its span and does not change the species', async () => {
  await seedRecording(phone, [ROBIN, { ...OWL, startSec: 6, endSec: 9 }]);
  await openFind();
  await pressButton(/Tawny Owl/);

  expect(phone.audioPlayer.getActivePlaybacks()).toMatchObject([{ startSec: 6 }]);
  expect(await readStoredFinds(phone)).toMatchObject([{ species: ROBIN }]);
});

test('a failed find explains itself', async () => {
  await seedRecording(phone, []);
  await openFind(/No animal recognised/);
  expect(screen.getByText(/only background noise/)).toBeOnTheScreen();
});

test('Retry shows the species of a failed find', async () => {
  await seedRecording(phone, []);
  await openFind(/No animal recognised/);
  await pressButton('Retry');

  expect(screen.getByText('About 14 cm long.')).toBeOnTheScreen();
});

test('unreadable details give a notice and leave the recording playable', async () => {
  phone.keyValueStore.entries.set(`identification:${await seedRecording(phone)}`, '{');
  await openFind();

  expect(screen.getByText('The details of this find couldn’t be opened.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
});

test('shares the recording under its species name', async () => {
  await seedRecording(phone);
  await openFind();
  await pressButton('Share recording');

  expect(phone.fileSharer.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/^European Robin .*\.m4a$/),
    'audio/mp4',
    expect.anything(),
  );
});

test('Delete removes the find from the Map, with its chat and files', async () => {
  await seedRecording(phone, [ROBIN], createLocation(LONDON, 'gps'));
  await openFind();
  await pressButton('Ask AI');
  await pressButton('Diet');
  await pressBack();
  await pressButton('Delete');
  await pressSheetButton('Delete');
  await openTab('Map');

  expect(getHeading('Nothing on your map yet')).toBeOnTheScreen();
  expect(listStoredKeys(phone, 'chat')).toEqual([]);
  expect(await phone.mediaStore.list()).toEqual([]);
});
