import type { BackgroundSound, FeatureMark, Species } from '@fernlark/contract';
import {
  getChoiceFields,
  getListedCandidates,
  getSpeciesPhotoPath,
  type Candidate,
  type Identification,
  type ReceivedCandidate,
} from '@fernlark/mobile/app/datatypes/candidate';
import { getFilePaths, type Find } from '@fernlark/mobile/app/datatypes/find';
import type { AppDependencies } from '@fernlark/mobile/app/dependencies';
import { toByteArray } from 'base64-js';
import type { FindStorage } from './findStorage';

/** The fields of either identification response. */
export interface IdentificationResult {
  candidates: ReceivedCandidate[];
  featureMarks?: FeatureMark[];
  spectrogramUrl?: string;
  durationSec?: number;
  backgroundSound?: BackgroundSound | null;
}

export type FindRepository = ReturnType<typeof createFindRepository>;

const EMPTY_IDENTIFICATION: Identification = { candidates: [], featureMarks: [] };

/** The edits of a find. Each is dropped when the find has been deleted in the meantime. */
export function createFindRepository(
  storage: FindStorage,
  { mediaStore, createId }: Pick<AppDependencies, 'mediaStore' | 'createId'>,
) {
  function editFind(findId: string, edit: (find: Find) => Promise<void>): Promise<void> {
    return storage.runExclusive(async () => {
      const find = storage.getFind(findId);
      if (find) await edit(find);
    });
  }

  async function putDataUrl(path: string, dataUrl: string): Promise<string> {
    await mediaStore.put(path, new Uint8Array(toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1))));
    return path;
  }

  async function storeCandidate(findId: string, received: ReceivedCandidate): Promise<Candidate> {
    const { imageUrl } = received.speciesInfo;
    const photoPath = imageUrl && (await putDataUrl(getSpeciesPhotoPath(received.scientificName), imageUrl));
    return { ...received, findId, speciesInfo: { ...received.speciesInfo, imageUrl: photoPath } };
  }

  async function readIdentification(find: Find): Promise<Identification> {
    // A find that is not identified can have a record left by an interrupted write.
    if (find.status !== 'identified') return EMPTY_IDENTIFICATION;
    const identification = await storage.identificationRecords.read(find.id);
    if (!identification) throw new Error(`The identification record of find ${find.id} is missing.`);
    return identification;
  }

  async function writeIdentified(
    find: Find,
    identification: Identification,
    chosen: Candidate,
  ): Promise<void> {
    await storage.identificationRecords.write(find.id, identification);
    const speciesPhotoPaths = identification.candidates.flatMap(
      ({ speciesInfo }) => speciesInfo.imageUrl ?? [],
    );
    await storage.writeFind({ ...find, speciesPhotoPaths, ...getChoiceFields(chosen) });
  }

  async function copyFile(sourcePath: string, targetPath: string): Promise<string> {
    const bytes = await mediaStore.get(sourcePath);
    if (!bytes) throw new Error(`Media file ${sourcePath} is missing.`);
    await mediaStore.put(targetPath, bytes);
    return targetPath;
  }

  return {
    readIdentification,

    /** `temporaryUris` maps each of the find's paths to the file that moves there. */
    addFind: (find: Find, temporaryUris: Record<string, string>) =>
      storage.runExclusive(async () => {
        for (const [path, temporaryUri] of Object.entries(temporaryUris)) {
          const wasMovedBefore = (await mediaStore.get(path)) !== null;
          if (!wasMovedBefore) await mediaStore.put(path, { temporaryUri });
        }
        await storage.writeFind(find);
      }),

    /** Pass a function when the changes depend on the find's state at the time of the write. */
    updateFind: (findId: string, changes: Partial<Find> | ((find: Find) => Partial<Find>)) =>
      editFind(findId, (find) =>
        storage.writeFind({ ...find, ...(typeof changes === 'function' ? changes(find) : changes) }),
      ),

    /** Applies a result once: it is dropped unless the find is still pending. */
    applyResult: (findId: string, result: IdentificationResult) =>
      editFind(findId, async (pendingFind) => {
        if (pendingFind.status !== 'pending') return;
        const { spectrogramUrl, durationSec = null, backgroundSound = null, featureMarks = [] } = result;
        const spectrogramPath = spectrogramUrl
          ? await putDataUrl(getFilePaths(findId).spectrogram, spectrogramUrl)
          : null;
        const find = { ...pendingFind, spectrogramPath, durationSec };
        const candidates: Candidate[] = [];
        for (const received of result.candidates) candidates.push(await storeCandidate(findId, received));
        if (candidates[0]) await writeIdentified(find, { candidates, featureMarks }, candidates[0]);
        else
          await storage.writeFind({ ...find, status: 'failed', failureReason: 'noAnimal', backgroundSound });
      }),

    chooseCandidate: (candidate: Candidate) =>
      editFind(candidate.findId, async (find) => {
        if (find.chosenCandidateId !== candidate.id)
          await storage.writeFind({ ...find, ...getChoiceFields(candidate) });
      }),

    chooseSpeciesByName: (findId: string, species: Species) =>
      editFind(findId, async (find) => {
        const { candidates, featureMarks } = await readIdentification(find);
        // When the model also detected the species, the manual choice keeps that span.
        const modelCandidate = candidates.find(
          ({ scientificName }) => scientificName === species.scientificName,
        );
        const fields = {
          id: createId(),
          rank: 0,
          confidence: null,
          startSec: modelCandidate?.startSec ?? null,
          endSec: modelCandidate?.endSec ?? null,
          isUnusualHere: false,
        };
        const chosen = await storeCandidate(findId, { ...species, ...fields });
        // The previous pick stays in the record, because the find refers to it until the last write.
        const keptCandidates = getListedCandidates(candidates, find.chosenCandidateId);
        await writeIdentified(find, { candidates: [chosen, ...keptCandidates], featureMarks }, chosen);
      }),

    /** Keeps another animal of a recording as a find of its own, with its own copy of the files. */
    async addFindForCandidate(candidate: Candidate): Promise<string> {
      const id = createId();
      const paths = getFilePaths(id);
      await editFind(candidate.findId, async (source) => {
        const { candidates } = await readIdentification(source);
        const find: Find = {
          ...source,
          id,
          mediaPath: await copyFile(source.mediaPath, paths.sound),
          spectrogramPath:
            source.spectrogramPath && (await copyFile(source.spectrogramPath, paths.spectrogram)),
        };
        const copies = candidates.map((other) => ({ ...other, findId: id }));
        await writeIdentified(find, { candidates: copies, featureMarks: [] }, candidate);
      });
      return id;
    },
  };
}
