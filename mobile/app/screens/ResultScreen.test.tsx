import {
  buildCandidate,
  buildPhotoResponse,
  buildSoundResponse,
  buildSpeciesInfo,
  FROG,
  OWL,
  ROBIN,
} from '@fernlark/dev/testing/factories';
import { createReply } from '@fernlark/dev/testing/fakeFunctions';
import {
  advanceTime,
  getHeaderTitle,
  getHeading,
  launchApp,
  pressBack,
  pressButton,
  pressButtonTwice,
  pressControl,
  pressSheetButton,
  restartApp,
} from '@fernlark/dev/testing/launchApp';
import {
  buildCandidates,
  listStoredKeys,
  pickGalleryPhoto,
  readStoredFinds,
  recordSound,
  seedRecording,
} from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

const THREE_ANIMALS = [
  ROBIN,
  {
    ...OWL,
    confidence: 0.4,
    speciesInfo: buildSpeciesInfo({ habitat: 'Old woods.' }),
  },
  { ...FROG, confidence: 0.39, isUnusualHere: true },
];

async function openResult(overrides: object[] = THREE_ANIMALS): Promise<void> {
  const response = buildSoundResponse({ candidates: buildCandidates(overrides) });
  phone.functions.identifySound.mockReturnValue(createReply(response));
  await launchApp(phone);
  await recordSound();
}

async function readStoredNames(): Promise<string[]> {
  return (await readStoredFinds(phone)).map(({ species }) => species.commonName).sort();
}

describe('title', () => {
  test('counts the animals that are not low-confidence', async () => {
    await openResult();

    expect(getHeaderTitle()).toBe('2 animals heard');
  });

  test('is Result with one confident animal', async () => {
    await openResult([ROBIN, { ...FROG, confidence: 0.39 }]);

    expect(getHeaderTitle()).toBe('Result');
  });
});

describe('candidates', () => {
  test('the best one is chosen, with its facts, habitat and tips', async () => {
    await openResult();

    expect(
      screen.getByRole('radio', { name: 'European Robin, Erithacus rubecula, Bird, 82 %' }),
    ).toBeChecked();
    expect(screen.getByText('About 14 cm long.')).toBeOnTheScreen();
    expect(screen.getByText('It lives in woods and gardens.')).toBeOnTheScreen();
    expect(screen.getByText('Watch freshly dug soil.')).toBeOnTheScreen();
  });

  test('only one below 40 % is labelled Low confidence', async () => {
    await openResult();

    expect(screen.getByRole('radio', { name: /Low confidence/ })).toHaveAccessibleName(/Common Frog/);
  });

  test('one outside its range is labelled Unusual here', async () => {
    await openResult();

    expect(screen.getByRole('radio', { name: /Unusual here/ })).toHaveAccessibleName(/Common Frog/);
  });

  test('choosing another shows its facts and saves it', async () => {
    await openResult();
    await pressControl('radio', /Tawny Owl/);
    expect(screen.getByText('Old woods.')).toBeOnTheScreen();

    await pressButton('Save');

    expect(await readStoredNames()).toEqual(['Tawny Owl']);
  });

  test('a dangerous one shows its caution even when it is not chosen', async () => {
    await openResult([ROBIN, { ...FROG, speciesInfo: buildSpeciesInfo({ caution: 'Its skin is toxic.' }) }]);

    expect(screen.getByText('Caution, Common Frog: Its skin is toxic.')).toBeOnTheScreen();
  });
});

