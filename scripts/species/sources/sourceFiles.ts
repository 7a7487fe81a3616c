import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { SPECIES_SOURCE_DIRECTORY } from '../../repositoryPaths';

/** Returns the cell of `column`, and throws when the table has no such column. */
export type SourceRow = (column: string) => string;

export function readSourceText(relativePath: string): string {
  return readFileSync(path.join(SPECIES_SOURCE_DIRECTORY, relativePath), 'utf8');
}

export function readSourceRows(relativePath: string): SourceRow[] {
  const records = parse<Record<string, string>>(readSourceText(relativePath), { columns: true });
  return records.map((record) => (column) => {
    const cell = record[column];
    if (cell === undefined) throw new Error(`${relativePath} has no column "${column}".`);
    return cell.trim();
  });
}

export type RowFinder = (names: string[]) => SourceRow | undefined;

/** Returns a lookup of the row for the first of `names` that the table has. */
export function indexSourceRows(rows: SourceRow[], getName: (row: SourceRow) => string): RowFinder {
  const rowsByName = new Map(rows.toReversed().map((row) => [getName(row), row]));
  return (names) =>
    names.map((name) => name && rowsByName.get(name)).find((row) => typeof row === 'function');
}
