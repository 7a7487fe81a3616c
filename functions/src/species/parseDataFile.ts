import { z } from 'zod';

/** Parses the JSON `text` of a data file. An error names `filePath` and each invalid field. */
export function parseDataFile<Value>(filePath: string, text: string, schema: z.ZodType<Value, Value>): Value {
  try {
    const value: unknown = JSON.parse(text);
    // `validate` skips the copy that `parse` makes; `parse` runs only to throw the detailed error.
    return z.validate(schema, value) ? value : schema.parse(value);
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Data file ${filePath} is invalid: ${reason}`, { cause: error });
  }
}
