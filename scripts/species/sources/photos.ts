import type { CommonsPhoto } from '@fernlark/functions/src/species/speciesPhotos';
import { z } from 'zod';
import { readSourceRows, readSourceText, type SourceRow } from './sourceFiles';

const FREE_LICENCE = /^(CC0|CC BY|Public domain)/;
const PHOTO_FORMAT = /\.(jpe?g|png|webp)$/i;
/** Words in the names of range maps, museum specimens, eggs and skeletons. */
const NOT_A_LIVE_ANIMAL =
  /(?<![a-z])(map|dist|distr|distribution|area|rangemap|specimen|holotype|naturalis|rmnh|mhnt|mwnh|museum|museo|taxidermy|stuffed|skull|skeleton|eggs?|stamp)(?![a-z])/i;
const COMMONS_FILE_URL = /\/wikipedia\/commons\/(?:thumb\/)?[0-9a-f]\/[0-9a-f]{2}\/([^/]+)/;
const MAX_AUTHOR_LENGTH = 100;

const openFaunaSchema = z.record(
  z.string(),
  z.array(z.object({ id: z.string(), license: z.string(), creator: z.string().optional() })),
);

type PhotoEntry = [scientificName: string, photo: CommonsPhoto];

/** Returns undefined for an anonymous author or a citation; the photo's page then gives the credit. */
function cleanAuthor(author: string): string | undefined {
  const name = author
    .replace(/^No machine-readable author provided\. (.+) assumed .*$/, '$1')
    .replace(/\s+/g, ' ')
    .trim();
  return name === '' || name.length > MAX_AUTHOR_LENGTH || /unknown|https?:/i.test(name) ? undefined : name;
}

function getLicenceName(licenceUrl: string): string {
  const [, terms, version] = /\/licenses\/([a-z-]+)\/([\d.]+)/.exec(licenceUrl) ?? [];
  return terms ? `CC ${terms.toUpperCase()} ${version}` : 'CC0';
}

function createCreditedPhoto(row: SourceRow): CommonsPhoto {
  const file = decodeURIComponent(row('page').replace(/^.*?\/wiki\/File:/, ''));
  return { file, author: cleanAuthor(row('author')), licence: row('license') };
}

function readMirroredPhotos(): PhotoEntry[] {
  return readSourceRows('photos/thumbs_credits.csv').map((row) => [
    row('scientific_name'),
    { ...createCreditedPhoto(row), mirrorFile: row('file') },
  ]);
}

function readPopularPhotos(): PhotoEntry[] {
  return readSourceRows('photos/commons_popular_animals.csv')
    .filter((row) => FREE_LICENCE.test(row('license')))
    .map((row) => [row('scientific_name'), createCreditedPhoto(row)]);
}

function readOpenFaunaPhotos(): PhotoEntry[] {
  const photosByName = openFaunaSchema.parse(JSON.parse(readSourceText('photos/openfauna_commons.json')));
  return Object.entries(photosByName).flatMap(([name, photos]) =>
    photos.map(({ id, license, creator = '' }): PhotoEntry => [
      name,
      { file: id.replaceAll(' ', '_'), author: cleanAuthor(creator), licence: getLicenceName(license) },
    ]),
  );
}

/** Only files on Commons are free; the index also lists some that Wikipedia hosts under fair use. */
function readLeadPhotos(): PhotoEntry[] {
  const urlsByName = z
    .record(z.string(), z.string())
    .parse(JSON.parse(readSourceText('photos/commons_lead_images.json')));
  return Object.entries(urlsByName).flatMap(([name, url]): PhotoEntry[] => {
    const file = COMMONS_FILE_URL.exec(url)?.[1];
    return file ? [[name, { file: decodeURIComponent(file) }]] : [];
  });
}

/** The species that Wikipedia's readers look up most. */
export function readPopularSpeciesNames(): string[] {
  return [...readMirroredPhotos(), ...readPopularPhotos()].map(([name]) => name);
}

/** Returns a lookup of a species' photo by its names: a mirrored one first, then one with a named author. */
export function loadPhotoIndex(): (names: string[]) => CommonsPhoto | undefined {
  const remoteIndexes = [readPopularPhotos(), readOpenFaunaPhotos(), readLeadPhotos()].map((entries) =>
    entries.filter(([, { file }]) => PHOTO_FORMAT.test(file) && !NOT_A_LIVE_ANIMAL.test(file)),
  );
  const indexes = [readMirroredPhotos(), ...remoteIndexes].map((entries) => new Map(entries));
  return (names) => indexes.flatMap((index) => names.map((name) => index.get(name))).find(Boolean);
}
