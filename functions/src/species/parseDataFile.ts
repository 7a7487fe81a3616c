import { z } from 'zod';

/** Parses the JSON `text` of a data file. An error names `filePath` and each invalid field. */
export function parseDataFile<Value>(filePath: string, text: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Data file ${filePath} is invalid: ${reason}`, { cause: error });
  }
}
