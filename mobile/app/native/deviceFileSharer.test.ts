import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceFileSharer } from './deviceFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

async function shareText(fileName: string): Promise<File> {
  await deviceFileSharer.shareFile(fileName, 'text/csv', 'date,name');
  return new File(shareAsync.mock.lastCall[0]);
}

test('the shared file is still readable after the share sheet has closed', async () => {
  const file = await shareText('Barn Owl.csv');
  expect([file.name, await file.text()]).toEqual(['Barn Owl.csv', 'date,name']);
});

test('a share removes the file of the previous one', async () => {
  const firstFile = await shareText('first.csv');
  await shareText('second.csv');
  expect(firstFile.exists).toBe(false);
});

test('removes the last shared file on request', async () => {
  const file = await shareText('finds.csv');
  deviceFileSharer.removeSharedFile();
  expect(file.exists).toBe(false);
});
