import { defineConfig } from 'vitest/config';
import { OFFLINE_ENVIRONMENT } from './scripts/offlineSettings';

const NODE_SOURCE = '{contract,functions,scripts,dev/server}/**';
const GENERATED = ['**/node_modules/**', '**/dist/**'];

/** Tests of the Node code. The file suffix selects the project; the app's tests run on Jest. */
export default defineConfig({
  test: {
    env: OFFLINE_ENVIRONMENT,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [`${NODE_SOURCE}/*.test.ts`],
          exclude: [...GENERATED, '**/*.{emulator,model,rules}.test.ts'],
        },
      },
      ...['emulator', 'model', 'rules'].map((name) => ({
        extends: true as const,
        test: { name, include: [`${NODE_SOURCE}/*.${name}.test.ts`], exclude: GENERATED },
      })),
    ],
  },
});
