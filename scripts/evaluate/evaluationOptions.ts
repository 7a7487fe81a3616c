import { parseArgs } from 'node:util';
import { createRangeHint, rangeHintSchema, type RangeHint } from '@fernlark/contract';
import { z } from 'zod';

export const USAGE = `Usage: npm run evaluate -- sounds|photos <directory> [options]
  --source <text>    Only the files whose source_repo contains the text
  --latitude=<degrees> --longitude=<degrees> [--date <YYYY-MM-DD>]
                     Also evaluate with the range prior, and compare
  --short-calls      Sounds only: also evaluate one short call in 30 s of noise
  --list-errors      List the files whose first candidate is wrong`;

export interface EvaluationOptions {
  mediaKind: 'sounds' | 'photos';
  directory: string;
  sourceFilter: string;
  rangeHint: RangeHint | null;
  includesShortCalls: boolean;
  listsErrors: boolean;
}

export function parseEvaluationOptions(args: string[]): EvaluationOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      source: { type: 'string', default: '' },
      latitude: { type: 'string' },
      longitude: { type: 'string' },
      date: { type: 'string' },
      'short-calls': { type: 'boolean', default: false },
      'list-errors': { type: 'boolean', default: false },
    },
  });
  const [mediaKind, directory] = z.tuple([z.enum(['sounds', 'photos']), z.string()]).parse(positionals);
  const date = values.date === undefined ? new Date() : new Date(`${values.date}T12:00`);
  const hasPosition = values.latitude !== undefined || values.longitude !== undefined;
  return {
    mediaKind,
    directory,
    sourceFilter: values.source,
    rangeHint: hasPosition
      ? rangeHintSchema.parse(createRangeHint(Number(values.latitude), Number(values.longitude), date))
      : null,
    includesShortCalls: values['short-calls'],
    listsErrors: values['list-errors'],
  };
}
