import type { Habitat } from '@fernlark/functions/src/species/traitsSchema';
import { group } from 'd3-array';
import { parseQuantity, parseNarrowRange, toOptionalList } from './cellValues';
import { readSourceRows } from './sourceFiles';
import type { SourceSpecies } from './sourceSpecies';

const HOST_PLANT_NAMES: Record<string, string> = {
  Acanthaceae: 'plants of the acanthus family',
  Annonaceae: 'pawpaws and their relatives',
  Apiaceae: 'plants of the carrot family',
  Apocynaceae: 'milkweeds and their relatives',
  Aristolochiaceae: 'pipevines and their relatives',
  Asteraceae: 'plants of the daisy family',
  Brassicaceae: 'plants of the cabbage family',
  Cannabaceae: 'hackberries and their relatives',
  Cupressaceae: 'junipers and cypresses',
  Cyperaceae: 'sedges',
  Ericaceae: 'plants of the heather family',
  Euphorbiaceae: 'plants of the spurge family',
  Fabaceae: 'plants of the pea family',
  Fagaceae: 'oaks and their relatives',
  Lauraceae: 'trees of the laurel family',
  Malvaceae: 'plants of the mallow family',
  Passifloraceae: 'passion flowers',
  Pinaceae: 'pines and firs',
  Plantaginaceae: 'plants of the plantain family',
  Poaceae: 'grasses',
  Polygonaceae: 'docks, buckwheats and their relatives',
  Rhamnaceae: 'buckthorns and their relatives',
  Rosaceae: 'plants of the rose family',
  Rutaceae: 'plants of the citrus family',
  Salicaceae: 'willows and poplars',
  Urticaceae: 'nettles and their relatives',
  Violaceae: 'violets',
};

const WINGSPAN_COLUMNS = ['WS_L', 'WS_U', 'WS_L_Fem', 'WS_U_Fem', 'WS_L_Mal', 'WS_U_Mal'];

const WATER_HABITATS: Record<string, Habitat> = {
  stream: 'stream',
  river: 'river',
  pond: 'pond',
  ephemeral: 'pond',
  lake: 'lake',
  wetland: 'wetland',
};

const INSECT_DEFAULTS = { taxonGroup: 'insect' as const, commonNames: [], synonyms: [] };

function loadButterflies(): SourceSpecies[] {
  return readSourceRows('traits/leptraits.csv').map((row) => ({
    ...INSECT_DEFAULTS,
    name: row('Species'),
    family: row('Family'),
    order: 'Lepidoptera',
    traits: {
      wingspanCm: parseNarrowRange(...WINGSPAN_COLUMNS.map(row)),
      hostPlants: HOST_PLANT_NAMES[row('SoleHostplantFamily') || row('PrimaryHostplantFamily')],
    },
  }));
}

/** The source has one row for each value of a species' traits. */
function loadDragonflies(): SourceSpecies[] {
  const rowsByName = group(readSourceRows('traits/opdb.csv'), (row) => row('GenusSpecies'));
  return [...rowsByName].map(([name, rows]) => ({
    ...INSECT_DEFAULTS,
    name,
    family: rows.map((row) => row('Family')).find(Boolean),
    order: 'Odonata',
    traits: {
      lengthCm: rows.map((row) => parseQuantity(row('body_lengths'), 0.1)).find(Boolean),
      habitats: toOptionalList(rows.map((row) => WATER_HABITATS[row('aquatic_habitats')])),
    },
  }));
}

export function loadInsects(): SourceSpecies[] {
  return [...loadButterflies(), ...loadDragonflies()];
}
