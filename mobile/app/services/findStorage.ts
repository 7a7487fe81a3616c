import { identificationSchema } from '@fernlark/mobile/app/datatypes/candidate';
import { chatMessageSchema } from '@fernlark/mobile/app/datatypes/chatMessage';
import { findSchema, getFilePaths, getReferencedPaths, type Find } from '@fernlark/mobile/app/datatypes/find';
import type { AppDependencies } from '@fernlark/mobile/app/dependencies';
import PQueue from 'p-queue';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createRecordStore } from './recordStore';

export type FindStorage = ReturnType<typeof createFindStorage>;

function compareNewestFirst(first: Find, second: Find): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? 1 : -1;
}

/**
 * Holds the finds in memory and in storage. The find record is the commit point: writers store its
 * files and dependent records first, and deletion removes it first, so that an interruption leaves at
 * most orphans, which `sweepOrphans` removes.
 */
export function createFindStorage({
  keyValueStore,
  mediaStore,
  crashReporter,
}: Pick<AppDependencies, 'keyValueStore' | 'mediaStore' | 'crashReporter'>) {
  const findRecords = createRecordStore(keyValueStore, 'find', findSchema);
  const identificationRecords = createRecordStore(keyValueStore, 'identification', identificationSchema);
  const chatRecords = createRecordStore(keyValueStore, 'chat', z.array(chatMessageSchema));
  const dependentRecords = [identificationRecords, chatRecords];

  const writeQueue = new PQueue({ concurrency: 1 });
  const store = createStore(() => ({ revision: 0, unreadableIds: [] as string[] }));
  const findsById = new Map<string, Find>();
  let sortedFinds: readonly Find[] | null = null;

  function publishChange(): void {
    sortedFinds = null;
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function getFinds(): readonly Find[] {
    sortedFinds ??= [...findsById.values()].sort(compareNewestFirst);
    return sortedFinds;
  }

  /** An unreadable find keeps its own files, and all species photos, since it may refer to any. */
  async function removeUnreferencedFiles(paths: string[]): Promise<void> {
    const { unreadableIds } = store.getState();
    const keptPaths = new Set([
      ...getFinds().flatMap(getReferencedPaths),
      ...unreadableIds.flatMap((id) => Object.values(getFilePaths(id))),
    ]);
    for (const path of paths) {
      const isProtectedPhoto = unreadableIds.length > 0 && path.startsWith('species-');
      if (!keptPaths.has(path) && !isProtectedPhoto) await mediaStore.remove(path);
    }
  }

  async function removeOrphans(): Promise<void> {
    const { unreadableIds } = store.getState();
    for (const records of dependentRecords) {
      const ids = await records.listIds();
      await records.remove(ids.filter((id) => !findsById.has(id) && !unreadableIds.includes(id)));
    }
    await removeUnreferencedFiles(await mediaStore.list());
  }

  /** Runs read-modify-write operations one at a time. */
  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return writeQueue.add(operation);
  }

  return {
    store,
    identificationRecords,
    chatRecords,
    runExclusive,
    /** Newest first. The array changes identity only when a find changes. */
    getFinds,
    getFind: (findId: string): Find | undefined => findsById.get(findId),

    load: () =>
      runExclusive(async () => {
        const { values, unreadableIds } = await findRecords.readAll();
        for (const find of values) findsById.set(find.id, find);
        if (unreadableIds.length > 0) {
          crashReporter.reportError(
            new Error(`Unreadable find records: ${unreadableIds.join(', ')}`),
            'loadFinds',
          );
        }
        store.setState({ unreadableIds });
        publishChange();
      }),

    /** Call only after `load` has succeeded. */
    sweepOrphans: () => runExclusive(removeOrphans),

    /** Call inside `runExclusive`. Validation keeps out a record that the next launch could not read. */
    async writeFind(find: Find): Promise<void> {
      await findRecords.write(find.id, findSchema.parse(find));
      findsById.set(find.id, find);
      publishChange();
    },

    deleteFind: (findId: string) =>
      runExclusive(async () => {
        const find = findsById.get(findId);
        if (!find) return;
        await findRecords.remove([findId]);
        findsById.delete(findId);
        publishChange();
        for (const records of dependentRecords) await records.remove([findId]);
        await removeUnreferencedFiles([...Object.values(getFilePaths(findId)), ...find.speciesPhotoPaths]);
      }),

    deleteAllFinds: () =>
      runExclusive(async () => {
        await findRecords.remove(await findRecords.listIds());
        findsById.clear();
        store.setState({ unreadableIds: [] });
        publishChange();
        await removeOrphans();
      }),
  };
}
