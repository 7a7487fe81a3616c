import { buildIdentifiedFind, DOG, FROG, OWL, ROBIN } from '@fernlark/dev/testing/factories';
import { createPracticeRound, schedulePractice } from './practice';

const NOW = new Date('2027-01-10T12:00:00.000Z');

function buildDistinctFinds(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildIdentifiedFind(
      { ...ROBIN, scientificName: `Species ${index}` },
      { createdAt: new Date(index * 1000).toISOString(), ...overrides },
    ),
  );
}

test('one species is too few for a round', () => {
  expect(createPracticeRound([buildIdentifiedFind(ROBIN), buildIdentifiedFind(ROBIN)], NOW)).toEqual([]);
});

test('leaves out photos and low-confidence recordings', () => {
  const usableFinds = buildDistinctFinds(2);
  const otherFinds = [
    buildIdentifiedFind(DOG, { method: 'photo' }),
    buildIdentifiedFind({ ...OWL, confidence: 0.39 }),
  ];
  const round = createPracticeRound([...usableFinds, ...otherFinds], NOW);
  expect(new Set(round.map(({ find }) => find))).toEqual(new Set(usableFinds));
});

test('a round has at most ten questions', () => {
  expect(createPracticeRound(buildDistinctFinds(15), NOW)).toHaveLength(10);
});

test('a question offers four different species, the right one among them', () => {
  const [{ find, options }] = createPracticeRound(buildDistinctFinds(8), NOW);
  expect(new Set(options.map(({ species }) => species.scientificName)).size).toBe(4);
  expect(options).toContain(find);
});

test('does not offer another animal of the same recording as a wrong answer', () => {
  const [robin, owl] = [ROBIN, OWL].map((names) =>
    buildIdentifiedFind(names, { createdAt: NOW.toISOString() }),
  );
  const round = createPracticeRound([robin, owl, ...buildDistinctFinds(2)], NOW);
  expect(round.find(({ find }) => find === robin).options).not.toContain(owl);
});

test('a missed call is in the next round, ahead of many new ones', () => {
  const missed = buildIdentifiedFind(FROG);
  missed.practice = schedulePractice(missed, false, NOW);
  expect(createPracticeRound([...buildDistinctFinds(500), missed], NOW).map(({ find }) => find)).toContain(
    missed,
  );
});

test('each right answer doubles the interval', () => {
  const find = buildIdentifiedFind(ROBIN, { practice: { streak: 2, dueAt: NOW.toISOString() } });
  expect(schedulePractice(find, true, NOW)).toEqual({ streak: 3, dueAt: '2027-01-14T12:00:00.000Z' });
});
