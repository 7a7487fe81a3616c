import { buildSpeciesInfo, FROG, OWL, ROBIN } from '@fernlark/dev/testing/factories';
import { createReply } from '@fernlark/dev/testing/fakeFunctions';
import {
  advanceTime,
  getHeading,
  launchApp,
  pressBack,
  pressButton,
  pressButtonTwice,
  pressControl,
  typeText,
} from '@fernlark/dev/testing/launchApp';
import { readStoredFinds, seedRecording, setOnline } from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

beforeEach(() => {
  const species = [{ ...FROG, externalCode: null, speciesInfo: buildSpeciesInfo({ habitat: 'Ponds.' }) }];
  phone.functions.searchSpecies.mockReturnValue(createReply({ species }));
});

async function openEditSpecies(findName: RegExp): Promise<void> {
  await launchApp(phone);
  await pressButton(findName);
  await pressButton('Edit species');
}

async function searchSpecies(query: string): Promise<void> {
  typeText('Search all species', query);
  await advanceTime(600);
}

describe('an identified find', () => {
  beforeEach(async () => {
    await seedRecording(phone, [ROBIN, { ...OWL, confidence: 0.5 }]);
    await openEditSpecies(/European Robin/);
  });

  test('takes another candidate, which the list then shows', async () => {
    await pressControl('radio', /Tawny Owl/);
    await pressBack();

    expect(screen.getByRole('button', { name: /Tawny Owl, Sound.*50 %/ })).toBeOnTheScreen();
  });

  test('shows a searched species as the user’s choice, with its facts', async () => {
    await searchSpecies('frog');
    await pressButton(/Common Frog/);

    expect(screen.getByRole('button', { name: /Common Frog.*Your choice$/ })).toBeOnTheScreen();
    expect(screen.getByText('Ponds.')).toBeOnTheScreen();
  });

  test('returns to Find detail on a double tap', async () => {
    await searchSpecies('frog');
    await pressButtonTwice('Common Frog, Rana temporaria');

    expect(screen.getAllByRole('button', { name: /Your choice/ })).toHaveLength(1);
    expect(getHeading('When and where')).toBeOnTheScreen();
  });

  test('says when no species matches', async () => {
    phone.functions.searchSpecies.mockReturnValue(createReply({ species: [] }));
    await searchSpecies('dragon');

    expect(getHeading('No species found')).toBeOnTheScreen();
  });

  test('explains a search that fails offline, and retries it', async () => {
    await setOnline(phone, false);
    await searchSpecies('frog');
    expect(getHeading('Search isn’t available')).toBeOnTheScreen();

    await setOnline(phone, true);
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: /Common Frog/ })).toBeOnTheScreen();
  });
});

test('a failed find can be named by hand', async () => {
  await seedRecording(phone, []);
  await openEditSpecies(/No animal recognised/);
  await searchSpecies('frog');
  await pressButton(/Common Frog/);

  expect(screen.getByRole('button', { name: 'Ask AI' })).toBeOnTheScreen();
  expect(await readStoredFinds(phone)).toMatchObject([{ status: 'identified', species: FROG }]);
});
