import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { taxonGroupSchema, type TaxonGroup } from '@fernlark/contract';
import { z } from 'zod';
import { parseDataFile } from './parseDataFile';
import {
  popularGroupProfileSchema,
  taxonProfileSchema,
  type PopularGroupProfile,
  type SpeciesProfile,
  type TaxonProfile,
} from './profileSchema';

export type Profile = SpeciesProfile | TaxonProfile | PopularGroupProfile;

export interface ProfileFile {
  taxonGroup: TaxonGroup;
  profile: TaxonProfile;
}

const profileFileSchema = z.compile(taxonProfileSchema, { strict: true });
const popularGroupFileSchema = z.compile(popularGroupProfileSchema, { strict: true });

/** For hundreds of small files, synchronous reads take a fraction of the time. */
function readDataFiles<Value>(directory: string, schema: z.ZodType<Value, Value>): Value[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => {
      const filePath = `${directory}${path.sep}${fileName}`;
      return parseDataFile(filePath, readFileSync(filePath, 'utf8'), schema);
    });
}

/** Reads and validates each `profiles/<taxon group>/<taxon>.json` under `dataDirectory`. */
export function loadProfileFiles(dataDirectory: string): ProfileFile[] {
  const profileDirectory = path.join(dataDirectory, 'profiles');
  return readdirSync(profileDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => taxonGroupSchema.parse(name))
    .sort()
    .flatMap((taxonGroup) =>
      readDataFiles(path.join(profileDirectory, taxonGroup), profileFileSchema).map((profile) => ({
        taxonGroup,
        profile,
      })),
    );
}

/** Reads and validates each `popularGroups/<name>.json` under `dataDirectory`. */
export function loadPopularGroups(dataDirectory: string): PopularGroupProfile[] {
  return readDataFiles(path.join(dataDirectory, 'popularGroups'), popularGroupFileSchema);
}

/** Returns the profiles of the groups and of their species as one list. */
export function listProfiles(profileFiles: ProfileFile[]): Profile[] {
  return profileFiles.flatMap(({ profile }) => [profile, ...profile.species]);
}
