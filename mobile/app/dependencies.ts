import type { PurchaseProof } from '@fernlark/contract';
import type { ComponentType, ReactElement } from 'react';
import type { GalleryOrigin } from './datatypes/find';
import type { MapRegion, Size } from './datatypes/mapRegion';
import type { Position } from './datatypes/position';

type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** Files by relative path. An absolute path would break, because iOS moves the directory on updates. */
export interface MediaStore {
  /** Writes the bytes, or moves the temporary file in. The file appears whole or not at all. */
  put: (path: string, source: Uint8Array<ArrayBuffer> | { temporaryUri: string }) => Promise<void>;
  /** Resolves to null for a missing file. */
  get: (path: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  /** Ignores a missing file. */
  remove: (path: string) => Promise<void>;
  list: () => Promise<string[]>;
  uri: (path: string) => string;
  /** Deletes a file of the recorder, the camera or the photo library. Ignores a missing file. */
  removeTemporaryFile: (uri: string) => void;
  /** Deletes all such files. Call only while no capture is in progress. */
  clearTemporaryFiles: () => void;
}

export interface CrashReporter {
  reportError: (error: unknown, context: string) => void;
}

export interface AuthSession {
  /** Signs in anonymously on first use. */
  getIdToken: (forceRefresh: boolean) => Promise<string>;
}

export interface SubscriptionPlan {
  title: string;
  /** The recurring price, formatted by the store. */
  displayPrice: string;
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

export interface BillingClient {
  /** Resolves to null when the store does not offer the product. */
  getPlan: () => Promise<SubscriptionPlan | null>;
  /** Rejects when the store cannot be reached. */
  getPurchases: () => Promise<{ proofs: PurchaseProof[]; isAwaitingApproval: boolean }>;
  purchase: () => Promise<'purchased' | 'cancelled' | 'awaitingApproval'>;
  restore: () => Promise<'completed' | 'cancelled'>;
  /** Call after the server has verified the purchases. */
  finishPurchases: () => Promise<void>;
  openSubscriptionManagement: () => Promise<void>;
  /** Reports renewals, approvals and other purchases that arrive by themselves. */
  addPurchaseListener: (listener: () => void) => Unsubscribe;
}

export interface AudioRecorder {
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
  start: () => Promise<void>;
  /** `durationSec` is 0 after a stop. `levelDb` is in dBFS. */
  getStatus: () => { isRecording: boolean; durationSec: number; levelDb: number };
  /** Resolves to the URI of a temporary file, or to null when the recorder could not finish the file. */
  stop: () => Promise<string | null>;
}

export type PlayerEvent =
  { type: 'progress'; positionSec: number } | { type: 'stopped' } | { type: 'failed' };

export interface AudioPlayer {
  /** Returns a function that stops the playback; no event follows it. */
  play: (uri: string, startSec: number, listener: (event: PlayerEvent) => void) => Unsubscribe;
}

export interface LocationProvider {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** May reject, and may never settle. */
  getCurrentPosition: () => Promise<Position>;
  /** A recent position from the system's cache. */
  getLastKnownPosition: () => Promise<Position | null>;
}

export interface ConnectivityMonitor {
  /** Reports the current state soon after the call, and then each change. */
  addListener: (listener: (isOnline: boolean) => void) => Unsubscribe;
  refresh: () => Promise<void>;
}

export interface PickedPhoto {
  uri: string;
  origin: GalleryOrigin;
}

export interface PreparedPhoto {
  uri: string;
  thumbnailUri: string;
  aspectRatio: number;
}

export interface PhotoLibrary {
  /** Resolves to null when the user cancels. */
  pickPhoto: () => Promise<PickedPhoto | null>;
  /** The pick that was lost because Android destroyed the activity behind the picker. */
  getInterruptedPick: () => Promise<PickedPhoto | null>;
  /** Writes an upright JPEG within the upload size and a thumbnail, both without metadata. */
  preparePhoto: (uri: string) => Promise<PreparedPhoto>;
}

export interface FileSharer {
  shareFile: (fileName: string, mimeType: string, content: Uint8Array<ArrayBuffer> | string) => Promise<void>;
  /** Deletes the copy that the last share left for the receiving app. */
  removeSharedFile: () => void;
}

export interface MapMarker {
  /** Changes whenever the marker's content changes. */
  key: string;
  position: Position;
  accessibilityLabel: string;
  /** `onImageLoad` lets a map that draws markers as bitmaps take a new snapshot. */
  renderContent: (onImageLoad?: () => void) => ReactElement;
  onPress?: () => void;
}

export interface MapSurfaceProps {
  size: Size;
  /** The map moves to this region whenever the object changes; the user pans freely in between. */
  targetRegion: MapRegion;
  markers: MapMarker[];
  isInteractive: boolean;
  onRegionChange?: (region: MapRegion) => void;
  onPress?: () => void;
}

/** What an entry point passes to `createApp`. */
export interface AppDependencies {
  functionsUrl: string;
  authSession: AuthSession;
  keyValueStore: KeyValueStore;
  mediaStore: MediaStore;
  crashReporter: CrashReporter;
  billingClient: BillingClient;
  /** A hook, because expo-audio ties a recorder to a component's lifetime. */
  useAudioRecorder: () => AudioRecorder;
  audioPlayer: AudioPlayer;
  locationProvider: LocationProvider;
  connectivityMonitor: ConnectivityMonitor;
  photoLibrary: PhotoLibrary;
  fileSharer: FileSharer;
  MapSurface: ComponentType<MapSurfaceProps>;
  createId: () => string;
}
