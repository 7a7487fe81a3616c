import { expect, test } from 'vitest';
import { formatMeasurements } from './measurements';

test.each([
  ['{14 cm}', '14 cm'],
  ['{12.5-14 cm}', '12.5–14 cm'],
  ['{3000 km}', '3,000 km'],
  ['{-10 °C}', '-10 °C'],
])('formats %s in metric units as %s', (text, expected) => {
  expect(formatMeasurements(text, 'metric')).toBe(expected);
});

test.each([
  ['{14 cm}', '5.5 in'],
  ['{5 mm}', '0.2 in'],
  ['{180-230 cm}', '5.9–7.5 ft'],
  ['{18 g}', '0.63 oz'],
  ['{2.5 kg}', '5.5 lb'],
  ['{3000 km}', '1,900 mi'],
  ['{60 km/h}', '37 mph'],
  ['{41 °C}', '106 °F'],
])('formats %s in imperial units as %s', (text, expected) => {
  expect(formatMeasurements(text, 'imperial')).toBe(expected);
});

test('collapses a range whose bounds round to the same value', () => {
  expect(formatMeasurements('{30-31 cm}', 'imperial')).toBe('12 in');
});

test('leaves text that is not a token unchanged', () => {
  expect(formatMeasurements('Lays {many} eggs, 4 cm apart.', 'imperial')).toBe(
    'Lays {many} eggs, 4 cm apart.',
  );
});
