// Reads parent and partner links. Each link's `personId` is a GEDCOM id.
import { getOrCreate } from '../collections';
import type { ParentLink, PartnerLink } from '../kinds/person';
import { hasPartnershipEnded } from './descriptions';
import { type GedcomNode, getChildValue, listChildNodes } from './gedcom-syntax';
import { parseGedcomDate } from './gedcom-values';

/** The values of PEDI, and of the _FREL and _MREL tags of Ancestry and Family Tree Maker. */
const PARENT_TYPES = new Map<string, ParentLink['type']>([
  ['birth', 'birth'],
  ['natural', 'birth'],
  ['adopted', 'adoptive'],
  ['step', 'step'],
  ['foster', 'foster'],
  ['guardian', 'foster'],
]);

interface Spouse {
  personId: string;
  /** HUSB or WIFE. It says nothing about the person's sex. */
  role: string;
}

/** What the file says about one child's place in one family. Either side alone may state it. */
interface Membership {
  childNode?: GedcomNode;
  familyLinkNode?: GedcomNode;
  adoptionNode?: GedcomNode;
}

function listSpouses(family: GedcomNode): Spouse[] {
  return listChildNodes(family, 'HUSB', 'WIFE')
    .slice(0, 2)
    .map(({ tag, value }) => ({ personId: value.trim(), role: tag }));
}

function getParentType({ childNode, familyLinkNode, adoptionNode }: Membership, { role }: Spouse): ParentLink['type'] {
  const relationship = PARENT_TYPES.get(getChildValue(childNode, role === 'HUSB' ? '_FREL' : '_MREL').toLowerCase());
  if (relationship) return relationship;
  if (adoptionNode) return ['', 'BOTH', role].includes(getChildValue(adoptionNode, 'ADOP')) ? 'adoptive' : 'birth';
  const [pedigree] = listChildNodes(familyLinkNode, 'PEDI');
  if (/step/i.test(getChildValue(pedigree, 'PHRASE'))) return 'step';
  return PARENT_TYPES.get(getChildValue(familyLinkNode, 'PEDI').toLowerCase()) ?? 'birth';
}

export function readParentLinks(root: GedcomNode): Map<string, ParentLink[]> {
  const spousesByFamily = new Map<string, Spouse[]>();
  const membershipsByChild = new Map<string, Map<string, Membership>>();
  function getMembership(childId: string, familyId: string): Membership {
    const memberships = getOrCreate(membershipsByChild, childId.trim(), () => new Map<string, Membership>());
    return getOrCreate(memberships, familyId.trim(), () => ({}));
  }

  for (const family of listChildNodes(root, 'FAM')) {
    const { id = '' } = family;
    spousesByFamily.set(id, listSpouses(family));
    for (const node of listChildNodes(family, 'CHIL')) getMembership(node.value, id).childNode = node;
  }
  for (const person of listChildNodes(root, 'INDI')) {
    const { id = '' } = person;
    for (const node of listChildNodes(person, 'FAMC')) getMembership(id, node.value).familyLinkNode = node;
    for (const node of listChildNodes(person, 'ADOP').flatMap((adoption) => listChildNodes(adoption, 'FAMC')))
      getMembership(id, node.value).adoptionNode = node;
  }

  const listLinks = ([familyId, membership]: [string, Membership]) =>
    (spousesByFamily.get(familyId) ?? []).map((spouse) => ({
      personId: spouse.personId,
      type: getParentType(membership, spouse),
    }));
  return new Map(
    [...membershipsByChild].map(([childId, memberships]) => [childId, [...memberships].flatMap(listLinks)]),
  );
}

/** GEDCOM has no tags for an unmarried couple, so those are events with a TYPE. */
function getEventStatus(event: GedcomNode): PartnerLink['status'] | undefined {
  if (event.value.trim() === 'N') return undefined;
  if (event.tag === 'MARR') return 'married';
  if (event.tag === 'DIV' || event.tag === 'ANUL') return 'divorced';
  const type = event.tag === 'EVEN' ? getChildValue(event, 'TYPE') : '';
  if (/partner/i.test(type)) return 'partners';
  return /separat/i.test(type) ? 'separated' : undefined;
}

/** A marriage after a divorce starts a second link. Without any event, the couple are partners. */
function readPartnerships(family: GedcomNode, personId: string): PartnerLink[] {
  let current: PartnerLink = { personId, status: 'partners' };
  const links = [current];
  for (const event of family.children) {
    const status = getEventStatus(event);
    if (!status) continue;
    const { date, qualifier } = parseGedcomDate(getChildValue(event, 'DATE'));
    const start = { startDate: date, startQualifier: qualifier };
    // Events need not be in order: a marriage that is dated before the divorce is the one that it ended.
    const isAfterEnd = current.startDate !== undefined || (date && current.endDate && date > current.endDate);
    if (hasPartnershipEnded({ status })) Object.assign(current, { status, endDate: date, endQualifier: qualifier });
    else if (!hasPartnershipEnded(current)) Object.assign(current, { status }, date ? start : {});
    else if (!isAfterEnd) Object.assign(current, start);
    else {
      current = { personId, status, ...start };
      links.push(current);
    }
  }
  return links;
}

/** Each link is listed under the family's first spouse. */
export function readPartnerLinks(root: GedcomNode): Map<string, PartnerLink[]> {
  const linksByPerson = new Map<string, PartnerLink[]>();
  for (const family of listChildNodes(root, 'FAM')) {
    const [first, second] = listSpouses(family);
    if (!first || !second) continue;
    const links = getOrCreate(linksByPerson, first.personId, () => []);
    for (const link of readPartnerships(family, second.personId)) links.push(link);
  }
  return linksByPerson;
}
