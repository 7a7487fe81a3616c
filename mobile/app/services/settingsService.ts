import type { Units } from '@fernlark/contract';
import { createSettingsSchema, type Settings } from '@fernlark/mobile/app/datatypes/settings';
import type { AppDependencies } from '@fernlark/mobile/app/dependencies';
import { createStore } from 'zustand/vanilla';
import { createRecordStore } from './recordStore';

const RECORD_ID = 'current';

export type SettingsService = ReturnType<typeof createSettingsService>;

export function createSettingsService(
  defaultUnits: Units,
  { keyValueStore, crashReporter }: Pick<AppDependencies, 'keyValueStore' | 'crashReporter'>,
) {
  const schema = createSettingsSchema(defaultUnits);
  const records = createRecordStore(keyValueStore, 'settings', schema);
  const store = createStore<Settings>(() => schema.parse({}));

  return {
    store,

    async load(): Promise<void> {
      try {
        store.setState((await records.read(RECORD_ID)) ?? {});
      } catch (error) {
        crashReporter.reportError(error, 'loadSettings');
        // The user may have switched the range hint off; an unreadable record must not switch it on.
        store.setState({ isRangeHintEnabled: false });
      }
    },

    async updateSettings(changes: Partial<Settings>): Promise<void> {
      const previousSettings = store.getState();
      store.setState(changes);
      try {
        await records.write(RECORD_ID, store.getState());
      } catch (error) {
        store.setState(previousSettings);
        throw error;
      }
    },
  };
}
