import { readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { taxonGroupSchema, type TaxonGroup } from '@fernlark/contract';
import { z } from 'zod';
import { parseDataFile } from './parseDataFile';
import { taxonProfileSchema, type SpeciesProfile, type TaxonProfile } from './profileSchema';

export type Profile = SpeciesProfile | TaxonProfile;

export interface ProfileFile {
  taxonGroup: TaxonGroup;
  profile: TaxonProfile;
}

const profileFileSchema = z.compile(taxonProfileSchema, { strict: true });

/** Reads and validates each `profiles/<taxon group>/<taxon>.json` under `dataDirectory`. */
export async function loadProfileFiles(dataDirectory: string): Promise<ProfileFile[]> {
  const profileDirectory = path.join(dataDirectory, 'profiles');
  const relativePaths = await readdir(profileDirectory, { recursive: true });
  return relativePaths
    .filter((relativePath) => relativePath.endsWith('.json'))
    .sort()
    .map((relativePath) => {
      const filePath = path.join(profileDirectory, relativePath);
      // For hundreds of small files, synchronous reads take a fraction of the time.
      const text = readFileSync(filePath, 'utf8');
      return {
        taxonGroup: taxonGroupSchema.parse(path.dirname(relativePath)),
        profile: parseDataFile(filePath, text, profileFileSchema),
      };
    });
}

/** Returns the profiles of the groups and of their species as one list. */
export function listProfiles(profileFiles: ProfileFile[]): Profile[] {
  return profileFiles.flatMap(({ profile }) => [profile, ...profile.species]);
}
