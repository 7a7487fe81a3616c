import type { TaxonFinder } from './nameIndex';
import type { Profile } from './profiles';
import type { PopularGroupProfile } from './profileSchema';
import { createTaxon } from './speciesTable';
import { getGenus, type Taxon } from './taxon';

export interface ProfileIndex {
  findProfile: (taxon: Taxon) => Profile | undefined;
  /** Returns the popular group of `taxon` that is named `commonName`, such as "Eagle" of Accipitridae. */
  findPopularGroup: (taxon: Taxon, commonName: string) => Taxon | undefined;
  /** The profiled groups whose text `taxon` inherits, nearest first. */
  listProfiledGroups: (taxon: Taxon) => Taxon[];
}

/** A popular group has no row: its taxon sits below `parent` and shares its scientific name. */
function createPopularGroupTaxon({ commonName }: PopularGroupProfile, parent: Taxon): Taxon {
  const taxon = createTaxon({ name: parent.scientificName, commonName, rank: 'clade' }, parent.taxonGroup);
  taxon.lineage = [parent, ...parent.lineage];
  return taxon;
}

/** A clade below an order replaces the order: a snake inherits no text about "lizards and snakes". */
function isReplacedOrder(group: Taxon, nearerGroups: Taxon[]): boolean {
  return group.rank === 'order' && nearerGroups.some(({ rank }) => rank === 'clade');
}

export function createProfileIndex(
  profiles: Profile[],
  popularGroups: PopularGroupProfile[],
  findTaxon: TaxonFinder,
): ProfileIndex {
  const profilesByTaxon = new Map<Taxon, Profile>();
  for (const profile of profiles) {
    const taxon = findTaxon(profile.scientificName);
    if (taxon) profilesByTaxon.set(taxon, profile);
  }

  const groupsByLabel = new Map<string, Taxon>();
  const groupsByMember = new Map<string, Taxon>();
  for (const profile of popularGroups) {
    const parent = findTaxon(profile.scientificName);
    if (!parent)
      throw new Error(`The species table lacks ${profile.scientificName} of ${profile.pluralName}.`);
    const group = createPopularGroupTaxon(profile, parent);
    profilesByTaxon.set(group, profile);
    groupsByLabel.set(`${parent.scientificName}/${profile.commonName}`, group);
    for (const member of profile.members) groupsByMember.set(member, group);
  }

  function findParentGroup({ scientificName }: Taxon): Taxon | undefined {
    return groupsByMember.get(scientificName) ?? groupsByMember.get(getGenus(scientificName));
  }

  /** A genus that has the name of its popular group, as Larus has "Gull", takes the group's profile as its own. */
  function findProfile(taxon: Taxon): Profile | undefined {
    const group = taxon.rank === 'genus' ? findParentGroup(taxon) : undefined;
    return profilesByTaxon.get(group?.commonName === taxon.commonName ? group : taxon);
  }

  return {
    findProfile,
    findPopularGroup: ({ scientificName }, commonName) =>
      groupsByLabel.get(`${scientificName}/${commonName}`),
    listProfiledGroups(taxon) {
      const widerGroups = [taxon, ...taxon.lineage]
        .filter((group) => profilesByTaxon.has(group))
        .filter((group, index, groups) => group !== taxon && !isReplacedOrder(group, groups.slice(0, index)));
      const popularGroup = findParentGroup(taxon);
      const inheritsPopularGroup = popularGroup && findProfile(popularGroup) !== findProfile(taxon);
      return inheritsPopularGroup ? [popularGroup, ...widerGroups] : widerGroups;
    },
  };
}
