import type { ChatRequest } from '@fernlark/contract';
import type { SpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import { getGenus, type Taxon } from '@fernlark/functions/src/species/taxon';
import pluralize from 'pluralize';
import type { AnimalKind } from './chatContent';
import { splitWords } from './understanding/questionText';

/** The animal that an answer is about. */
export interface Subject {
  taxon: Taxon;
  /** As written in mid-sentence and without a breed: "dog" for the label "Dog (Border Collie)". */
  name: string;
  breed: string | null;
  /** Ids of the animal kinds that include it, and `domestic` or `dangerous` where those apply. */
  kinds: Set<string>;
}

export interface SubjectFactory {
  fromLabel(label: ChatRequest['species']): Subject;
  fromTaxon(taxon: Taxon): Subject;
  fromKind(kind: AnimalKind): Subject | null;
}

/** Returns "the Barn Owl" for a species and "hawks" for a wider group. */
export function getNounPhrase({ name, taxon }: Subject): string {
  if (taxon.rank === 'species') return `the ${name}`;
  return name.toLowerCase().split(' or ').map(pluralize.plural).join(' and ');
}

export function fillName(template: string, subject: Subject): string {
  return template.replaceAll('{name}', () => getNounPhrase(subject));
}

export function createSubjectFactory(catalog: SpeciesCatalog, animalKinds: AnimalKind[]): SubjectFactory {
  const kindSubjects = new Map<AnimalKind, Subject | null>();

  function createSubject(taxon: Taxon, name: string, breed: string | null = null): Subject {
    const scientificNames = [taxon, ...taxon.lineage].map(({ scientificName }) => scientificName);
    const headNoun = splitWords(name).at(-1) ?? '';
    const isOfKind = ({ names, taxa }: AnimalKind) =>
      taxa.some((taxonName) => scientificNames.includes(taxonName)) ||
      // A name decides only within the kind's own group: the Peacock butterfly is no peacock.
      (names.includes(headNoun) && findKindTaxon(taxa)?.taxonGroup === taxon.taxonGroup);

    const kinds = new Set(animalKinds.filter(isOfKind).map(({ names }) => names[0]));
    if (taxon.traits.isDomestic || breed) kinds.add('domestic');
    if (catalog.getTopicTexts(taxon, 'caution').length > 0) kinds.add('dangerous');
    // "Dog" is a common noun, but a longer name can hold a proper noun, as "Bactrian Camel" does.
    const isCommonNoun = kinds.has('domestic') && /^(Domestic )?\w+$/.test(name);
    return { taxon, name: isCommonNoun ? name.toLowerCase() : name, breed, kinds };
  }

  function createKindSubject({ names, taxa }: AnimalKind): Subject | null {
    const taxon = findKindTaxon(taxa);
    if (!taxon) return null;
    const subject = createSubject(taxon, taxon.rank === 'species' ? taxon.commonName : names[0]);
    subject.kinds.add(names[0]);
    return subject;
  }

  function findKindTaxon(scientificNames: string[]): Taxon | undefined {
    return scientificNames.map(catalog.findTaxon).find((taxon) => taxon !== null);
  }

  function resolveTaxon(label: ChatRequest['species']): Taxon {
    const listedTaxon = catalog.findTaxon(label.scientificName);
    if (listedTaxon) return catalog.resolveLabel({ ...label, taxonGroup: listedTaxon.taxonGroup });
    // A request has no taxon group, so an unlisted species takes the group of its genus.
    const genus = getGenus(label.scientificName);
    const relative = catalog.taxa.find(({ scientificName }) => getGenus(scientificName) === genus);
    return (
      catalog.findTaxon(label.commonName) ??
      catalog.resolveLabel({ ...label, taxonGroup: relative?.taxonGroup ?? 'other' })
    );
  }

  return {
    fromLabel(label) {
      const [, name = label.commonName, breed] = /^(.+?) \((.+)\)$/.exec(label.commonName) ?? [];
      return createSubject(resolveTaxon(label), name, breed);
    },
    fromTaxon: (taxon) => createSubject(taxon, taxon.commonName),
    fromKind(kind) {
      // The caution of a wide group takes a pass over all its species.
      if (!kindSubjects.has(kind)) kindSubjects.set(kind, createKindSubject(kind));
      return kindSubjects.get(kind) ?? null;
    },
  };
}
