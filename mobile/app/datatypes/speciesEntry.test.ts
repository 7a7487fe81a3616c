import { buildFind, buildIdentifiedFind, OWL, ROBIN } from '@fernlark/dev/testing/factories';
import { listSpecies } from './speciesEntry';

test('lists each species once, with its count and its oldest find', () => {
  const [owl, oldestRobin] = [buildIdentifiedFind(OWL), buildIdentifiedFind(ROBIN)];
  expect(listSpecies([buildIdentifiedFind(ROBIN), buildFind(), owl, oldestRobin])).toEqual([
    { firstFind: owl, findCount: 1 },
    { firstFind: oldestRobin, findCount: 2 },
  ]);
});
