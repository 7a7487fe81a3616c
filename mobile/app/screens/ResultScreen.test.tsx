import { advanceTime, launchApp, pressButton } from '@fernlark/dev/testing/launchApp';
import { createTestPhone } from '@fernlark/dev/testing/testPhone';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

test('names the animal of a recording', async () => {
  await launchApp(createTestPhone());
  await pressButton('Record sound');
  await advanceTime(3500);
  await pressButton('Stop');

  expect(await screen.findByRole('radio', { name: /European Robin.*82 %/ })).toBeChecked();
});
