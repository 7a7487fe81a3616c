import type { TaxonGroup } from '@fernlark/contract';
import type { CommonsPhoto } from '@fernlark/functions/src/species/speciesPhotos';
import { z } from 'zod';
import { cleanAuthor, isDrawing, isNotLiveAnimal } from './photoMetadata';
import { readSourceRows, readSourceText, type SourceRow } from './sourceFiles';

const FREE_LICENCE = /^(CC0|CC BY|Public domain)/;
const PHOTO_FORMAT = /\.(jpe?g|png|webp)$/i;
const COMMONS_FILE_URL = /\/wikipedia\/commons\/(?:thumb\/)?[0-9a-f]\/[0-9a-f]{2}\/([^/]+)/;

const openFaunaSchema = z.record(
  z.string(),
  z.array(z.object({ id: z.string(), license: z.string(), creator: z.string().optional() })),
);

type PhotoEntry = [scientificName: string, photo: CommonsPhoto];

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

export type PhotoFinder = (names: string[], taxonGroup: TaxonGroup) => CommonsPhoto | undefined;

/**
 * Returns a lookup of a species' photo by its names: a mirrored one first, then one with a named author. A drawing
 * stands in only for a bird without a photograph, since bird plates show the field marks.
 */
export function loadPhotoIndex(): PhotoFinder {
  const remoteEntries = [readPopularPhotos(), readOpenFaunaPhotos(), readLeadPhotos()].map((entries) =>
    entries.filter(([, photo]) => PHOTO_FORMAT.test(photo.file) && !isNotLiveAnimal(photo)),
  );
  const indexes = [readMirroredPhotos(), ...remoteEntries].map((entries) => new Map(entries));
  return (names, taxonGroup) => {
    const photos = indexes.flatMap((index) => names.flatMap((name) => index.get(name) ?? []));
    // An index without authors can list a drawing that another index identifies by its artist.
    const drawingFiles = photos.filter(isDrawing).map(({ file }) => file);
    const photograph = photos.find(({ file }) => !drawingFiles.includes(file));
    return photograph ?? (taxonGroup === 'bird' ? photos[0] : undefined);
  };
}
