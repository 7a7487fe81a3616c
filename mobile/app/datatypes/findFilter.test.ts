import { buildFind, buildIdentifiedFind, DOG, FROG } from '@fernlark/dev/testing/factories';
import { EMPTY_FILTER, filterFinds, groupFindsByDay } from './findFilter';

const warbler = buildIdentifiedFind({
  commonName: 'Rüppell’s Warbler',
  scientificName: 'Curruca ruppeli',
  taxonGroup: 'bird',
});
const frog = buildIdentifiedFind(FROG, { notes: 'By the mill-pond (north)' });
const dog = buildIdentifiedFind(DOG, { method: 'photo' });
const finds = [warbler, frog, dog, buildFind()];

test.each([
  [{ method: 'photo' }, [dog]],
  [{ taxonGroup: 'amphibian' }, [frog]],
  [{ method: 'photo', taxonGroup: 'amphibian' }, []],
  [{ query: "ruppell's" }, [warbler]],
  [{ query: 'CANIS' }, [dog]],
  [{ query: ' frog  mill pond ' }, [frog]],
  [{ query: '(north' }, [frog]],
])('filters by %j', (filter, expectedFinds) => {
  expect(filterFinds(finds, { ...EMPTY_FILTER, ...filter })).toEqual(expectedFinds);
});

test('starts a group at each local midnight', () => {
  const dates = [new Date(2027, 0, 2, 23, 59), new Date(2027, 0, 2, 0, 0), new Date(2027, 0, 1, 23, 59)];
  const items = groupFindsByDay(dates.map((date) => buildFind({ createdAt: date.toISOString() })));
  expect(items.map(({ type }) => type)).toEqual(['day', 'find', 'find', 'day', 'find']);
});
