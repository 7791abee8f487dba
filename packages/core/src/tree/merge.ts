import { findMember } from '@vault/protocol';
import { copyFile } from '../files/files';
import { canEditRecord, deleteRecord } from '../records/edit';
import type { Session } from '../session';
import { getFamilyGraph, getPersonPhoto, type PersonRecord, saveTreePerson } from './edit';
import { deduplicateLinks, getParentKey, getPartnerKey, getRelatives } from './graph';
import { type PersonInput, toPartnerInput, toPersonInput } from './person-form';

/** Other records refer to members and to the household by id, so only a person who is just in the tree can be removed. */
export function canMergePerson(session: Session, duplicate: PersonRecord): boolean {
  const isMember = findMember(session.family.getValue(), duplicate.id) !== undefined;
  return !isMember && !duplicate.data.isInHousehold && canEditRecord(session, duplicate);
}

/** Gives `target` the links of `duplicate` and the details that it lacks, then moves `duplicate` to the trash. */
export async function mergePeople(session: Session, duplicate: PersonRecord, target: PersonRecord): Promise<void> {
  const graph = getFamilyGraph(session);
  const [relatives, duplicateRelatives] = [getRelatives(graph, target.id), getRelatives(graph, duplicate.id)];
  const [kept, other] = [toPersonInput(target.data), toPersonInput(duplicate.data)];

  function mergeLinks<Link extends { personId: string }>(links: Link[], getKey: (link: Link) => string): Link[] {
    return deduplicateLinks(links, getKey).filter(
      ({ personId }) => personId !== target.id && personId !== duplicate.id,
    );
  }

  const input: PersonInput = {
    name: kept.name,
    sex: kept.sex ?? other.sex,
    birth: kept.birth.year ? kept.birth : other.birth,
    birthPlace: kept.birthPlace || other.birthPlace,
    isDeceased: kept.isDeceased || other.isDeceased,
    death: kept.death.year ? kept.death : other.death,
    deathPlace: kept.deathPlace || other.deathPlace,
    notes: [...new Set([kept.notes, other.notes])].join('\n\n'),
    parents: mergeLinks([...duplicateRelatives.parents, ...relatives.parents], getParentKey),
    children: mergeLinks([...duplicateRelatives.children, ...relatives.children], getParentKey),
    partners: mergeLinks([...duplicateRelatives.partners, ...relatives.partners], getPartnerKey).map(toPartnerInput),
  };
  const duplicatePhoto = getPersonPhoto(duplicate);
  const photo = getPersonPhoto(target) ?? (duplicatePhoto && (await copyFile(session, duplicatePhoto)));
  await saveTreePerson(session, { original: { record: target, relatives }, input, photo });
  await deleteRecord(session, session.records.get(duplicate.id) ?? duplicate);
}
