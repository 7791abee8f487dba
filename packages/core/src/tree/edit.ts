import type { Sharing } from '@vault/protocol';
import { InputError } from '../errors';
import { type ParentLink, type PartnerLink, personKind } from '../kinds/person';
import { generateId } from '../random';
import { createRecord } from '../records/create';
import { canEditRecord, updateRecord } from '../records/edit';
import type { StoredFile, VaultRecord } from '../records/record';
import { shareRecord } from '../records/share';
import type { Session } from '../session';
import { buildFamilyGraph, type FamilyGraph, type PersonData, type Relatives, type TreePerson } from './graph';
import { describeLoop, findLoopThroughLink } from './loops';
import { personFormSchema, type PersonInput } from './person-form';

export type PersonRecord = VaultRecord<PersonData>;

export interface PersonEdit {
  /** Absent for a new person. `relatives` are the links that the member saw when the form opened. */
  original?: { record: PersonRecord; relatives: Relatives };
  input: PersonInput;
  photo?: StoredFile;
  sharing?: Sharing;
}

interface LinkChanges<Link> {
  added: Link[];
  removed: Link[];
}

function isSameParentLink(a: ParentLink, b: ParentLink): boolean {
  return a.personId === b.personId && a.type === b.type;
}

function isSamePartnerLink(a: PartnerLink, b: PartnerLink): boolean {
  const fields = ['personId', 'status', 'startDate', 'startQualifier', 'endDate', 'endQualifier'] as const;
  return fields.every((field) => a[field] === b[field]);
}

function subtractLinks<Link>(links: Link[], others: Link[], isSame: (a: Link, b: Link) => boolean): Link[] {
  return links.filter((link) => !others.some((other) => isSame(link, other)));
}

function diffLinks<Link>(before: Link[], after: Link[], isSame: (a: Link, b: Link) => boolean): LinkChanges<Link> {
  return { added: subtractLinks(after, before, isSame), removed: subtractLinks(before, after, isSame) };
}

/** The changes to links with `relativeId`, as that relative's record would store them. */
function invertChanges<Link extends { personId: string }>(
  { added, removed }: LinkChanges<Link>,
  personId: string,
  relativeId: string,
): LinkChanges<Link> {
  const invertLinks = (links: Link[]) =>
    links.filter((link) => link.personId === relativeId).map((link) => ({ ...link, personId }));
  return { added: invertLinks(added), removed: invertLinks(removed) };
}

/** A child's record stores its parents, and a partner's record may store the partnership. */
function listRelativeUpdates(
  session: Session,
  personId: string,
  children: LinkChanges<ParentLink>,
  partners: LinkChanges<PartnerLink>,
): (TreePerson & { record: PersonRecord })[] {
  const relativeIds = new Set(
    [...children.added, ...children.removed, ...partners.removed].map((link) => link.personId),
  );
  return [...relativeIds].flatMap((id) => {
    const record = session.records.getOfKind(personKind, id);
    if (!record) return [];
    const { parents: storedParents = [], partners: storedPartners = [], name } = record.data;
    const { added, removed } = invertChanges(children, personId, id);
    const keptPartners = subtractLinks(
      storedPartners,
      invertChanges(partners, personId, id).removed,
      isSamePartnerLink,
    );
    if (added.length + removed.length === 0 && keptPartners.length === storedPartners.length) return [];
    if (!canEditRecord(session, record))
      throw new InputError(`You can view ${name} but not change them, so that link can’t be changed.`);
    const parents = [...subtractLinks(storedParents, removed, isSameParentLink), ...added];
    return { id, record, data: personKind.schema.parse({ ...record.data, parents, partners: keptPartners }) };
  });
}

/** Checks only the added links, so a tree that already has a loop stays editable. */
function assertNoNewLoop(graph: FamilyGraph, links: readonly { childId: string; parentId: string }[]): void {
  for (const { childId, parentId } of links) {
    const loop = findLoopThroughLink(graph, childId, parentId);
    if (loop) throw new InputError(`That can’t be right. It would mean that ${describeLoop(graph, loop)}`);
  }
}

export function getFamilyGraph(session: Session): FamilyGraph {
  return buildFamilyGraph(session.records.list(personKind));
}

export function getPersonPhoto({ data, files }: PersonRecord): StoredFile | undefined {
  return files.find(({ id }) => id === data.photoFileId);
}

/** Saves a person, and the relatives whose records store a changed link. It validates all of them before any write. */
export async function saveTreePerson(
  session: Session,
  { original, input, photo, sharing }: PersonEdit,
): Promise<PersonRecord> {
  const { birth, death, deathPlace, children, partners, ...details } = personFormSchema.parse(input);
  const { record, relatives } = original ?? {};
  const id = record?.id ?? generateId(session.ports.crypto);
  const parentChanges = diffLinks(relatives?.parents ?? [], details.parents, isSameParentLink);
  const childChanges = diffLinks(relatives?.children ?? [], children, isSameParentLink);
  const partnerChanges = diffLinks(relatives?.partners ?? [], partners, isSamePartnerLink);
  // Applying only the changes keeps the stored links to people whom this member cannot see.
  const keptParents = subtractLinks(record?.data.parents ?? [], parentChanges.removed, isSameParentLink);
  const keptPartners = subtractLinks(record?.data.partners ?? [], partnerChanges.removed, isSamePartnerLink);
  const data: PersonData = {
    isInHousehold: false,
    ...record?.data,
    ...details,
    birthDate: birth.date,
    birthQualifier: birth.qualifier,
    deathDate: details.isDeceased ? death.date : undefined,
    deathQualifier: details.isDeceased ? death.qualifier : undefined,
    deathPlace: details.isDeceased ? deathPlace : undefined,
    photoFileId: photo?.id,
    parents: [...keptParents, ...parentChanges.added],
    partners: [...keptPartners, ...partnerChanges.added],
  };
  const updates = listRelativeUpdates(session, id, childChanges, partnerChanges);
  const people = [...session.records.list(personKind), ...updates, { id, data }];
  assertNoNewLoop(buildFamilyGraph([...new Map(people.map((person) => [person.id, person])).values()]), [
    ...parentChanges.added.map(({ personId }) => ({ childId: id, parentId: personId })),
    ...childChanges.added.map(({ personId }) => ({ childId: personId, parentId: id })),
  ]);

  const files = photo ? [photo] : [];
  if (record && sharing) await shareRecord(session, record, sharing);
  const saved = record
    ? await updateRecord(session, record, data, files)
    : await createRecord(session, personKind, data, { id, sharing, files });
  for (const update of updates) await updateRecord(session, update.record, update.data);
  return saved;
}
