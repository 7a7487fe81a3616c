const path = require('node:path');

// The platform presets lack the default preset's Babel options, which stand in for a Babel config file.
const SOURCE_PATTERN = '\\.[jt]sx?$';
const [, babelOptions] = require('jest-expo/jest-preset').transform[SOURCE_PATTERN];

const ESM_PACKAGES = ['firebase', '@firebase', '@shopify/flash-list', 'fast-xml-builder', 'geolib'];

/** Every test runs once per platform, because React Native resolves different files for each. */
function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [firstIgnorePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  const babelTransform = ['babel-jest', { ...babelOptions, caller: { ...babelOptions.caller, platform } }];
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/app/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [path.join(__dirname, '../dev/testing/jestSetup.ts')],
    transform: { ...preset.transform, [SOURCE_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      firstIgnorePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The same source file that Metro resolves; the CommonJS build logs worklet errors.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
