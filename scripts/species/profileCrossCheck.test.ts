import { listProfiles, loadProfileFiles } from '@fernlark/functions/src/species/profiles';
import type { SpeciesProfile } from '@fernlark/functions/src/species/profileSchema';
import { loadSpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import { describe, expect, it } from 'vitest';
import { ASSET_DIRECTORIES } from '../repositoryPaths';

/** A table's value may lie this factor outside a profile's range: sources sample different populations. */
const SIZE_TOLERANCE = 1.3;

const catalog = await loadSpeciesCatalog(ASSET_DIRECTORIES);
const profileFiles = loadProfileFiles(ASSET_DIRECTORIES.dataDirectory);
const profiles = listProfiles(profileFiles);
const speciesProfiles = profileFiles.flatMap(({ profile }) => profile.species);

function findConflicts(
  traitName: keyof SpeciesProfile['traits'] | 'maxLengthCm',
  isConflict: (profile: SpeciesProfile, tableValue: unknown) => boolean,
): string[] {
  return speciesProfiles.flatMap((profile) => {
    const tableValue = catalog.findTaxon(profile.scientificName)?.traits[traitName];
    return tableValue !== undefined && isConflict(profile, tableValue)
      ? [
          `${profile.scientificName}: the table has ${String(tableValue)}, the profile ${JSON.stringify(profile.traits)}`,
        ]
      : [];
  });
}

describe('the profiles and the species table', () => {
  it('agree on each common name', () => {
    const mismatches = profiles.filter(
      ({ scientificName, commonName }) => catalog.findTaxon(scientificName)?.commonName !== commonName,
    );
    expect(mismatches.map(({ scientificName }) => scientificName)).toEqual([]);
  });

  it('have a separate row for each profile', () => {
    expect(new Set(profiles.map(({ scientificName }) => catalog.findTaxon(scientificName))).size).toBe(
      profiles.length,
    );
  });

  it("agree on each species' family", () => {
    const misplacedSpecies = profileFiles.flatMap(({ profile }) =>
      profile.species.filter(
        ({ scientificName }) =>
          !catalog
            .findTaxon(scientificName)
            ?.lineage.some((group) => group.scientificName === profile.scientificName),
      ),
    );
    expect(misplacedSpecies.map(({ scientificName }) => scientificName)).toEqual([]);
  });

  // The values between these opposites (omnivore, crepuscular, partial) are matters of degree.
  it.each([
    ['diet', ['herbivore', 'carnivore']],
    ['activity', ['diurnal', 'nocturnal']],
    ['migration', ['resident', 'migratory']],
  ] as const)('never hold opposite values of %s', (traitName, opposites) => {
    const conflicts = findConflicts(traitName, ({ traits }, tableValue) =>
      opposites.every((value) => value === tableValue || value === traits[traitName]),
    );
    expect(conflicts).toEqual([]);
  });

  it.each([
    ['massG', 'massG'],
    ['lengthCm', 'lengthCm'],
    ['maxLengthCm', 'lengthCm'],
    ['wingspanCm', 'wingspanCm'],
  ] as const)('agree on %s', (tableTraitName, profileTraitName) => {
    const conflicts = findConflicts(tableTraitName, ({ traits }, tableValue) => {
      const [minimum, maximum] = traits[profileTraitName] ?? [0, Infinity];
      // A record can far exceed the usual range.
      const upperLimit = maximum * (tableTraitName === 'maxLengthCm' ? 2 : SIZE_TOLERANCE);
      return [tableValue as number]
        .flat()
        .some((value) => value < minimum / SIZE_TOLERANCE || value > upperLimit);
    });
    expect(conflicts).toEqual([]);
  });
});
