import type { Range } from '@fernlark/functions/src/species/traitsSchema';

/** Returns a positive number to three significant digits. The tables mark a gap with a blank, text or -999. */
export function parseQuantity(cell: string | undefined, scale = 1): number | undefined {
  const value = Number(cell?.replace(',', '.')) * scale;
  return value > 0 ? Number(value.toPrecision(3)) : undefined;
}

/** Returns the smallest and the largest of the quantities in `cells`. */
export function parseRange(...cells: string[]): Range | undefined {
  const bounds = cells.map((cell) => parseQuantity(cell)).filter((bound) => bound !== undefined);
  return bounds.length > 0 ? [Math.min(...bounds), Math.max(...bounds)] : undefined;
}

/** For a quantity that varies little within a species. Bounds further apart than a factor of two hold a typing error. */
export function parseNarrowRange(...cells: string[]): Range | undefined {
  const range = parseRange(...cells);
  return range && range[1] <= 2 * range[0] ? range : undefined;
}

export function splitCell(cell: string | undefined, separator: string): string[] {
  return (cell ?? '')
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Returns the distinct values, or undefined when there are none, so that the table omits the field. */
export function toOptionalList<Value>(values: (Value | undefined)[]): Value[] | undefined {
  const distinctValues = [...new Set(values)].filter((value) => value !== undefined);
  return distinctValues.length > 0 ? distinctValues : undefined;
}
