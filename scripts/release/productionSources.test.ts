import { expect, test } from 'vitest';
import { findDevSources } from './productionSources';

test.each(['/dev/preview/index.ts', '../../../dev/functions.ts', '/node_modules/@fernlark/dev/cli.ts'])(
  'finds %s',
  (source) => {
    expect(findDevSources([source])).toEqual([source]);
  },
);

test.each(['/mobile/index.ts', '../../src/device/index.ts', '/node_modules/expo/src/dev/index.ts'])(
  'accepts %s',
  (source) => {
    expect(findDevSources([source])).toEqual([]);
  },
);
