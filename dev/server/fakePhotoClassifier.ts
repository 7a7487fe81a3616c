import type { TaxonGroup } from '@fernlark/contract';
import { WHOLE_IMAGE } from '@fernlark/functions/src/photo/geometry';
import type { PhotoClassifier } from '@fernlark/functions/src/photo/photoClassifier';
import type { PhotoTaxon } from '@fernlark/functions/src/photo/photoLabels';
import { createPipeline, cropImage } from '@fernlark/functions/src/photo/rgbImage';

const GRID_SIDE = 9;
/** An image whose channels vary less than this is blank. */
const MIN_STANDARD_DEVIATION = 2;

function createSpecies(scientificName: string, commonName: string, taxonGroup: TaxonGroup): PhotoTaxon {
  return { scientificName, commonName, taxonGroup, rank: 'species', lineage: [] };
}

const FAKE_CLASSES = [
  { taxon: createSpecies('Canis familiaris', 'Dog', 'mammal'), variety: '', probability: 0.82 },
  { taxon: createSpecies('Vulpes vulpes', 'Red Fox', 'mammal'), variety: '', probability: 0.12 },
];

/**
 * Needs no model file. A blank image shows no animal and any other shows a dog, whose evidence lies where the
 * brightness differs most from the image's mean.
 */
export function createFakePhotoClassifier(): PhotoClassifier {
  return {
    async classifyPhoto(image) {
      const thumbnail = createPipeline(await cropImage(image, WHOLE_IMAGE, GRID_SIDE));
      const { channels } = await thumbnail.stats();
      const isBlank = channels.every(({ stdev }) => stdev < MIN_STANDARD_DEVIATION);
      const brightness = Float32Array.from(await thumbnail.greyscale().raw().toBuffer());
      const mean = brightness.reduce((sum, value) => sum + value, 0) / brightness.length;
      const activationMap = {
        view: WHOLE_IMAGE,
        cellAnchor: 0.5,
        values: brightness.map((value) => Math.abs(value - mean)),
      };
      return {
        scores: isBlank
          ? []
          : FAKE_CLASSES.map((score) => ({ ...score, computeActivationMap: () => activationMap })),
        animalBox: null,
        locateKeypoints: () => Promise.resolve([]),
      };
    },
  };
}
