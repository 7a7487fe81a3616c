import type { CommonsPhoto } from '@fernlark/functions/src/species/speciesPhotos';

const MAX_AUTHOR_LENGTH = 100;

/** Words in the names of range maps, museum specimens, eggs and skeletons. */
const NOT_A_LIVE_ANIMAL =
  /(?<![a-z])(map|dist|distr|distribution|area|rangemap|specimen|holotype|naturalis|rmnh|mhnt|mwnh|museum|museo|taxidermy|stuffed|skeleton|eggs?|stamp)(?![a-z])|skull/i;
const DRAWING_WORDS =
  /\b(drawing|illustrations?|illustrated|painting|lithograph|plate|pl|iconographia|monograph|bhl|svg|artist|book images)\b/i;
/** The year of an old publication. After a comma or a full stop it belongs to a name's authority or to a DOI. */
const OLD_YEAR = /(?<![,.] ?)\b(1[78]\d\d|19[0-2]\d)\b/;
/** The zoological artists whose plates fill the gaps on Commons. */
const ARTISTS =
  /\b(keulemans|smit|gr[oö]nvold|jennens|fuertes|john gould|joseph wolf|hamilton smith|holbrook|borowski|seba)\b/i;
/** A plate's file is named after its species and its artist, as in "OtusRufescensGould.jpg". */
const PLATE_FILE_NAME = /[a-z](Gould|Wolf|Hart|Huet|Richter)\.\w+$/;

/** Replacements, in order, that reduce the text of a Commons author field to the names in it. */
const AUTHOR_REPLACEMENTS: [RegExp, string][] = [
  [/^No machine-readable author provided\. (.+) assumed .*$/, '$1'],
  [/^\(c\) (.+), (some|no) rights reserved.*$/, '$1'],
  [/ ?\( ?talk( [·/] contrib\w+)? ?\)| ?<[^>]*>/gi, ''],
  [/^[^:]+\.(?:jpe?g|png) ?: (.+) derivative work: (.+)$/i, '$1, edited by $2'],
  [
    /^(the )?original uploader was |^(photo|photograph|photography captured|uploaded) by:? (and \(c\)\d+ )?|^by |^© ?(\d+ )?/i,
    '',
  ],
  [/(iNaturalist|Flickr) user:? |(\b[a-z]{2}:)?\b(user|benutzer): ?/gi, ''],
  [/ ?\.? Photo uploaded to commons.*| at (the )?(\w+ Wikipedia|\w+\.wikipedia)( ?\.)?$/i, ''],
  // Flickr appends the photographer's home town.
  [/ from \p{Lu}[^()]*?(?=, edited by|$)/u, ''],
  [/(?<=\() | (?=[),.])|(,| -)$/g, ''],
];
/** A placeholder in any language, a truncated text, or a remark that the replacements do not parse. */
const NOT_AN_AUTHOR =
  /unknown|unbekannt|inconnu|desconocido|onbekend|anonym|own work|\bself\b|upload|importé|derivative|please|https?:|@|\[|\.(jpe?g|png)|\d\d:\d\d|^this /i;

/** Returns the names in `author`, or undefined when it has none; the photo's page then gives the credit. */
export function cleanAuthor(author: string): string | undefined {
  const name = AUTHOR_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement).trim(),
    author.replace(/\s+/g, ' ').trim(),
  );
  const isTruncated = author.endsWith('...');
  return name === '' || isTruncated || name.length > MAX_AUTHOR_LENGTH || NOT_AN_AUTHOR.test(name)
    ? undefined
    : name;
}

export function isNotLiveAnimal({ file }: CommonsPhoto): boolean {
  return NOT_A_LIVE_ANIMAL.test(file);
}

export function isDrawing({ file, author = '' }: CommonsPhoto): boolean {
  const fileWords = file.replace(/(?<=[a-z])(?=[A-Z])|(?<=BHL)|_/g, ' ');
  return (
    PLATE_FILE_NAME.test(file) ||
    [fileWords, author].some((text) =>
      [DRAWING_WORDS, OLD_YEAR, ARTISTS].some((pattern) => pattern.test(text)),
    )
  );
}
