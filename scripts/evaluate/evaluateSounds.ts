import { LOW_CONFIDENCE } from '@fernlark/contract';
import { createPipelines } from '@fernlark/functions/src/pipelines';
import { ASSET_DIRECTORIES } from '../repositoryPaths';
import { evaluateIdentifier } from './evaluateIdentifier';
import type { EvaluationOptions } from './evaluationOptions';
import { formatShare } from './report';
import { findMatch, identifyItems, isTopMatch } from './scoring';
import { createShortCallGenerator } from './shortCalls';

const RANK_LIMIT = 3;
const SHORT_CALL_SEED = 1;

export async function evaluateSounds(options: EvaluationOptions): Promise<void> {
  const identifySound = await createPipelines(ASSET_DIRECTORIES).loadSoundIdentifier();
  const results = await evaluateIdentifier(identifySound, RANK_LIMIT, options);
  if (!options.includesShortCalls) return;

  const correctItems = results
    .filter((result) => result.item.labelLevel === 'species' && isTopMatch(result))
    .map(({ item }) => item);
  const createShortCall = createShortCallGenerator(SHORT_CALL_SEED);
  const shortCallResults = await identifyItems(
    correctItems,
    async (audio) => identifySound(await createShortCall(audio), null),
    null,
  );
  const share = formatShare(
    shortCallResults,
    (result) => (findMatch(result)?.confidence ?? 0) >= LOW_CONFIDENCE,
  );
  console.log(`\n## One short call in 30 s of noise\n\nStill at ${LOW_CONFIDENCE * 100} % or more: ${share}`);
}
