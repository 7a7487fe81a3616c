import type { TaxonGroup } from '@fernlark/contract';
import type {
  PopularGroupProfile,
  SpeciesProfile,
  TaxonProfile,
} from '@fernlark/functions/src/species/profileSchema';
import type { TaxonRow } from '@fernlark/functions/src/species/speciesTable';

type Table = Partial<Record<TaxonGroup, TaxonRow[]>>;

export const OWL_PHOTO = { file: 'Tawny_owl_(1).jpg', author: 'Photographer', licence: 'CC BY 4.0' };

export const TABLE: Table = {
  bird: [
    { name: 'Aves', commonName: 'Bird', rank: 'class' },
    { name: 'Strigidae', commonName: 'True Owl', rank: 'family', parent: 'Aves' },
    { name: 'Athene', commonName: 'Owlet', rank: 'genus', parent: 'Strigidae' },
    { name: 'Strix', commonName: 'Tawny Owl', rank: 'genus', parent: 'Strigidae' },
    {
      name: 'Strix aluco',
      commonName: 'Tawny Owl',
      parent: 'Strigidae',
      otherNames: ['Brown Owl'],
      code: 'tawowl1',
      commonness: 99,
      photo: OWL_PHOTO,
      traits: { massG: 470, iucnCategory: 'LC' },
    },
    {
      name: 'Strix nebulosa',
      commonName: 'Great Grey Owl',
      parent: 'Strigidae',
      synonyms: ['Syrnium lapponicum'],
      code: 'grgowl',
      commonness: 80,
      photo: { file: 'Great_grey.jpg' },
      traits: { massG: 1100, stapleFood: 'vertebrates', iucnCategory: 'VU' },
    },
    {
      name: 'Otus feae',
      commonName: 'Annobón Scops-Owl',
      parent: 'Strigidae',
      code: 'annsco1',
      commonness: 2,
    },
    {
      name: 'Athene brama',
      commonName: 'Spotted Owlet',
      parent: 'Strigidae',
      code: 'spoowl1',
      commonness: 85,
    },
    {
      name: 'Numida meleagris',
      commonName: 'Helmeted Guineafowl',
      parent: 'Aves',
      code: 'helgui',
      commonness: 95,
    },
  ],
  reptile: [
    { name: 'Squamata', commonName: 'Lizard or Snake', rank: 'order' },
    { name: 'Serpentes', commonName: 'Snake', rank: 'clade', parent: 'Squamata' },
    { name: 'Viperidae', commonName: 'Viper', rank: 'family', parent: 'Serpentes' },
    { name: 'Gekkonidae', commonName: 'Gecko', rank: 'family', parent: 'Squamata' },
    { name: 'Vipera aspis', commonName: 'Asp', parent: 'Viperidae' },
    { name: 'Naja naja', commonName: 'Indian Cobra', parent: 'Serpentes', traits: { isVenomous: true } },
    { name: 'Gekko gecko', commonName: 'Tokay Gecko', parent: 'Gekkonidae' },
  ],
};

function createProfileFields(scientificName: string, subject: string) {
  return {
    scientificName,
    commonName: subject,
    highlight: `Highlight of ${subject}.`,
    topics: {
      appearance: `Appearance of ${subject}.`,
      voice: `Voice of ${subject}.`,
      behaviour: `Behaviour of ${subject}.`,
      diet: `Diet of ${subject}.`,
      habitat: `Habitat of ${subject}.`,
      range: `Range of ${subject}.`,
      breeding: `Breeding of ${subject}.`,
    },
    tips: [`First tip on ${subject}.`, `Second tip on ${subject}.`],
  };
}

export function createGroupProfile(
  scientificName: string,
  pluralName: string,
  fields: Partial<TaxonProfile> = {},
): TaxonProfile {
  return {
    ...createProfileFields(scientificName, pluralName),
    rank: 'family',
    pluralName,
    species: [],
    ...fields,
  };
}

export const TAWNY_OWL_PROFILE: SpeciesProfile = {
  ...createProfileFields('Strix aluco', 'the tawny owl'),
  traits: {
    diet: 'carnivore',
    activity: 'nocturnal',
    migration: 'resident',
    lengthCm: [37, 43],
    massG: [1, 2],
  },
};

export const PROFILES: Partial<Record<TaxonGroup, TaxonProfile[]>> = {
  bird: [
    createGroupProfile('Aves', 'birds', { rank: 'class' }),
    createGroupProfile('Strigidae', 'true owls', { species: [TAWNY_OWL_PROFILE] }),
  ],
  reptile: [
    createGroupProfile('Squamata', 'scaled reptiles', { rank: 'order' }),
    createGroupProfile('Viperidae', 'vipers', { caution: 'Vipers are venomous.' }),
    createGroupProfile('Gekkonidae', 'geckos'),
  ],
};

export const OWLET_PROFILE: PopularGroupProfile = {
  ...createProfileFields('Strigidae', 'owlets'),
  commonName: 'Owlet',
  pluralName: 'owlets',
  members: ['Athene'],
};
