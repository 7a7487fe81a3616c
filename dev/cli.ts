import { readFile } from 'node:fs/promises';
import { createRangeHint, type RangeHint, rangeHintSchema } from '@fernlark/contract';
import { ApiError } from '@fernlark/functions/src/apiError';
import { createPipelines } from '@fernlark/functions/src/pipelines';
import { InvalidArgumentError, program } from 'commander';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { ASSET_DIRECTORIES } from '../scripts/repositoryPaths';
import {
  answerRequestLine,
  getSpeciesSummary,
  identifyMediaFile,
  splitJsonLines,
} from './server/cliCommands';

interface LocationOptions {
  latitude?: number;
  longitude?: number;
  date?: Date;
}

const pipelines = createPipelines(ASSET_DIRECTORIES);

/** Prints `inputFields` with the result of `runCommand` or with its error, so that the next input still runs. */
async function printResult(inputFields: object, runCommand: () => Promise<object>): Promise<void> {
  const result = await runCommand().catch((error: unknown) => ({
    error:
      error instanceof ApiError
        ? { code: error.code, message: error.message }
        : { code: 'internal', message: String(error) },
  }));
  console.log(JSON.stringify({ ...inputFields, ...result }));
}

function createCoordinateParser(axis: 'latitude' | 'longitude') {
  return (text: string): number => {
    const result = rangeHintSchema.shape[axis].safeParse(text.trim() ? Number(text) : Number.NaN);
    if (!result.success)
      throw new InvalidArgumentError(`Expected a ${axis} in decimal degrees, such as -3.19.`);
    return result.data;
  };
}

function parseDate(text: string): Date {
  const date = parseISO(text);
  if (!isValid(date)) throw new InvalidArgumentError('Expected an ISO 8601 date, such as 2026-05-14.');
  return date;
}

function readRangeHint({ latitude, longitude, date = new Date() }: LocationOptions): RangeHint | null {
  if (latitude !== undefined && longitude !== undefined) return createRangeHint(latitude, longitude, date);
  if (latitude === undefined && longitude === undefined) return null;
  return program.error('error: --latitude and --longitude must be given together');
}

program
  .name('npm run --silent cli --')
  .description("Runs the server's pipelines without HTTP and prints one JSON line per input.");

program
  .command('identify-media <file...>')
  .description('identify the animals in audio or image files')
  .option('--latitude <degrees>', 'position of the capture', createCoordinateParser('latitude'))
  .option('--longitude <degrees>', 'position of the capture', createCoordinateParser('longitude'))
  .option('--date <date>', 'ISO 8601 date of the capture, used with the position (default: today)', parseDate)
  .action(async (files: string[], options: LocationOptions) => {
    const rangeHint = readRangeHint(options);
    for (const file of files)
      await printResult({ file }, () => identifyMediaFile(pipelines, file, rangeHint));
  });

program
  .command('get-species <scientificName...>')
  .description('print what the app shows about each species')
  .action(async (scientificNames: string[]) => {
    for (const scientificName of scientificNames) {
      await printResult({ scientificName }, () => getSpeciesSummary(pipelines, scientificName));
    }
  });

program
  .command('answer-question <requests.jsonl>')
  .description('answer one chat request per line')
  .action(async (file: string) => {
    const content = await readFile(file).catch((error: unknown) => program.error(String(error)));
    for (const line of splitJsonLines(content))
      await printResult({}, () => answerRequestLine(pipelines, line));
  });

// npm runs scripts in the repository root; relative paths are meant from where the user typed the command.
process.chdir(process.env.INIT_CWD ?? '.');
await program.parseAsync();
