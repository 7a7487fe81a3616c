import type { ClassifierName } from './photoLabels';

/** Part of each converted file's name. Raise it when the conversion changes, so that older files are not used. */
const CONVERSION_VERSION = 2;

export type PhotoModelName = ClassifierName | 'detector' | 'pose';

/** The side in pixels of each classifier's square input. */
export const CLASSIFIER_INPUT_SIDE: Record<ClassifierName, number> = { general: 288, bird: 224, insect: 224 };
export const POSE_INPUT_SIDE = 256;

/** Every converted model has one input, `pixels`: uint8 RGB of shape [1, height, width, 3]. */
export function getModelFileName(modelName: PhotoModelName): string {
  return `photo-${modelName}.v${CONVERSION_VERSION}.onnx`;
}

/** The file holds the output layer's weights as int8 of shape [row, channel], each row scaled on its own. */
export function getClassWeightFileName(classifierName: ClassifierName): string {
  return `photo-${classifierName}-weights.v${CONVERSION_VERSION}.bin`;
}

const CLASSIFIER_NAMES = ['general', 'bird', 'insect'] as const;

/** All that the photo pipeline reads from the model directory. `convertPhotoModels` writes them. */
export const PHOTO_MODEL_FILE_NAMES = [
  ...([...CLASSIFIER_NAMES, 'detector', 'pose'] as const).map(getModelFileName),
  ...CLASSIFIER_NAMES.map(getClassWeightFileName),
];
