import { OWL } from '@fernlark/dev/testing/factories';
import { createErrorReply, createReply, HANGING_REPLY } from '@fernlark/dev/testing/fakeFunctions';
import {
  getHeading,
  launchApp,
  pressBack,
  pressButton,
  pressButtonTwice,
  pressSheetButton,
  restartApp,
  typeText,
} from '@fernlark/dev/testing/launchApp';
import { seedRecording, setDiskFull, setOnline } from '@fernlark/dev/testing/scenarios';
import { createTestPhone, type TestPhone } from '@fernlark/dev/testing/testPhone';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

let phone: TestPhone;
beforeEach(() => {
  phone = createTestPhone();
});

const INPUT_LABEL = 'Ask about this animal';
const ANSWER = 'It eats worms and berries.';

async function openChat(): Promise<void> {
  await pressButton(/Tawny Owl/);
  await pressButton('Ask AI');
}

function getLastRequest() {
  return JSON.parse(phone.functions.chat.mock.lastCall[0].body);
}

beforeEach(async () => {
  await seedRecording(phone, [OWL]);
  await launchApp(phone);
  await openChat();
});

test('the header names the species', () => {
  expect(getHeading('Tawny Owl')).toBeOnTheScreen();
});

test('warns that answers may be wrong', () => {
  expect(screen.getByText(/Answers may be wrong/)).toBeOnTheScreen();
});

test('the input is limited to 1,000 characters', () => {
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveProp('maxLength', 1000);
});

test.each([
  ['Behaviour', 'How does it behave?'],
  ['Diet', 'What does it eat?'],
  ['Migration', 'Does it migrate?'],
  ['Conservation', 'What is its conservation status?'],
])('the chip %s asks about the find’s species', async (chip, question) => {
  await pressButton(chip);

  expect(getLastRequest()).toMatchObject({ question, species: { scientificName: OWL.scientificName } });
});

test('a double tap on a chip asks once', async () => {
  await pressButtonTwice('Diet');

  expect(screen.getAllByText(ANSWER)).toHaveLength(1);
});

test('a typed question is answered and clears the input', async () => {
  typeText(INPUT_LABEL, 'how heavy is it?');
  await pressButton('Send');

  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('');
});

test('a blank question cannot be sent', () => {
  typeText(INPUT_LABEL, ' \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the history survives a restart', async () => {
  await pressButton('Diet');
  await restartApp(phone);
  await openChat();

  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
});

test('a failed question is answered once by Retry, even on a double tap', async () => {
  phone.functions.chat.mockReturnValueOnce(createErrorReply(500, 'internal'));
  await pressButton('Diet');
  expect(screen.getByText('Not answered')).toBeOnTheScreen();

  await pressButtonTwice('Retry');

  expect(screen.getAllByText('What does it eat?')).toHaveLength(1);
  expect(screen.getAllByText(ANSWER)).toHaveLength(1);
});

test('a question that a kill interrupted offers Retry', async () => {
  phone.functions.chat.mockReturnValueOnce(HANGING_REPLY);
  await pressButton('Diet');
  expect(screen.getByLabelText('Waiting for the answer')).toBeOnTheScreen();

  await restartApp(phone);
  await openChat();

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('offline, it is disabled with the reason and stays readable', async () => {
  await pressButton('Diet');
  await setOnline(phone, false);

  expect(screen.getByText(/Ask AI needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Diet' })).toBeDisabled();
  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
});

describe('a draft', () => {
  beforeEach(() => typeText(INPUT_LABEL, 'where to?'));

  test('is kept by Stay here', async () => {
    await pressBack();
    await pressSheetButton('Stay here');

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('where to?');
  });

  test('is dropped by Discard', async () => {
    await pressBack();
    await pressSheetButton('Discard');

    expect(getHeading('When and where')).toBeOnTheScreen();
  });

  test('returns to the input when the disk is full', async () => {
    setDiskFull(phone, true);
    await pressButton('Send');

    expect(screen.getByText(/may be out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('where to?');
  });
});

test('an answer that does not fit on the disk offers Retry', async () => {
  phone.functions.chat.mockImplementationOnce(() => {
    setDiskFull(phone, true);
    return createReply({ text: ANSWER, topic: 'diet' });
  });
  await pressButton('Diet');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});
