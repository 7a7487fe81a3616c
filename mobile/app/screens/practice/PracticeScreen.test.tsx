import { OWL, ROBIN } from '@fernlark/dev/testing/factories';
import {
  getHeading,
  launchApp,
  openTab,
  pressBack,
  pressButton,
  pressControl,
} from '@fernlark/dev/testing/launchApp';
import { readStoredFinds, seedPhoto, seedRecording, setOnline } from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

const SPECIES_BY_START_SEC = { 1: 'European Robin', 6: 'Tawny Owl' };

async function openPractice(): Promise<void> {
  await openTab('Finds');
  await pressControl('radio', 'Species');
  await pressButton('Practise calls');
}

function getPlayingName(): string {
  return SPECIES_BY_START_SEC[phone.audioPlayer.getActivePlaybacks()[0].startSec];
}

function chooseAnswer({ isCorrect }: { isCorrect: boolean }): Promise<void> {
  const playingName = getPlayingName();
  const otherName = Object.values(SPECIES_BY_START_SEC).find((name) => name !== playingName);
  return pressControl('radio', isCorrect ? playingName : otherName);
}

test('says what is needed while only one species has a confident recording', async () => {
  await seedRecording(phone, [ROBIN]);
  await seedRecording(phone, [{ ...OWL, confidence: 0.2 }]);
  await seedPhoto(phone);
  await launchApp(phone);
  await openPractice();
  expect(screen.getByText(/at least 2 different species/)).toBeOnTheScreen();

  await pressButton('Record sound');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

describe('a round, offline', () => {
  beforeEach(async () => {
    await seedRecording(phone, [{ ...ROBIN, startSec: 1, endSec: 4 }]);
    await seedRecording(phone, [{ ...OWL, startSec: 6, endSec: 9 }]);
    await launchApp(phone);
    await setOnline(phone, false);
    await openPractice();
  });

  test('shows the spectrogram of the call', () => {
    expect(screen.getByTestId('spectrogram', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('accepts the name of the animal whose span plays', async () => {
    await chooseAnswer({ isCorrect: true });

    expect(screen.getByText('That’s right!')).toBeOnTheScreen();
  });

  test('a miss names the animal and cannot be corrected', async () => {
    await chooseAnswer({ isCorrect: false });
    await chooseAnswer({ isCorrect: true });

    expect(screen.getByText(`Not this time. It was: ${getPlayingName()}`)).toBeOnTheScreen();
  });

  test('a miss is due sooner than a right answer', async () => {
    await chooseAnswer({ isCorrect: true });
    await pressButton('Next');
    await chooseAnswer({ isCorrect: false });

    const dueFinds = (await readStoredFinds(phone)).filter(
      ({ practice }) => Date.parse(practice.dueAt) <= Date.now(),
    );
    expect(dueFinds).toMatchObject([{ species: { commonName: getPlayingName() } }]);
  });

  test('ends with the score and offers another round', async () => {
    for (const isCorrect of [true, false]) {
      await chooseAnswer({ isCorrect });
      await pressButton('Next');
    }
    expect(getHeading('1 of 2 right')).toBeOnTheScreen();

    await pressButton('Another round');

    expect(getHeading('Call 1 of 2: who is it?')).toBeOnTheScreen();
  });

  test('leaving stops the sound', async () => {
    await pressBack();

    expect(phone.audioPlayer.getActivePlaybacks()).toEqual([]);
  });
});
