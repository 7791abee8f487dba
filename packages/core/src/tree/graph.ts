import type { DataOf } from '../kinds/kind';
import type { ParentLink, PartnerLink, personKind } from '../kinds/person';

export type PersonData = DataOf<typeof personKind>;

/** A person record, or anything with its id and data. */
export interface TreePerson {
  id: string;
  data: PersonData;
}

/** In each link, `personId` is the other person. */
export interface Relatives {
  parents: ParentLink[];
  children: ParentLink[];
  partners: PartnerLink[];
}

export type FamilyGraph = ReadonlyMap<string, TreePerson & Relatives>;

/** Sorts after every date. */
const UNKNOWN_DATE = '~';

function compareStrings(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function compareOldestFirst(a: TreePerson, b: TreePerson): number {
  return (
    compareStrings(a.data.birthDate ?? UNKNOWN_DATE, b.data.birthDate ?? UNKNOWN_DATE) ||
    compareStrings(a.data.name, b.data.name) ||
    compareStrings(a.id, b.id)
  );
}

/** Two partner links with the same key are the same marriage. */
export function getPartnerKey({ personId, startDate = '' }: PartnerLink): string {
  return `${personId}/${startDate}`;
}

export function getParentKey({ personId }: ParentLink): string {
  return personId;
}

/** Keeps the last of the links that share a key. */
export function deduplicateLinks<Link>(links: readonly Link[], getKey: (link: Link) => string): Link[] {
  return [...new Map(links.map((link) => [getKey(link), link])).values()];
}

/** Lists each link on both of its people, with children oldest first. A link to an absent person is left out. */
export function buildFamilyGraph(people: readonly TreePerson[]): FamilyGraph {
  const graph: FamilyGraph = new Map(
    people
      .toSorted(compareOldestFirst)
      .map(({ id, data }) => [id, { id, data, parents: [], children: [], partners: [] }]),
  );
  for (const person of graph.values()) {
    for (const link of deduplicateLinks(person.data.parents ?? [], getParentKey)) {
      const parent = graph.get(link.personId);
      if (!parent) continue;
      person.parents.push(link);
      parent.children.push({ ...link, personId: person.id });
    }
    for (const link of person.data.partners ?? []) {
      const partner = graph.get(link.personId);
      if (!partner || partner === person) continue;
      person.partners.push(link);
      partner.partners.push({ ...link, personId: person.id });
    }
  }
  for (const person of graph.values()) {
    person.partners = deduplicateLinks(person.partners, getPartnerKey).sort((a, b) =>
      compareStrings(a.startDate ?? UNKNOWN_DATE, b.startDate ?? UNKNOWN_DATE),
    );
  }
  return graph;
}

export function getRelatives(graph: FamilyGraph, personId: string): Relatives {
  return graph.get(personId) ?? { parents: [], children: [], partners: [] };
}

export function listRelativeIds(graph: FamilyGraph, personId: string, relation: keyof Relatives): string[] {
  return getRelatives(graph, personId)[relation].map((link) => link.personId);
}

/** Everyone who shares a parent of any type with `personId`. */
export function listSiblingIds(graph: FamilyGraph, personId: string): string[] {
  const childIds = listRelativeIds(graph, personId, 'parents').flatMap((id) => listRelativeIds(graph, id, 'children'));
  return [...new Set(childIds)].filter((id) => id !== personId);
}
