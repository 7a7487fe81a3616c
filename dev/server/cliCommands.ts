import { readFile, stat } from 'node:fs/promises';
import {
  chatRequestSchema,
  formatMeasurements,
  type IdentifiedCandidate,
  MAX_AUDIO_BYTES,
  MAX_IMAGE_BYTES,
  type RangeHint,
} from '@fernlark/contract';
import { ApiError } from '@fernlark/functions/src/apiError';
import { assertSizeLimit, parseJsonInput } from '@fernlark/functions/src/http/requestParsing';
import type { Pipelines } from '@fernlark/functions/src/pipelines';
import { fileTypeFromBuffer } from 'file-type';

export interface NumberedLine {
  lineNumber: number;
  text: string;
}

async function readMediaFile(file: string): Promise<Buffer> {
  try {
    assertSizeLimit((await stat(file)).size, Math.max(MAX_AUDIO_BYTES, MAX_IMAGE_BYTES));
    return await readFile(file);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('invalid_request', String(error));
  }
}

function omitSpeciesInfo({ speciesInfo: _speciesInfo, ...candidate }: IdentifiedCandidate) {
  return candidate;
}

export async function identifyMediaFile(pipelines: Pipelines, file: string, rangeHint: RangeHint | null) {
  const media = await readMediaFile(file);
  const isImage = (await fileTypeFromBuffer(media))?.mime.startsWith('image/');
  const identifyMedia = await (isImage ? pipelines.loadPhotoIdentifier() : pipelines.loadSoundIdentifier());
  const startTime = performance.now();
  const result = await identifyMedia(media, rangeHint);
  return {
    elapsedMs: Math.round(performance.now() - startTime),
    candidates: result.candidates.map(omitSpeciesInfo),
    featureMarks: 'featureMarks' in result ? result.featureMarks : [],
  };
}

export async function getSpeciesSummary(pipelines: Pipelines, scientificName: string) {
  const catalog = await pipelines.loadCatalog();
  const taxon = catalog.findTaxon(scientificName);
  if (!taxon) throw new ApiError('invalid_request', `No taxon is named "${scientificName}".`);
  const { speciesInfo, ...names } = await catalog.getSpecies(taxon);
  const formatText = (text: string) => formatMeasurements(text, 'metric');
  return {
    ...names,
    keyFacts: speciesInfo.keyFacts.map(formatText),
    habitat: formatText(speciesInfo.habitat),
    observationTips: speciesInfo.observationTips.map(formatText),
    imageCredit: taxon.imageCredit,
  };
}

/** Returns the lines that are not blank. TextDecoder drops a byte order mark. */
export function splitJsonLines(content: Uint8Array): NumberedLine[] {
  return new TextDecoder()
    .decode(content)
    .split(/\r\n|\r|\n/)
    .map((text, index) => ({ lineNumber: index + 1, text: text.trim() }))
    .filter(({ text }) => text !== '');
}

export async function answerRequestLine(pipelines: Pipelines, { lineNumber, text }: NumberedLine) {
  const request = parseJsonInput(chatRequestSchema, text, `line ${lineNumber}`);
  const answerQuestion = await pipelines.loadChatResponder();
  return answerQuestion(request);
}
