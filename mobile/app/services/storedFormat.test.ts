import { buildFind } from '@fernlark/dev/testing/factories';
import { loadServices } from '@fernlark/dev/testing/startServices';
import storedRecords from '@fernlark/dev/testing/storedFormatV1.json';
import { createTestPhone } from '@fernlark/dev/testing/testPhone';
import fc from 'fast-check';

// The fixture is what released versions wrote. It never changes; a new format gets a new fixture.
describe('version 1', () => {
  let services;

  beforeEach(async () => {
    const phone = createTestPhone();
    for (const [key, record] of Object.entries(storedRecords))
      await phone.keyValueStore.setItem(key, JSON.stringify(record));
    services = await loadServices(phone);
  });

  function getStoredValues(type) {
    return Object.entries(storedRecords)
      .filter(([key]) => key.startsWith(`${type}:`))
      .map(([, { value }]) => value);
  }

  test('every find opens whole', () => {
    expect(services.storage.getFinds()).toEqual(getStoredValues('find'));
  });

  test('every identification opens whole', async () => {
    const identifiedFinds = services.storage.getFinds().filter(({ species }) => species);
    expect(await Promise.all(identifiedFinds.map(services.repository.readIdentification))).toEqual(
      getStoredValues('identification'),
    );
  });

  test('the chat opens whole', async () => {
    expect([await services.chat.readMessages(services.storage.getFinds()[0].id)]).toEqual(
      getStoredValues('chat'),
    );
  });

  test('the settings open whole', () => {
    expect([services.settings.store.getState()]).toEqual(getStoredValues('settings'));
  });

  test('the entitlement opens whole', () => {
    expect([services.entitlement.store.getState().cached]).toEqual(getStoredValues('entitlement'));
  });
});

test('any note, position and date survives a restart', () => {
  const fields = fc.record({
    notes: fc.string({ unit: 'binary', maxLength: 250 }),
    lat: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
    lng: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
    createdAt: fc
      .date({ min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString()),
  });
  return fc.assert(
    fc.asyncProperty(fields, async (overrides) => {
      const phone = createTestPhone();
      const find = buildFind(overrides);
      await (await loadServices(phone)).repository.addFind(find, {});
      expect((await loadServices(phone)).storage.getFinds()).toEqual([find]);
    }),
    { seed: 5 },
  );
});
