import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/**'];

const DEV_IMPORTS = {
  group: ['@fernlark/dev', '@fernlark/dev/**', '**/dev/**'],
  message: 'Production code must not import dev/.',
};
const PARENT_IMPORTS = { group: ['../*'], message: 'Use an absolute @fernlark/… import.' };
const DEVICE_IMPORTS = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', '@react-native*/**'],
  message: 'Services and datatypes must not import React Native.',
};

function getLayerImports(...layers) {
  return {
    group: layers.map((layer) => `@fernlark/mobile/app/${layer}/**`),
    message: 'Dependencies point one way: screens, components and services, datatypes, contract.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, PARENT_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig([
  { ignores: ['**/dist', '**/.expo', '.cache', 'test-results', 'mobile/android', 'mobile/ios'] },
  expoConfig,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended],
    // tsc reports unresolved imports, and these rules parse every imported package.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports(['contract/**', 'functions/**', 'mobile/**']),
  restrictImports(['mobile/app/{components,hooks,native}/**'], getLayerImports('screens')),
  restrictImports(
    ['mobile/app/services/**'],
    DEVICE_IMPORTS,
    getLayerImports('screens', 'components', 'hooks'),
  ),
  restrictImports(
    ['mobile/app/datatypes/**'],
    DEVICE_IMPORTS,
    getLayerImports('screens', 'components', 'hooks', 'services', 'native'),
  ),
]);
