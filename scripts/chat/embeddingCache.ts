import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { loadSentenceEncoder } from '@fernlark/functions/src/chat/understanding/sentenceEncoder';

const BATCH_SIZE = 64;

/** Returns the embedding of each of `texts`, computing only those that `cachePath` lacks. */
export async function embedWithCache(texts: string[], cachePath: string): Promise<Map<string, Float32Array>> {
  const embeddings = existsSync(cachePath)
    ? (deserialize(await readFile(cachePath)) as Map<string, Float32Array>)
    : new Map<string, Float32Array>();
  // A batch is padded to its longest text.
  const missingTexts = [...new Set(texts)]
    .filter((text) => !embeddings.has(text))
    .sort((first, second) => first.length - second.length);
  if (missingTexts.length === 0) return embeddings;

  console.log(`Encoding ${missingTexts.length} questions.`);
  const encodeSentences = await loadSentenceEncoder();
  for (let start = 0; start < missingTexts.length; start += BATCH_SIZE) {
    const batch = missingTexts.slice(start, start + BATCH_SIZE);
    const vectors = await encodeSentences(batch);
    batch.forEach((text, index) => embeddings.set(text, Float32Array.from(vectors[index] ?? [])));
  }
  await mkdir(path.dirname(cachePath), { recursive: true });
  await writeFile(cachePath, serialize(embeddings));
  return embeddings;
}
