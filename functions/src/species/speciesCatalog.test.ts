import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { speciesSchema, taxonGroupSchema, type TaxonGroup } from '@fernlark/contract';
import {
  createGroupProfile,
  OWL_PHOTO,
  OWLET_PROFILE,
  PROFILES,
  TABLE,
  TAWNY_OWL_PROFILE,
} from '@fernlark/dev/server/testing/speciesFixture';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { getAssetDirectories } from '../assetDirectories';
import { loadSpeciesCatalog } from './speciesCatalog';
import { getBundledPhotoPath } from './speciesPhotos';
import { getTableFilePath } from './speciesTable';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'species-'));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

async function writeDataFile(filePath: string, content: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

async function loadTestCatalog(table = TABLE, profiles = PROFILES) {
  const directories = getAssetDirectories(await mkdtemp(path.join(temporaryDirectory, 'root-')));
  for (const group of taxonGroupSchema.options) {
    await writeDataFile(
      getTableFilePath(directories.dataDirectory, group),
      JSON.stringify(table[group] ?? []),
    );
    for (const profile of profiles[group] ?? []) {
      const filePath = path.join(
        directories.dataDirectory,
        'profiles',
        group,
        `${profile.scientificName}.json`,
      );
      await writeDataFile(filePath, JSON.stringify(profile));
    }
  }
  await writeDataFile(
    path.join(directories.dataDirectory, 'popularGroups', 'owlet.json'),
    JSON.stringify(OWLET_PROFILE),
  );
  await writeDataFile(getBundledPhotoPath(directories.photoDirectory, OWL_PHOTO), 'owl');
  return loadSpeciesCatalog(directories);
}

const catalog = await loadTestCatalog();

function getSpecies(scientificName: string, commonName = '', taxonGroup: TaxonGroup = 'bird') {
  return catalog.getSpecies({ scientificName, commonName, taxonGroup });
}

async function getInfo(scientificName: string) {
  return (await getSpecies(scientificName)).speciesInfo;
}

async function searchNames(query: string): Promise<string[]> {
  return (await catalog.searchSpecies(query)).map(({ commonName }) => commonName);
}

describe('loading', () => {
  it('names the file and the field of an invalid row', async () => {
    const table = { fish: [{ name: 'Esox lucius', commonName: 'Pike', traits: { massG: -1 } }] };
    await expect(loadTestCatalog(table)).rejects.toThrow(/fish\.json is invalid.*traits\.massG/s);
  });

  it('rejects a row whose parent is missing', async () => {
    const table = { fish: [{ name: 'Esox lucius', commonName: 'Pike', parent: 'Esocidae' }] };
    await expect(loadTestCatalog(table)).rejects.toThrow('lacks the parent Esocidae');
  });

  it('rejects a name that two rows share', async () => {
    await expect(loadTestCatalog({ ...TABLE, fish: TABLE.bird })).rejects.toThrow('lists Aves twice');
  });

  it('names the file of an invalid profile', async () => {
    const profiles = { bird: [createGroupProfile('Aves', 'birds', { tips: [] })] };
    await expect(loadTestCatalog(TABLE, profiles)).rejects.toThrow(/Aves\.json is invalid.*tips/s);
  });
});

describe('names', () => {
  it('returns the accepted names and the code for a synonym', async () => {
    expect(await getSpecies('Syrnium lapponicum', 'Great Gray Owl')).toMatchObject({
      scientificName: 'Strix nebulosa',
      commonName: 'Great Grey Owl',
      externalCode: 'grgowl',
    });
  });

  it.each([
    ['Strix aluco', 'Tawny Owl (Grey Morph)'],
    ['Strigidae', 'Owlet'],
  ])('keeps the name of a variety of %s', async (scientificName, commonName) => {
    expect(await getSpecies(scientificName, commonName)).toMatchObject({ scientificName, commonName });
  });

  it("keeps the names of an unlisted label, and describes its genus's family", async () => {
    const species = await getSpecies('Strix nova', 'New Owl');
    expect(species).toMatchObject({
      scientificName: 'Strix nova',
      commonName: 'New Owl',
      externalCode: null,
    });
    expect(species.speciesInfo.habitat).toBe('About its family: Habitat of true owls.');
  });

  it('describes the whole group for a label of an unlisted genus', async () => {
    expect((await getInfo('Novus novus')).habitat).toBe('About its wider group: Habitat of birds.');
  });

  it.each([
    ['  STRIX   aluco ', 'tawowl1'],
    ['tawny-owl', 'tawowl1'],
    ['Brown Owl', 'tawowl1'],
    ['syrnium lapponicum', 'grgowl'],
    ['Great Gray Owl', 'grgowl'],
    ['annobon scops owl', 'annsco1'],
    ['True Owl', null],
    ['Indian Cobra', null],
    ['__proto__', null],
    ['?', null],
  ])('finds the bird code of "%s"', (name, expectedCode) => {
    expect(catalog.findBirdCode(name)).toBe(expectedCode);
  });
});

describe('content layers', () => {
  it('lists the texts of a topic from the most specific layer to the widest', () => {
    const taxon = catalog.resolveLabel({
      scientificName: 'Strix nebulosa',
      commonName: '',
      taxonGroup: 'bird',
    });
    expect(catalog.getTopicTexts(taxon, 'diet')).toEqual([
      { text: 'It feeds almost entirely on small vertebrates.', layer: 'traits', group: null },
      { text: 'Diet of true owls.', layer: 'group', group: { rank: 'family', pluralName: 'true owls' } },
      { text: 'Diet of birds.', layer: 'group', group: { rank: 'class', pluralName: 'birds' } },
    ]);
  });

  it("shows a profiled species' own text only", async () => {
    expect(await getInfo('Strix aluco')).toMatchObject({
      keyFactTopics: ['highlight', 'appearance', 'size', 'diet', 'behaviour'],
      habitat: 'Habitat of the tawny owl. Range of the tawny owl.',
      observationTips: TAWNY_OWL_PROFILE.tips,
      voice: 'Voice of the tawny owl.',
    });
  });

  it('takes each measurement from the table, and else from the profile', async () => {
    expect((await getInfo('Strix aluco')).keyFacts).toContain(
      'Adults are {37-43 cm} long and weigh about {470 g}.',
    );
  });

  it('puts family text last in each list, with one note', async () => {
    const { keyFacts, keyFactTopics, observationTips, voice } = await getInfo('Strix nebulosa');
    expect(keyFactTopics).toEqual(['size', 'diet', 'conservation', 'appearance', 'highlight']);
    expect(keyFacts.slice(3)).toEqual([
      'About its family: Appearance of true owls.',
      'Highlight of true owls.',
    ]);
    expect(observationTips).toEqual([
      'About its family: First tip on true owls.',
      'Second tip on true owls.',
    ]);
    expect(voice).toBe('About its family: Voice of true owls.');
  });

  it("shows a wider answer's own profile without a note", async () => {
    expect((await getInfo('Strigidae')).keyFacts[0]).toBe('Highlight of true owls.');
  });
});

describe('groups between the ranks', () => {
  it("replaces the order's text with that of a clade below it", async () => {
    const snakes = createGroupProfile('Serpentes', 'snakes', { rank: 'clade' });
    const { getTopicTexts, resolveLabel } = await loadTestCatalog(TABLE, {
      reptile: [...(PROFILES.reptile ?? []), snakes],
    });
    const asp = resolveLabel({ scientificName: 'Vipera aspis', commonName: '', taxonGroup: 'reptile' });
    expect(getTopicTexts(asp, 'diet').map(({ text }) => text)).toEqual([
      'Diet of vipers.',
      'Diet of snakes.',
    ]);
  });

  it.each(['Strigidae', 'Athene'])(
    "shows a popular group's profile for %s labelled with its name",
    async (name) => {
      expect(await getSpecies(name, 'Owlet')).toMatchObject({
        scientificName: name,
        speciesInfo: { habitat: 'Habitat of owlets. Range of owlets.' },
      });
    },
  );

  it("gives a member of a popular group that group's text ahead of its family's", async () => {
    expect((await getInfo('Athene brama')).habitat).toBe('About its group: Habitat of owlets.');
  });
});

describe('caution', () => {
  it.each([
    ['Vipera aspis', 'About its family: Vipers are venomous.'],
    ['Naja naja', 'This species is venomous.'],
    ['Serpentes', 'Some animals of this group are venomous'],
  ])('warns of %s', async (scientificName, expectedText) => {
    expect((await getInfo(scientificName)).caution).toContain(expectedText);
  });

  it("does not pass an order's caution to a family whose profile has none", async () => {
    const order = createGroupProfile('Squamata', 'scaled reptiles', {
      rank: 'order',
      caution: 'Some are venomous.',
    });
    const { getSpecies } = await loadTestCatalog(TABLE, {
      reptile: [order, createGroupProfile('Gekkonidae', 'geckos')],
    });
    const gecko = await getSpecies({ scientificName: 'Gekko gecko', commonName: '', taxonGroup: 'reptile' });
    expect(gecko.speciesInfo.caution).toBeNull();
  });

  it('is absent from a group without dangerous members', async () => {
    expect((await getInfo('Strigidae')).caution).toBeNull();
  });
});

describe('photos', () => {
  it('returns a bundled photo with its credit', async () => {
    expect(await getInfo('Strix aluco')).toMatchObject({
      imageUrl: `data:image/webp;base64,${btoa('owl')}`,
      imageCredit: {
        author: 'Photographer',
        licence: 'CC BY 4.0',
        pageUrl: 'https://commons.wikimedia.org/wiki/File:Tawny_owl_(1).jpg',
      },
    });
  });

  it('keeps the credit of a photo that is not bundled out of the result', async () => {
    expect(await getInfo('Strix nebulosa')).toMatchObject({ imageUrl: null, imageCredit: null });
    expect(catalog.findTaxon('Strix nebulosa')?.imageCredit?.pageUrl).toContain('File:Great_grey.jpg');
  });
});

describe('searchSpecies', () => {
  it('ranks whole words before prefixes before substrings, and common species first', async () => {
    expect(await searchNames('owl')).toEqual([
      'Tawny Owl',
      'Great Grey Owl',
      'Spotted Owlet',
      'Annobón Scops-Owl',
      'True Owl',
      'Helmeted Guineafowl',
    ]);
  });

  it.each(['ANNOBON', 'scops owl', 'scopsowl', 'owl annobón', 'otus f'])(
    'finds a species by "%s"',
    async (query) => {
      expect(await searchNames(query)).toEqual(['Annobón Scops-Owl']);
    },
  );

  it.each(['zebra', '-', '.*'])('finds nothing for "%s"', async (query) => {
    expect(await searchNames(query)).toEqual([]);
  });

  it('answers any text with at most ten valid species', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (query) => {
        expect(
          speciesSchema
            .array()
            .max(10)
            .safeParse(await catalog.searchSpecies(query)).success,
        ).toBe(true);
      }),
      { seed: 5 },
    );
  });
});
