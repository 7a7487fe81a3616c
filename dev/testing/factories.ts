import type {
  IdentifiedCandidate,
  IdentifyPhotoResponse,
  IdentifySoundResponse,
  SpeciesInfo,
} from '@fernlark/contract';
import { createPendingFind, type Find } from '@fernlark/mobile/app/datatypes/find';
import { randomUUID } from 'node:crypto';

const IMAGE_DATA_URL = 'data:image/webp;base64,UklGRg==';
export const LONDON = { latitude: 51.5072, longitude: -0.1276 };

export const ROBIN = {
  commonName: 'European Robin',
  scientificName: 'Erithacus rubecula',
  taxonGroup: 'bird',
} as const;
export const OWL = { commonName: 'Tawny Owl', scientificName: 'Strix aluco', taxonGroup: 'bird' } as const;
export const FROG = {
  commonName: 'Common Frog',
  scientificName: 'Rana temporaria',
  taxonGroup: 'amphibian',
} as const;
export const DOG = { commonName: 'Dog', scientificName: 'Canis familiaris', taxonGroup: 'mammal' } as const;

export function buildSpeciesInfo(overrides: Partial<SpeciesInfo> = {}): SpeciesInfo {
  return {
    keyFacts: ['About {14 cm} long.', 'It eats worms and berries.', 'It holds a territory all year.'],
    keyFactTopics: ['size', 'diet', 'behaviour'],
    habitat: 'It lives in woods and gardens.',
    observationTips: ['Watch freshly dug soil.', 'Listen under street lamps at night.'],
    voice: null,
    lookAlikes: null,
    caution: null,
    imageUrl: IMAGE_DATA_URL,
    imageCredit: { author: 'Test author', licence: 'CC BY 4.0', pageUrl: 'https://example.test/photo' },
    ...overrides,
  };
}

export function buildCandidate(overrides: Partial<IdentifiedCandidate> = {}): IdentifiedCandidate {
  return {
    id: randomUUID(),
    ...ROBIN,
    externalCode: null,
    rank: 1,
    confidence: 0.82,
    startSec: 0,
    endSec: 5,
    isUnusualHere: false,
    speciesInfo: buildSpeciesInfo(),
    ...overrides,
  };
}

export function buildSoundResponse(overrides: Partial<IdentifySoundResponse> = {}): IdentifySoundResponse {
  return {
    candidates: [buildCandidate()],
    durationSec: 10,
    spectrogramUrl: IMAGE_DATA_URL,
    backgroundSound: null,
    ...overrides,
  };
}

export function buildPhotoResponse(overrides: Partial<IdentifyPhotoResponse> = {}): IdentifyPhotoResponse {
  const candidate = buildCandidate({ ...DOG, startSec: null, endSec: null });
  const mark = { id: randomUUID(), candidateId: candidate.id, label: 'Head', x: 0.2, y: 0.2, w: 0.3, h: 0.3 };
  return { candidates: [candidate], featureMarks: [mark], ...overrides };
}

/** A find record alone, without files or an identification record. It is pending unless it has a `species`. */
export function buildFind(overrides: Partial<Find> = {}): Find {
  const find = createPendingFind(overrides.id ?? randomUUID(), overrides.method ?? 'sound', new Date());
  const identifiedFields = overrides.species
    ? { status: 'identified' as const, chosenCandidateId: randomUUID() }
    : {};
  return { ...find, ...identifiedFields, ...overrides };
}

export function buildIdentifiedFind(names: object = ROBIN, overrides: Partial<Find> = {}): Find {
  return buildFind({ species: { confidence: 0.82, photoPath: null, ...names }, ...overrides });
}
