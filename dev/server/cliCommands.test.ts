import { expect, test } from 'vitest';
import { splitJsonLines } from './cliCommands';

test.each([
  ['LF', '1\n2\n'],
  ['CRLF', '1\r\n2\r\n'],
  ['a byte order mark', '\uFEFF1\n2'],
  ['blank lines', '\n1\n \t\n2\n\n'],
])('splits a file with %s', (_caseName, content) => {
  expect(splitJsonLines(Buffer.from(content)).map(({ text }) => text)).toEqual(['1', '2']);
});

test('counts blank lines in the line number', () => {
  expect(splitJsonLines(Buffer.from('\r\n\r\n{}'))).toEqual([{ lineNumber: 3, text: '{}' }]);
});
