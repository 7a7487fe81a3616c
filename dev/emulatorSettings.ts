// Expo bundles import this module too, so it has no Node imports.

/** The `demo-` prefix keeps the Firebase tools away from real projects. */
export const EMULATOR_PROJECT_ID = 'demo-fernlark';
const FUNCTIONS_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';

/** Added to every development port, so that several runs can share a machine. Use a multiple of 10. */
export const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

export const AUTH_EMULATOR_PORT = 19_000 + PORT_OFFSET;
export const FUNCTIONS_EMULATOR_PORT = 19_001 + PORT_OFFSET;

export function getAuthEmulatorUrl(host: string): string {
  return `http://${host}:${AUTH_EMULATOR_PORT}`;
}

export function getFunctionsEmulatorUrl(host: string): string {
  return `http://${host}:${FUNCTIONS_EMULATOR_PORT}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;
}
