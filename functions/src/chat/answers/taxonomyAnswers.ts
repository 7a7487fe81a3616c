import type { TaxonGroup } from '@fernlark/contract';
import type { Turn } from '@fernlark/functions/src/chat/conversation';
import { getNounPhrase, type Subject } from '@fernlark/functions/src/chat/subject';
import type { Taxon } from '@fernlark/functions/src/species/taxon';
import type { AnswerContext } from './answerContext';
import { capitalize, joinParts, listSentences } from './sentences';

const GROUP_NOUNS: Record<TaxonGroup, string> = {
  bird: 'a bird',
  mammal: 'a mammal',
  amphibian: 'an amphibian',
  reptile: 'a reptile',
  fish: 'a fish',
  insect: 'an insect',
  other: 'an animal',
};
const CLOSE_RANKS = ['family', 'clade', 'order'];

export function answerScientificName({ subject }: Turn): string {
  const { scientificName, rank, commonName, otherCommonNames } = subject.taxon;
  const name = getNounPhrase(subject);
  if (rank !== 'species')
    return `${capitalize(name)} here means a group of species, which scientists call ${scientificName}.`;
  const otherName = [commonName, ...otherCommonNames].find(
    (other) => other.toLowerCase() !== subject.name.toLowerCase(),
  );
  return joinParts(
    `The scientific name of ${name} is ${scientificName}.`,
    otherName && `It is also known as the ${otherName}.`,
  );
}

function listGroups({ taxon }: Subject): Taxon[] {
  return [taxon, ...taxon.lineage];
}

function describeLineage(subject: Subject, context: AnswerContext): string {
  const { taxon } = subject;
  const findGroup = (rank: string) => listGroups(subject).find((group) => group.rank === rank);
  const [family, order] = [findGroup('family'), findGroup('order')];
  const familyName = listSentences(subject, ['diet'], context).find(
    ({ group }) => group?.rank === 'family',
  )?.group;
  const ranks = [
    family && `the family ${family.scientificName}${familyName ? ` (${familyName.pluralName})` : ''}`,
    order && `the order ${order.scientificName}`,
    taxon.taxonGroup === 'other' && findGroup('class') && `the class ${findGroup('class')?.scientificName}`,
  ].filter(Boolean);
  const opening =
    taxon.rank === 'species' ? capitalize(getNounPhrase(subject)) : `A ${subject.name.toLowerCase()}`;
  return `${opening.replace(/^A (?=[aeiou])/, 'An ')} is ${GROUP_NOUNS[taxon.taxonGroup]}${ranks.length > 0 ? ` in ${ranks.join(', in ')}` : ''}.`;
}

function describeKinship(subject: Subject, other: Subject): string | null {
  // "Is it a mammal?" names a class, which the lineage itself answers.
  if (['class', 'phylum'].includes(other.taxon.rank)) return null;
  const sharedGroup = listGroups(subject).find((group) => listGroups(other).includes(group));
  const otherName = getNounPhrase(other);
  if (!sharedGroup || !CLOSE_RANKS.includes(sharedGroup.rank))
    return `It is not closely related to ${otherName}.`;
  return sharedGroup.rank === 'family'
    ? `It is in the same family as ${otherName}.`
    : `It shares the group ${sharedGroup.scientificName} with ${otherName}, but not a family.`;
}

export function answerClassification({ subject, otherSubject }: Turn, context: AnswerContext): string {
  return joinParts(describeLineage(subject, context), otherSubject && describeKinship(subject, otherSubject));
}
