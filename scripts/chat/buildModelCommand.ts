import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getIntentModelPath } from '@fernlark/functions/src/chat/understanding/intentModel';
import { ASSET_DIRECTORIES, REPOSITORY_DIRECTORY } from '../repositoryPaths';
import { embedWithCache } from './embeddingCache';
import { loadTrainingSet } from './trainingSamples';
import { trainIntentModel } from './trainIntentModel';

const CACHE_PATH = path.join(REPOSITORY_DIRECTORY, '.cache', 'chatEmbeddings.bin');

const trainingSet = await loadTrainingSet(ASSET_DIRECTORIES.dataDirectory);
const embeddings = await embedWithCache(
  trainingSet.samples.map(({ text }) => text),
  CACHE_PATH,
);
const model = trainIntentModel(trainingSet, embeddings);
const modelPath = getIntentModelPath(ASSET_DIRECTORIES.dataDirectory);
await writeFile(modelPath, `${JSON.stringify(model, null, 2)}\n`);
console.log(
  `Trained ${Object.keys(model.embeddingWeights).length} intents on ${trainingSet.samples.length} samples: ${modelPath}`,
);