describe('several animals', () => {
  beforeEach(async () => {
    await openResult();
    await pressControl('checkbox', 'Tawny Owl');
  });

  test('each kept one becomes a find', async () => {
    await pressButton('Save 2');

    expect(await readStoredNames()).toEqual(['European Robin', 'Tawny Owl']);
  });

  test('a double tap on Save makes no duplicate', async () => {
    await pressButtonTwice('Save 2');

    expect(await readStoredFinds(phone)).toHaveLength(2);
  });

  test('a kept one that becomes the chosen one is saved once', async () => {
    await pressControl('radio', /Tawny Owl/);
    await pressButton('Save');

    expect(await readStoredNames()).toEqual(['Tawny Owl']);
  });

  test('a Save that is repeated after failing midway makes no duplicate', async () => {
    await pressControl('checkbox', 'Common Frog');
    const putFile = phone.mediaStore.put;
    jest
      .spyOn(phone.mediaStore, 'put')
      .mockImplementationOnce(putFile)
      .mockImplementationOnce(putFile)
      .mockRejectedValueOnce(new Error('ENOSPC: no space left on device'));
    await pressButton('Save 3');
    expect(screen.getByText(/may be out of space/)).toBeOnTheScreen();

    await pressButton('Save 3');

    expect(await readStoredNames()).toEqual(['Common Frog', 'European Robin', 'Tawny Owl']);
  });
});

describe('leaving', () => {
  test.each([
    ['Save', 1],
    ['Discard', 0],
  ])('Back asks first, and %s leaves %i finds', async (choice, findCount) => {
    await openResult();
    await pressBack();
    await pressSheetButton(choice);

    expect(getHeading('Fernlark')).toBeOnTheScreen();
    expect(await readStoredFinds(phone)).toHaveLength(findCount);
  });

  test('Stay here returns to a usable Result', async () => {
    await openResult();
    await pressBack();
    await pressSheetButton('Stay here');

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('Discard removes the chat and the files', async () => {
    await openResult();
    await pressButton('Ask AI');
    await pressButton('Diet');
    await pressBack();
    expect(listStoredKeys(phone, 'chat')).toHaveLength(1);

    await pressButton('Discard');

    expect(listStoredKeys(phone, 'chat')).toEqual([]);
    expect(await phone.mediaStore.list()).toEqual([]);
  });

  test('a kill keeps the find, with its first candidate and its audio', async () => {
    await openResult();
    await restartApp(phone);
    await pressButton(/European Robin/);
    await pressButton('Play');

    const [{ mediaPath }] = await readStoredFinds(phone);
    expect(phone.mediaStore.files.has(mediaPath)).toBe(true);
    expect(phone.audioPlayer.getActivePlaybacks()).toMatchObject([{ uri: phone.mediaStore.uri(mediaPath) }]);
  });

  test.each([
    [OWL, 'New species for your list: European Robin!'],
    [ROBIN, 'Saved to your finds.'],
  ])('Save says whether the species is new (%#)', async (earlierSpecies, message) => {
    await seedRecording(phone, [earlierSpecies]);
    await openResult();
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('a photo', () => {
  beforeEach(async () => {
    const { candidates, featureMarks } = buildPhotoResponse();
    candidates.push(buildCandidate({ ...OWL, rank: 2, startSec: null, endSec: null }));
    featureMarks.push({ ...featureMarks[0], id: randomUUID(), candidateId: candidates[1].id, label: 'Wing' });
    phone.functions.identifyPhoto.mockReturnValue(createReply({ candidates, featureMarks }));
    await launchApp(phone);
    await pickGalleryPhoto();
    await advanceTime(1000);
  });

  test('is titled Result, even with two confident candidates', () => {
    expect(getHeaderTitle()).toBe('Result');
  });

  test('its marks follow the chosen candidate', async () => {
    expect(screen.getByRole('button', { name: 'Open photo, Head' })).toBeOnTheScreen();

    await pressControl('radio', /Tawny Owl/);

    expect(screen.getByRole('button', { name: 'Open photo, Wing' })).toBeOnTheScreen();
  });

  test('opens full screen, where its marks can be hidden', async () => {
    await pressButton(/Open photo/);
    expect(screen.getByText('Head')).toBeOnTheScreen();

    await pressButton('Hide marks');

    expect(screen.queryByText('Head')).toBeNull();
  });
});
