import { buildSoundResponse, FROG, LONDON, OWL, ROBIN } from '@fernlark/dev/testing/factories';
import { createErrorReply, createReply } from '@fernlark/dev/testing/fakeFunctions';
import {
  advanceTime,
  getHeading,
  launchApp,
  openTab,
  pressButton,
  pressButtonTwice,
  pressControl,
  pressSheetButton,
  triggerEvent,
  typeText,
} from '@fernlark/dev/testing/launchApp';
import { seedPhoto, seedRecording, setOnline } from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { createLocation } from '@fernlark/mobile/app/datatypes/find';
import { formatDate } from '@fernlark/mobile/app/formatting';
import { fireEvent, screen } from '@testing-library/react-native';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

async function openFinds(): Promise<void> {
  await launchApp(phone);
  await openTab('Finds');
}

/** The first part of each row's label, in the order of rendering. */
function getRowTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: /, (Sound|Photo), |first on/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function searchFinds(query: string): Promise<void> {
  await pressButton('Search');
  typeText('Search names and notes', query);
  await advanceTime();
}

test('an empty list leads to the Recorder', async () => {
  await openFinds();
  await pressButton('Make a recording');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('an unreadable find is reported and hides no other', async () => {
  await seedRecording(phone);
  phone.keyValueStore.entries.set(`find:${await seedRecording(phone, [OWL])}`, '{"schemaVersion"');
  await openFinds();

  expect(screen.getByText(/1 find couldn’t be read/)).toBeOnTheScreen();
  expect(getRowTitles()).toEqual(['European Robin']);
});

describe('with finds', () => {
  beforeEach(async () => {
    await seedRecording(phone, [ROBIN], { createdAt: '2021-05-01T12:00:00.000Z' });
    await seedRecording(phone, [FROG], { notes: 'Behind the café' });
    await seedRecording(phone, [ROBIN]);
    await seedPhoto(phone, createLocation(LONDON, 'gps'));
    await openFinds();
  });

  test('lists them newest first, under day headings', () => {
    expect(getRowTitles()).toEqual(['Dog', 'European Robin', 'Common Frog', 'European Robin']);
    expect(getHeading(formatDate('2021-05-01T12:00:00.000Z'))).toBeOnTheScreen();
  });

  test.each([
    ['Photo', ['Dog']],
    ['Amphibians', ['Common Frog']],
  ])('the filter %s narrows the list', async (filter, titles) => {
    await pressControl('checkbox', filter);

    expect(getRowTitles()).toEqual(titles);
  });

  test('filters that match nothing can be cleared', async () => {
    await pressControl('checkbox', 'Photo');
    await pressControl('checkbox', 'Birds');
    await pressButton('Clear filters');

    expect(getRowTitles()).toHaveLength(4);
  });

  test('search covers the notes', async () => {
    await searchFinds('cafe');
    expect(getRowTitles()).toEqual(['Common Frog']);
  });

  test('closing the search restores the list', async () => {
    await searchFinds('cafe');
    await pressButton('Close search');

    expect(getRowTitles()).toHaveLength(4);
  });

  test.each(['longPress', 'accessibilityAction'])('%s deletes without a swipe', async (eventName) => {
    await triggerEvent(() => fireEvent(screen.getByRole('button', { name: /^Dog/ }), eventName));
    await pressSheetButton('Delete');

    expect(getRowTitles()).not.toContain('Dog');
  });

  test('the swipe action asks first, and Cancel keeps the find', async () => {
    const [swipeAction] = screen.getAllByTestId('swipe-delete', { includeHiddenElements: true });
    await triggerEvent(() => fireEvent.press(swipeAction));
    await pressSheetButton('Cancel');

    expect(getRowTitles()).toHaveLength(4);
  });

  test('the species view leads from a count and a first date to the finds', async () => {
    await pressControl('radio', 'Species');
    await pressButton(`European Robin, 2 finds · first on ${formatDate('2021-05-01T12:00:00.000Z')}`);

    expect(getRowTitles()).toEqual(['European Robin', 'European Robin']);
  });

  test('search applies to the species view', async () => {
    await pressControl('radio', 'Species');
    await searchFinds('erithacus');

    expect(getRowTitles()).toEqual(['European Robin']);
  });

  test('deleting the last find of a species leads back to the species', async () => {
    await pressControl('radio', 'Species');
    await pressButton(/^Dog/);
    await pressButton(/^Dog/);
    await pressButton('Delete');
    await pressSheetButton('Delete');
    await pressButton('Back to species');

    expect(getHeading('2 species')).toBeOnTheScreen();
  });

  test.each([
    ['Spreadsheet (CSV)', 'text/csv', 'Behind the café'],
    ['Map points (GPX)', 'application/gpx+xml', '<name>Dog</name>'],
  ])('the export %s ignores the filters', async (format, mimeType, content) => {
    await pressControl('checkbox', 'Birds');
    await pressButton('Export finds');
    await pressSheetButton(format);

    expect(phone.fileSharer.shareFile).toHaveBeenCalledWith(
      expect.any(String),
      mimeType,
      expect.stringContaining(content),
    );
  });

  test('a failed export is shown', async () => {
    phone.fileSharer.shareFile.mockRejectedValue(new Error('ENOSPC: no space left on device'));
    await pressButton('Export finds');
    await pressSheetButton('Spreadsheet (CSV)');

    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });
});

test('a GPX export without any location says so', async () => {
  await seedRecording(phone);
  await openFinds();
  await pressButton('Export finds');
  await pressSheetButton('Map points (GPX)');

  expect(screen.getByText('None of your finds has a location yet.')).toBeOnTheScreen();
});

test('offline, a pending row says that it waits for a connection', async () => {
  await seedRecording(phone, null);
  phone.functions.identifySound.mockReturnValue(createErrorReply(500, 'internal'));
  await openFinds();
  await setOnline(phone, false);

  expect(
    screen.getByRole('button', { name: /Waiting to identify.*Sends when you’re online/ }),
  ).toBeOnTheScreen();
});

test.each([
  ['pending', null, /Waiting to identify.*Will try again by itself/],
  ['failed', [], /No animal recognised.*Retry, or name it yourself/],
])('a %s row says what happens next, and Retry identifies it', async (_status, candidates, label) => {
  await seedRecording(phone, candidates);
  phone.functions.identifySound.mockReturnValue(createErrorReply(500, 'internal'));
  await openFinds();
  expect(screen.getByRole('button', { name: label })).toBeOnTheScreen();

  phone.functions.identifySound.mockClear().mockReturnValue(createReply(buildSoundResponse()));
  await pressButtonTwice('Retry');

  expect(getRowTitles()).toEqual(['European Robin']);
  expect(phone.functions.identifySound).toHaveBeenCalledTimes(1);
});
