import { MAX_CANDIDATE_COUNT } from '@fernlark/contract';
import { createPipelines } from '@fernlark/functions/src/pipelines';
import { ASSET_DIRECTORIES } from '../repositoryPaths';
import { evaluateIdentifier } from './evaluateIdentifier';
import type { EvaluationOptions } from './evaluationOptions';

export async function evaluatePhotos(options: EvaluationOptions): Promise<void> {
  const identifyPhoto = await createPipelines(ASSET_DIRECTORIES).loadPhotoIdentifier();
  await evaluateIdentifier(identifyPhoto, MAX_CANDIDATE_COUNT, options);
}
