import type { TaxonGroup } from '@fernlark/contract';
import { startOfDay } from 'date-fns';
import type { Find, FindMethod } from './find';

export interface FindFilter {
  method: FindMethod | null;
  taxonGroup: TaxonGroup | null;
  query: string;
}

export const EMPTY_FILTER: FindFilter = { method: null, taxonGroup: null, query: '' };

/** Finds are immutable, so each one's search text is computed once. */
const searchTexts = new WeakMap<Find, string>();

/** Ignores case, accents, apostrophes and hyphens. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/-/g, ' ')
    .toLowerCase();
}

function getSearchText(find: Find): string {
  let text = searchTexts.get(find);
  if (text === undefined) {
    text = normalizeText([find.species?.commonName, find.species?.scientificName, find.notes].join(' '));
    searchTexts.set(find, text);
  }
  return text;
}

export function filterFinds(finds: readonly Find[], { method, taxonGroup, query }: FindFilter): Find[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return finds.filter(
    (find) =>
      (method === null || find.method === method) &&
      (taxonGroup === null || find.species?.taxonGroup === taxonGroup) &&
      words.every((word) => getSearchText(find).includes(word)),
  );
}

export type FindListItem = { type: 'day'; startsAt: string } | { type: 'find'; find: Find };

/** Inserts a heading before the first find of each local day. `finds` is sorted newest first. */
export function groupFindsByDay(finds: readonly Find[]): FindListItem[] {
  const items: FindListItem[] = [];
  let startsAt: string | null = null;
  for (const find of finds) {
    if (startsAt === null || find.createdAt < startsAt) {
      startsAt = startOfDay(find.createdAt).toISOString();
      items.push({ type: 'day', startsAt });
    }
    items.push({ type: 'find', find });
  }
  return items;
}
