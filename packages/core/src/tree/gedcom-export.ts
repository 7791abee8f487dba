import { getOrCreate, splitIntoBatches } from '../collections';
import type { ParentLink, PartnerLink } from '../kinds/person';
import { hasPartnershipEnded, isMarriage } from './descriptions';
import { createNode, formatGedcom, type GedcomNode } from './gedcom-syntax';
import { formatGedcomDate, GEDCOM_SOURCE_NAME } from './gedcom-values';
import { buildFamilyGraph, type FamilyGraph, type PersonData, type TreePerson } from './graph';

export const GEDCOM_MIME_TYPE = 'text/vnd.familysearch.gedcom';

const SUBMITTER_ID = '@U1@';
/** "X" is from GEDCOM 7, and "step" is a common extension. */
const SEX_CODES = { female: 'F', male: 'M', other: 'X' } as const;
const PEDIGREES: Record<ParentLink['type'], string> = {
  birth: 'birth',
  adoptive: 'adopted',
  step: 'step',
  foster: 'foster',
};

/** A FAM record: one or two people, and their children. */
interface Family {
  spouseIds: string[];
  partnerships: PartnerLink[];
  children: ParentLink[];
}

function listFamilies(graph: FamilyGraph): Family[] {
  const families = new Map<string, Family>();
  const getFamily = (spouseIds: string[]) =>
    getOrCreate(families, spouseIds.toSorted().join(), () => ({ spouseIds, partnerships: [], children: [] }));
  for (const { id, parents, partners } of graph.values()) {
    for (const link of partners) if (id < link.personId) getFamily([id, link.personId]).partnerships.push(link);
    // PEDI applies to both spouses of a family, so parents of different types go in different families.
    for (const type of new Set(parents.map((link) => link.type))) {
      const parentIds = parents.filter((link) => link.type === type).map(({ personId }) => personId);
      for (const spouseIds of splitIntoBatches(parentIds, 2))
        getFamily(spouseIds).children.push({ personId: id, type });
    }
  }
  return [...families.values()];
}

function createOptionalNode(tag: string, value: string | undefined): GedcomNode[] {
  return value ? [createNode(tag, value)] : [];
}

/** An event without details takes the value "Y", which asserts that it happened. */
function createEventNode(tag: string, details: Record<string, string | undefined>): GedcomNode {
  const children = Object.entries(details).flatMap(([detailTag, value]) => createOptionalNode(detailTag, value));
  return createNode(tag, children.length === 0 ? 'Y' : '', children);
}

/** Marks the imported surname or, failing that, the last of several words. */
function formatName({ name, surname }: PersonData): string {
  const words = ` ${name.replaceAll('/', ' ')} `;
  const marked = surname && words.includes(` ${surname} `) ? surname : words.trim().split(' ').slice(1).at(-1);
  if (!marked) return words.trim();
  const index = words.lastIndexOf(` ${marked} `) + 1;
  return `${words.slice(0, index)}/${marked}/${words.slice(index + marked.length)}`.trim();
}

function createDetailNodes(person: PersonData): GedcomNode[] {
  const birth = { DATE: formatGedcomDate(person.birthDate, person.birthQualifier), PLAC: person.birthPlace };
  const death = { DATE: formatGedcomDate(person.deathDate, person.deathQualifier), PLAC: person.deathPlace };
  return [
    createNode('NAME', formatName(person)),
    ...createOptionalNode('SEX', person.sex && SEX_CODES[person.sex]),
    ...(birth.DATE || birth.PLAC ? [createEventNode('BIRT', birth)] : []),
    ...(person.isDeceased ? [createEventNode('DEAT', death)] : []),
    ...createOptionalNode('NOTE', person.notes),
    ...createOptionalNode('REFN', person.gedcomId),
  ];
}

function createPartnershipNodes(link: PartnerLink): GedcomNode[] {
  const startDate = formatGedcomDate(link.startDate, link.startQualifier);
  const endDate = formatGedcomDate(link.endDate, link.endQualifier);
  const [start, end] = isMarriage(link)
    ? [createEventNode('MARR', { DATE: startDate }), createEventNode('DIV', { DATE: endDate })]
    : [
        createEventNode('EVEN', { TYPE: 'Partners', DATE: startDate }),
        createEventNode('EVEN', { TYPE: 'Separation', DATE: endDate }),
      ];
  return hasPartnershipEnded(link) ? [start, end] : [start];
}

/** A same-sex couple takes one tag each, as GEDCOM 7 specifies. */
function getSpouseTags(graph: FamilyGraph, spouseIds: readonly string[]): [string, string] {
  const [firstSex, secondSex] = spouseIds.map((id) => graph.get(id)?.data.sex);
  const isWifeFirst = firstSex !== secondSex && (firstSex === 'female' || secondSex === 'male');
  return isWifeFirst ? ['WIFE', 'HUSB'] : ['HUSB', 'WIFE'];
}

function createHeaderNodes(): GedcomNode[] {
  const header = createNode('HEAD', '', [
    createNode('SOUR', GEDCOM_SOURCE_NAME),
    createNode('SUBM', SUBMITTER_ID),
    createNode('GEDC', '', [createNode('VERS', '5.5.1'), createNode('FORM', 'LINEAGE-LINKED')]),
    createNode('CHAR', 'UTF-8'),
  ]);
  return [header, { ...createNode('SUBM', '', [createNode('NAME', 'Family Vault')]), id: SUBMITTER_ID }];
}

/** A GEDCOM 5.5.1 file with `people`, such as `session.records.list(personKind)`, and the links among them. */
export function exportGedcom(people: readonly TreePerson[]): string {
  const graph = buildFamilyGraph(people);
  const personNodes = new Map(
    [...graph.values()].map(({ id, data }, index) => [
      id,
      { ...createNode('INDI', '', createDetailNodes(data)), id: `@I${index + 1}@` },
    ]),
  );
  const familyNodes = listFamilies(graph).map(({ spouseIds, partnerships, children }, index) => {
    const family = { ...createNode('FAM', '', partnerships.flatMap(createPartnershipNodes)), id: `@F${index + 1}@` };
    function linkPerson(personId: string, role: string, backLink: GedcomNode): void {
      const person = personNodes.get(personId);
      family.children.push(createNode(role, person?.id));
      person?.children.push(backLink);
    }
    const [firstTag, secondTag] = getSpouseTags(graph, spouseIds);
    for (const id of spouseIds)
      linkPerson(id, id === spouseIds[0] ? firstTag : secondTag, createNode('FAMS', family.id));
    for (const { personId, type } of children)
      linkPerson(personId, 'CHIL', createNode('FAMC', family.id, [createNode('PEDI', PEDIGREES[type])]));
    return family;
  });
  return formatGedcom([...createHeaderNodes(), ...personNodes.values(), ...familyNodes, createNode('TRLR')]);
}
