import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { resolveModelFile } from '@fernlark/functions/src/onnxSession';
import type { ClassifierName } from '@fernlark/functions/src/photo/photoLabels';
import {
  getClassWeightFileName,
  getModelFileName,
  PHOTO_MODEL_FILE_NAMES,
} from '@fernlark/functions/src/photo/photoModelFiles';
import {
  convertBirdModel,
  convertDetectorModel,
  convertGeneralModel,
  convertInsectModel,
  convertPoseModel,
  type ConvertedClassifier,
} from './modelConverters';

export { PHOTO_MODEL_FILE_NAMES };

/** Writes `PHOTO_MODEL_FILE_NAMES` from the downloaded files in `modelDirectory`, unless all of them exist. */
export async function convertPhotoModels(modelDirectory: string): Promise<void> {
  if (PHOTO_MODEL_FILE_NAMES.every((fileName) => existsSync(path.join(modelDirectory, fileName)))) return;

  const readSource = (fileName: string) => readFile(resolveModelFile(modelDirectory, fileName));

  /** The rename keeps an interrupted conversion from leaving a partial file under the final name. */
  async function writeOutput(fileName: string, bytes: Uint8Array | Int8Array): Promise<void> {
    const temporaryPath = path.join(modelDirectory, `${fileName}.${randomUUID()}.partial`);
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, path.join(modelDirectory, fileName));
  }

  async function writeClassifier(name: ClassifierName, { model, classWeights }: ConvertedClassifier) {
    await writeOutput(getModelFileName(name), model);
    await writeOutput(getClassWeightFileName(name), classWeights);
  }

  await writeClassifier(
    'general',
    convertGeneralModel(await readSource('scene_effnetv2_b3_21k.tflite'), await readSource('scene_head.bin')),
  );
  await writeClassifier('bird', convertBirdModel(await readSource('bird_model.onnx')));
  await writeClassifier(
    'insect',
    convertInsectModel(await readSource('mobilenet_v2_1.0_224_inat_insect_quant.tflite')),
  );
  await writeOutput(getModelFileName('detector'), convertDetectorModel(await readSource('yolox_tiny.onnx')));
  await writeOutput(getModelFileName('pose'), convertPoseModel(await readSource('rtmpose-int8.onnx')));
}
