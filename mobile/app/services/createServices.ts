import type { Units } from '@fernlark/contract';
import type { AppDependencies } from '@fernlark/mobile/app/dependencies';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createApiClient } from './apiClient';
import { createCaptureService } from './captureService';
import { createChatService } from './chatService';
import { createEntitlementService } from './entitlementService';
import { createFindIdentifier } from './findIdentifier';
import { createFindRepository } from './findRepository';
import { createFindStorage } from './findStorage';
import { createHttpClient } from './httpClient';
import { createIdentificationQueue } from './identificationQueue';
import { createLocationService } from './locationService';
import { createPlaybackService } from './playbackService';
import { queryKeys } from './queryKeys';
import { createSettingsService } from './settingsService';
import { createShareService } from './shareService';

export type Services = ReturnType<typeof createServices>;

/** Builds the services and connects them to each other and to the app's lifecycle. */
export function createServices(dependencies: AppDependencies, defaultUnits: Units) {
  const { connectivityMonitor, billingClient, crashReporter, mediaStore, fileSharer } = dependencies;
  // Most queries read local storage, so none waits for a connection.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  const connectivity = createStore(() => ({ isOnline: true }));
  const settings = createSettingsService(defaultUnits, dependencies);
  const storage = createFindStorage(dependencies);
  const repository = createFindRepository(storage, dependencies);
  const httpClient = createHttpClient(dependencies);
  const entitlement = createEntitlementService(httpClient, dependencies);
  const api = createApiClient(httpClient, entitlement);
  const playback = createPlaybackService(dependencies);
  const queue = createIdentificationQueue({
    storage,
    identifyFind: createFindIdentifier({ ...dependencies, api, repository, settings }),
    canSendAutomatically: () =>
      connectivity.getState().isOnline && entitlement.store.getState().access === 'granted',
  });

  function refreshAndSendPending(): void {
    void entitlement.refresh();
    queue.resetBackoff();
  }

  function clearTemporaryFiles(): void {
    mediaStore.clearTemporaryFiles();
    fileSharer.removeSharedFile();
  }

  return {
    dependencies,
    queryClient,
    connectivity,
    settings,
    storage,
    repository,
    entitlement,
    api,
    playback,
    queue,
    location: createLocationService(dependencies.locationProvider),
    capture: createCaptureService(repository, dependencies),
    share: createShareService(dependencies),
    chat: createChatService({
      ...dependencies,
      api,
      storage,
      settings,
      onMessagesChange: (findId, messages) => queryClient.setQueryData(queryKeys.chat(findId), messages),
    }),

    /** Rejects when the finds cannot be read; the app then shows an error instead of an empty log. */
    async load(): Promise<void> {
      await Promise.all([settings.load(), entitlement.load(), storage.load()]);
      // No screen is open yet, so every temporary file is left over from an earlier run.
      try {
        clearTemporaryFiles();
      } catch (error) {
        crashReporter.reportError(error, 'clearTemporaryFiles');
      }
    },

    /** Starts the background work after `load`, and returns the function that stops it. */
    start(): () => void {
      const stopFunctions = [
        billingClient.addPurchaseListener(() => void entitlement.refresh()),
        connectivityMonitor.addListener((isOnline) => {
          const hasReconnected = isOnline && !connectivity.getState().isOnline;
          connectivity.setState({ isOnline });
          if (hasReconnected) refreshAndSendPending();
        }),
        entitlement.store.subscribe(({ access }, previous) => {
          if (access === 'granted' && previous.access !== 'granted') queue.resetBackoff();
        }),
        queue.clearRetryTimer,
      ];
      refreshAndSendPending();
      storage.sweepOrphans().catch((error) => crashReporter.reportError(error, 'sweepOrphans'));
      return () => stopFunctions.forEach((stop) => stop());
    },

    handleResume(): void {
      connectivityMonitor.refresh().catch((error) => crashReporter.reportError(error, 'refreshConnectivity'));
      refreshAndSendPending();
    },

    async retryFind(findId: string): Promise<void> {
      await repository.updateFind(findId, ({ status }) =>
        status === 'failed' ? { status: 'pending', failureReason: null, backgroundSound: null } : {},
      );
      queue.sendNow(findId);
    },

    async deleteFind(findId: string): Promise<void> {
      if (playback.store.getState().findId === findId) playback.stop();
      queue.suspendFind(findId);
      await storage.deleteFind(findId).finally(() => queue.resumeFind(findId));
      fileSharer.removeSharedFile();
    },

    async deleteAllData(): Promise<void> {
      await storage.deleteAllFinds();
      clearTemporaryFiles();
    },
  };
}
