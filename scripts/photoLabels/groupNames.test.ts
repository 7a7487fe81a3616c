import { expect, test } from 'vitest';
import { deriveGroupName } from './groupNames';

test('names a group after the last word of most of its species', () => {
  expect(deriveGroupName(['Herring Gull', 'Kelp Gull', 'Heermann Gull', 'Kittiwake'])).toBe('Gull');
});

test('gives no name to a group whose species share no word', () => {
  expect(deriveGroupName(['Lion', 'Tiger', 'Snow Leopard', 'Leopard'])).toBe('');
});

test('gives no name that would not read as an animal', () => {
  expect(deriveGroupName(['Green-breasted Mango', 'Black-throated Mango'])).toBe('');
});
