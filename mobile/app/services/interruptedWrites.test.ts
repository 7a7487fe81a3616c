import {
  buildCandidate,
  buildSoundResponse,
  buildSpeciesInfo,
  FROG,
  OWL,
} from '@fernlark/dev/testing/factories';
import { addPendingRecording, loadServices } from '@fernlark/dev/testing/startServices';
import { createTestPhone } from '@fernlark/dev/testing/testPhone';
import { getListedCandidates } from '@fernlark/mobile/app/datatypes/candidate';
import { getReferencedPaths } from '@fernlark/mobile/app/datatypes/find';
import fc from 'fast-check';

jest.useFakeTimers();

async function getLastCandidate(services, find) {
  return (await services.repository.readIdentification(find)).candidates.at(-1);
}

const OPERATIONS = {
  create: (services, _find, phone) => addPendingRecording(services, phone),
  identify: (services, find) =>
    services.repository.applyResult(
      find.id,
      buildSoundResponse({ candidates: [buildCandidate(), buildCandidate({ ...OWL, rank: 2 })] }),
    ),
  editNotes: (services, find) => services.repository.updateFind(find.id, { notes: `${find.notes}x` }),
  chooseCandidate: async (services, find) =>
    find.species && services.repository.chooseCandidate(await getLastCandidate(services, find)),
  chooseByName: (services, find) =>
    services.repository.chooseSpeciesByName(find.id, {
      ...FROG,
      externalCode: null,
      speciesInfo: buildSpeciesInfo(),
    }),
  keepAnother: async (services, find) =>
    find.species && services.repository.addFindForCandidate(await getLastCandidate(services, find)),
  chat: (services, find) =>
    find.species && services.chat.sendMessage(find, services.chat.createQuestion(find.id, 'Diet?')),
  delete: (services, find) => services.deleteFind(find.id),
};

class KillError extends Error {}

/** A view of `phone` on which every write after the first `writeCount` fails, as if the app had been killed. */
function killAfterWrites(phone, writeCount) {
  let remainingCount = writeCount;
  const guardWrite =
    (write) =>
    (...writeArguments) =>
      remainingCount-- > 0 ? write(...writeArguments) : Promise.reject(new KillError());
  const { keyValueStore, mediaStore } = phone;
  return {
    ...phone,
    keyValueStore: {
      ...keyValueStore,
      setItem: guardWrite(keyValueStore.setItem),
      multiRemove: guardWrite(keyValueStore.multiRemove),
    },
    mediaStore: { ...mediaStore, put: guardWrite(mediaStore.put), remove: guardWrite(mediaStore.remove) },
  };
}

/** Runs `steps` until the kill, restarts, and returns what was committed before and what is found after. */
async function runUntilKill(steps, writeCount) {
  const phone = createTestPhone();
  const services = await loadServices(killAfterWrites(phone, writeCount));
  let wasKilled = false;
  try {
    for (const [name, findIndex] of [['create', 0], ...steps]) {
      const finds = services.storage.getFinds();
      await OPERATIONS[finds.length === 0 ? 'create' : name](
        services,
        finds[findIndex % finds.length],
        phone,
      );
    }
  } catch (error) {
    if (!(error instanceof KillError)) throw error;
    wasKilled = true;
  }
  const restarted = await loadServices(phone);
  await restarted.storage.sweepOrphans();
  return { phone, restarted, committedFinds: services.storage.getFinds(), wasKilled };
}

/** Kills each generated sequence at every one of its writes. */
function assertAfterEveryKill(assertion) {
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(3)), {
    minLength: 4,
    maxLength: 10,
  });
  return fc.assert(
    fc.asyncProperty(steps, async (steps) => {
      for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
        const outcome = await runUntilKill(steps, writeCount);
        await assertion(outcome);
        wasKilled = outcome.wasKilled;
      }
    }),
    { seed: 4, numRuns: 20 },
  );
}

test('no saved find is lost or changed', () =>
  assertAfterEveryKill(({ restarted, committedFinds }) => {
    expect(restarted.storage.getFinds()).toEqual(committedFinds);
  }));

test('every identified find has its chosen candidate', () =>
  assertAfterEveryKill(async ({ restarted }) => {
    for (const find of restarted.storage.getFinds().filter(({ status }) => status === 'identified')) {
      const { candidates } = await restarted.repository.readIdentification(find);
      expect(candidates.find(({ id }) => id === find.chosenCandidateId)?.scientificName).toBe(
        find.species.scientificName,
      );
    }
  }));

test('the stored files are exactly those that the finds refer to', () =>
  assertAfterEveryKill(async ({ phone, restarted }) => {
    expect(new Set(await phone.mediaStore.list())).toEqual(
      new Set(restarted.storage.getFinds().flatMap(getReferencedPaths)),
    );
  }));

test('every candidate photo exists', () =>
  assertAfterEveryKill(async ({ phone, restarted }) => {
    for (const find of restarted.storage.getFinds()) {
      const { candidates } = await restarted.repository.readIdentification(find);
      const listedPhotos = getListedCandidates(candidates, find.chosenCandidateId).map(
        ({ speciesInfo }) => speciesInfo.imageUrl,
      );
      expect(await phone.mediaStore.list()).toEqual(expect.arrayContaining(listedPhotos));
    }
  }));

test('no record outlives its find', () =>
  assertAfterEveryKill(({ phone, restarted }) => {
    const dependentKeys = [...phone.keyValueStore.entries.keys()].filter((key) =>
      /^(identification|chat):/.test(key),
    );
    expect(dependentKeys.filter((key) => !restarted.storage.getFind(key.split(':')[1]))).toEqual([]);
  }));
