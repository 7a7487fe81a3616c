import type { KeyValueStore } from '@fernlark/mobile/app/dependencies';
import { z } from 'zod';

/** The version of the stored format. A change to a stored schema raises it and adds a migration here. */
const SCHEMA_VERSION = 1;

/** Stores records of one type as JSON, under the key `<type>:<id>`. */
export function createRecordStore<Value>(
  keyValueStore: KeyValueStore,
  type: string,
  schema: z.ZodType<Value>,
) {
  const keyPrefix = `${type}:`;
  const envelopeSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), value: schema });

  function parseRecord(json: string): Value {
    return envelopeSchema.parse(JSON.parse(json)).value;
  }

  async function listIds(): Promise<string[]> {
    const keys = await keyValueStore.getAllKeys();
    return keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length));
  }

  return {
    listIds,

    /** Resolves to null for a missing record, and rejects for one that cannot be read or parsed. */
    async read(id: string): Promise<Value | null> {
      const [entry] = await keyValueStore.multiGet([keyPrefix + id]);
      const json = entry?.[1] ?? null;
      return json === null ? null : parseRecord(json);
    },

    /** A record that fails to parse is left in storage and listed in `unreadableIds`. */
    async readAll(): Promise<{ values: Value[]; unreadableIds: string[] }> {
      const entries = await keyValueStore.multiGet((await listIds()).map((id) => keyPrefix + id));
      const values: Value[] = [];
      const unreadableIds: string[] = [];
      for (const [key, json] of entries) {
        try {
          values.push(parseRecord(json ?? ''));
        } catch {
          unreadableIds.push(key.slice(keyPrefix.length));
        }
      }
      return { values, unreadableIds };
    },

    write(id: string, value: Value): Promise<void> {
      return keyValueStore.setItem(keyPrefix + id, JSON.stringify({ schemaVersion: SCHEMA_VERSION, value }));
    },

    async remove(ids: string[]): Promise<void> {
      if (ids.length > 0) await keyValueStore.multiRemove(ids.map((id) => keyPrefix + id));
    },
  };
}
