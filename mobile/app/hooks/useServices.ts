import type { Find } from '@fernlark/mobile/app/datatypes/find';
import type { Services } from '@fernlark/mobile/app/services/createServices';
import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext.');
  return services;
}

export function useFinds(): readonly Find[] {
  const { storage } = useServices();
  return useStore(storage.store, storage.getFinds);
}

/** A deleted find keeps its last value, so that its screen stays whole during the closing animation. */
export function useFind(findId: string): Find {
  const { storage } = useServices();
  const storedFind = useStore(storage.store, () => storage.getFind(findId));
  const [lastFind, setLastFind] = useState(storedFind);
  if (storedFind && storedFind !== lastFind) setLastFind(storedFind);
  if (!lastFind) throw new Error(`No find has the id ${findId}.`);
  return storedFind ?? lastFind;
}

export function useSettings() {
  return useStore(useServices().settings.store);
}

export function useEntitlement() {
  return useStore(useServices().entitlement.store);
}

export function useIsOnline(): boolean {
  return useStore(useServices().connectivity, ({ isOnline }) => isOnline);
}

/** Whether the find's request is running, and why its last attempt left it pending. */
export function useQueueStatus(findId: string) {
  const { store } = useServices().queue;
  const isSending = useStore(store, ({ activeFindId }) => activeFindId === findId);
  const lastFailure = useStore(store, ({ failures }) => failures[findId]?.reason);
  return { isSending, failureReason: isSending || lastFailure === 'cancelled' ? undefined : lastFailure };
}

export function useMediaUri(path: string | null): string | null {
  const { mediaStore } = useServices().dependencies;
  return path === null ? null : mediaStore.uri(path);
}
