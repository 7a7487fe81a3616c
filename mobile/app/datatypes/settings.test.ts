import { createSettingsSchema } from './settings';

test('an invalid setting falls back alone', () => {
  const stored = { units: 'furlongs', firstRunDone: true, isRangeHintEnabled: false };
  expect(createSettingsSchema('imperial').parse(stored)).toEqual({ ...stored, units: 'imperial' });
});
