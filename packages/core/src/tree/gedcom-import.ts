import { assertRecordCount, createDamagedFileError, decodeText } from '../imports/input';
import { createReference, type ImportPlan, type Omission, planRecord } from '../imports/plan';
import { MAX_PARENT_COUNT, MAX_PARTNER_COUNT, personKind } from '../kinds/person';
import { readParentLinks, readPartnerLinks } from './gedcom-links';
import { readPerson } from './gedcom-person';
import { type GedcomNode, getChildValue, listChildNodes, parseGedcom } from './gedcom-syntax';
import { GEDCOM_SOURCE_NAME, parseGedcomDate } from './gedcom-values';
import { deduplicateLinks, getParentKey, getPartnerKey, type PersonData, type TreePerson } from './graph';

/** Many people may point to one shared note, so the total for a person is bounded. */
const MAX_NOTES_LENGTH = 20_000;

export interface GedcomContents {
  /** Ids are import references. */
  people: TreePerson[];
  omissions: Omission[];
}

function countNodes(node: GedcomNode, tag: string): number {
  return node.children.reduce((count, child) => count + (child.tag === tag ? 1 : countNodes(child, tag)), 0);
}

function countUnreadableMarriageDates(root: GedcomNode): number {
  return listChildNodes(root, 'FAM')
    .flatMap((family) => listChildNodes(family, 'MARR', 'DIV', 'ANUL'))
    .map((event) => getChildValue(event, 'DATE'))
    .filter((value) => value && !parseGedcomDate(value).date).length;
}

function listUnsupportedContent(root: GedcomNode): Omission[] {
  const countInRecords = (tag: string, ...recordTags: string[]) =>
    listChildNodes(root, ...recordTags).reduce((count, record) => count + countNodes(record, tag), 0);
  const groups = [
    { item: 'Sources', count: countInRecords('SOUR', 'INDI', 'FAM'), reason: 'The tree doesn’t keep sources' },
    { item: 'Photos', count: countInRecords('OBJE', 'INDI', 'FAM'), reason: 'The file holds only their names' },
    {
      item: 'Marriage places and notes',
      count: countInRecords('PLAC', 'FAM') + countInRecords('NOTE', 'FAM'),
      reason: 'The tree keeps only the dates of a marriage',
    },
    { item: 'Marriage dates', count: countUnreadableMarriageDates(root), reason: 'Not a single day, month or year' },
  ];
  return groups
    .filter(({ count }) => count > 0)
    .map(({ item, count, reason }) => ({ item: `${item} (${count})`, reason }));
}

export function readGedcom(bytes: Uint8Array): GedcomContents {
  const root = parseGedcom(decodeText(bytes));
  const nodes = listChildNodes(root, 'INDI');
  assertRecordCount(nodes.length);
  const ids = nodes.flatMap(({ id }) => id ?? []);
  const knownIds = new Set(ids);
  if (knownIds.size < ids.length) throw createDamagedFileError();
  const sharedNotes = new Map(listChildNodes(root, 'NOTE', 'SNOTE').map(({ id, value }) => [id, value.trim()]));
  const [parentLinks, partnerLinks] = [readParentLinks(root), readPartnerLinks(root)];
  const isOwnExport = getChildValue(listChildNodes(root, 'HEAD')[0], 'SOUR') === GEDCOM_SOURCE_NAME;
  const omissions = listUnsupportedContent(root);

  function resolveLinks<Link extends { personId: string }>(name: string, links: Link[], maxCount: number): Link[] {
    const known = links.filter(({ personId }) => knownIds.has(personId));
    if (known.length > maxCount) omissions.push({ item: name, reason: `Only the first ${maxCount} links were kept` });
    return known.slice(0, maxCount).map((link) => ({ ...link, personId: createReference(link.personId) }));
  }

  function appendNotes({ name, notes = '' }: PersonData, node: GedcomNode): string {
    let text = notes;
    for (const { value } of listChildNodes(node, 'NOTE', 'SNOTE')) {
      const note = sharedNotes.get(value.trim()) ?? value.trim();
      if (text.length <= MAX_NOTES_LENGTH) text += `\n${note.slice(0, MAX_NOTES_LENGTH)}`;
    }
    if (text.length > MAX_NOTES_LENGTH) omissions.push({ item: name, reason: 'The notes were shortened' });
    return text.slice(0, MAX_NOTES_LENGTH).trim();
  }

  const people = nodes.map((node, index): TreePerson => {
    const { id = String(index) } = node;
    const person = readPerson(node);
    const parents = deduplicateLinks(parentLinks.get(id) ?? [], getParentKey);
    const data = {
      ...person,
      gedcomId: isOwnExport ? getChildValue(node, 'REFN') || undefined : id.replaceAll('@', ''),
      notes: appendNotes(person, node),
      parents: resolveLinks(person.name, parents, MAX_PARENT_COUNT),
      partners: resolveLinks(person.name, partnerLinks.get(id) ?? [], MAX_PARTNER_COUNT),
    };
    return { id: createReference(id), data };
  });
  return { people, omissions };
}

/** A name alone does not identify anyone, so a person without a birth date must also come from the same GEDCOM id. */
function getDuplicateKey({ name, birthDate, gedcomId }: PersonData): string {
  return JSON.stringify([name.toLowerCase(), birthDate ?? gedcomId]);
}

/** Adds the file's new links to a person who is already saved, and changes nothing else. */
function getUpdate(saved: PersonData, imported: PersonData): Partial<PersonData> | undefined {
  const { parents: savedParents = [], partners: savedPartners = [] } = saved;
  const parents = deduplicateLinks([...(imported.parents ?? []), ...savedParents], getParentKey);
  const partners = deduplicateLinks([...(imported.partners ?? []), ...savedPartners], getPartnerKey);
  const hasNewLinks = parents.length > savedParents.length || partners.length > savedPartners.length;
  return hasNewLinks ? { parents, partners } : undefined;
}

export function planGedcomImport({ people, omissions }: GedcomContents): ImportPlan {
  return {
    formatName: 'GEDCOM',
    records: people.map(({ id, data }) =>
      planRecord({ kind: personKind, data, reference: id, getDuplicateKey, getUpdate }),
    ),
    omissions,
  };
}
