import { MAX_ANSWER_LENGTH, MAX_QUESTION_LENGTH } from '@fernlark/contract';
import { createErrorReply, createReply, HANGING_REPLY } from '@fernlark/dev/testing/fakeFunctions';
import {
  addIdentifiedRecording,
  flushAsyncWork,
  loadServices,
  startServices,
} from '@fernlark/dev/testing/startServices';
import { createTestPhone } from '@fernlark/dev/testing/testPhone';
import { MAX_CHAT_MESSAGE_COUNT } from '@fernlark/mobile/app/datatypes/chatMessage';

jest.useFakeTimers();

let phone;
let services;
let find;

beforeEach(async () => {
  phone = createTestPhone();
  services = await startServices(phone);
  find = services.storage.getFind(await addIdentifiedRecording(services, phone));
});

const askQuestion = (text) => services.chat.sendMessage(find, services.chat.createQuestion(find.id, text));

test('sends the last ten messages with the question', async () => {
  for (let number = 1; number <= 7; number++) await askQuestion(`Question ${number}`);
  const { messages, question } = JSON.parse(phone.functions.chat.mock.lastCall[0].body);
  expect([messages.length, messages[0].text, question]).toEqual([10, 'Question 2', 'Question 7']);
});

test('a message that a kill left sending reads as an error', async () => {
  phone.functions.chat.mockReturnValue(HANGING_REPLY);
  void askQuestion('Diet?');
  await flushAsyncWork();
  expect(await (await loadServices(phone)).chat.readMessages(find.id)).toMatchObject([
    { text: 'Diet?', state: 'error' },
  ]);
});

test('sending a failed question again does not duplicate it', async () => {
  phone.functions.chat.mockReturnValueOnce(createErrorReply(500, 'internal'));
  await askQuestion('Diet?');
  const [failedQuestion] = await services.chat.readMessages(find.id);
  await services.chat.sendMessage(find, failedQuestion);
  expect(await services.chat.readMessages(find.id)).toMatchObject([
    { role: 'user', state: 'sent' },
    { role: 'assistant' },
  ]);
});

test('the longest possible history stays readable on Android', async () => {
  phone.functions.chat.mockReturnValue(createReply({ text: '語'.repeat(MAX_ANSWER_LENGTH), topic: 'diet' }));
  for (let count = 0; count < MAX_CHAT_MESSAGE_COUNT; count += 2)
    await askQuestion('語'.repeat(MAX_QUESTION_LENGTH));
  expect(await services.chat.readMessages(find.id)).toHaveLength(MAX_CHAT_MESSAGE_COUNT);
});
