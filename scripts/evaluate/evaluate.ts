import { parseEvaluationOptions, USAGE, type EvaluationOptions } from './evaluationOptions';

function readOptions(): EvaluationOptions {
  try {
    return parseEvaluationOptions(process.argv.slice(2));
  } catch {
    console.error(USAGE);
    process.exit(2);
  }
}

const options = readOptions();
if (options.mediaKind === 'sounds') {
  const { evaluateSounds } = await import('./evaluateSounds');
  await evaluateSounds(options);
} else {
  const { evaluatePhotos } = await import('./evaluatePhotos');
  await evaluatePhotos(options);
}
