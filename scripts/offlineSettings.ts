/** Environment variables that keep the libraries and tools from contacting any host. */
export const OFFLINE_ENVIRONMENT = {
  /** Google's auth library otherwise probes the cloud metadata server for credentials. */
  METADATA_SERVER_DETECTION: 'none',
  ORT_DISABLE_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** For the Firebase CLI and for Expo's commands outside a terminal. `CI` also turns off Metro's watch mode. */
export const OFFLINE_TOOL_ENVIRONMENT = {
  ...OFFLINE_ENVIRONMENT,
  /** Skips the Firebase CLI's message of the day. */
  CI: 'true',
  /** The Functions emulator runs `npm show firebase-functions` at start. */
  npm_config_offline: 'true',
  /** `expo start` otherwise downloads React Native DevTools. */
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const OFFLINE_CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];
