// Decides what an archived record becomes in another family. A kind that is not named here is restored as it is.
import { getPerson, listMembers } from '../family/people';
import { type Omission, replaceReferences, validateData } from '../imports';
import { capsuleKind } from '../kinds/capsule';
import type { Kind } from '../kinds/kind';
import { legacyPlanKind } from '../kinds/legacy-plan';
import { noteKind } from '../kinds/note';
import { personKind } from '../kinds/person';
import { commentKind, messageKind } from '../kinds/post';
import { findKind } from '../kinds/registry';
import type { NewRecord } from '../records/create';
import { PRIVATE_SHARING } from '../records/sharing';
import type { Session } from '../session';
import type { ArchivedFile, ArchivedRecord, ArchivedVersion, ArchiveHeader } from './format';
import { formatIdentifier } from './summary';

const LEGACY_LETTER_TITLE = 'Letter from a legacy plan';
/** These are shown and ordered by their creation time. Other kinds keep the time of their last change. */
const KINDS_DATED_BY_CREATION: readonly Kind[] = [capsuleKind, commentKind, messageKind];

export interface RestoreChoices {
  /** The archive's member whom the restoring member replaces, if any. */
  selfId: string | null;
  /** Whether the archive's Everyone records go to everyone in this family. All other records become private. */
  sharesWithEveryone: boolean;
}

export interface RestoreContext extends RestoreChoices {
  session: Session;
  header: ArchiveHeader;
  newIdsByArchivedId: ReadonlyMap<string, string>;
}

export interface RestoredVersion {
  data: object;
  files: ArchivedFile[];
}

export interface RestoredRecord extends Omit<NewRecord, 'data' | 'files'>, RestoredVersion {
  id: string;
  conflicts: RestoredVersion[];
}

/** By default nothing reaches another current member, who may never have been able to see it. */
export function getDefaultChoices(session: Session, { members, exporterId }: ArchiveHeader): RestoreChoices {
  const ownName = getPerson(session, session.memberId).name;
  const self = members.find(({ id }) => id === session.memberId) ?? members.find(({ name }) => name === ownName);
  return { selfId: self?.id ?? exporterId, sharesWithEveryone: listMembers(session).length === 1 };
}

function adaptData(context: RestoreContext, kind: Kind, recordId: string, { data, authorId }: ArchivedVersion): object {
  if (kind === legacyPlanKind) return { title: LEGACY_LETTER_TITLE, text: data.letter };
  const adapted = { ...data };
  // A hold names a member of the archived family, so none is restored.
  if (kind === capsuleKind) adapted.recipientIds = [];
  if (kind === personKind && recordId !== context.selfId) {
    if (context.header.members.some(({ id, hasLeft }) => id === recordId && hasLeft)) adapted.isInHousehold = false;
  }
  if (kind === capsuleKind || kind === messageKind || kind.childWriters === 'creator') {
    adapted.originalAuthorId ??= authorId;
    if (adapted.originalAuthorId === context.selfId) delete adapted.originalAuthorId;
  }
  return adapted;
}

export function toRestoredRecord(context: RestoreContext, archived: ArchivedRecord): RestoredRecord | Omission {
  const { newIdsByArchivedId, sharesWithEveryone, session } = context;
  const item = typeof archived.data.title === 'string' ? archived.data.title : formatIdentifier(archived.kind);
  const archivedKind = findKind(archived.kind);
  if (!archivedKind) return { item, reason: 'It was made by a newer version of the app. Update the app first.' };
  if ((archivedKind.childWriters === undefined) !== (archived.parentId === null))
    return { item, reason: 'It is damaged.' };

  const kind: Kind = archivedKind === legacyPlanKind ? noteKind : archivedKind;
  const versions: RestoredVersion[] = [];
  for (const version of [archived, ...archived.conflicts]) {
    const data = replaceReferences(adaptData(context, archivedKind, archived.id, version), newIdsByArchivedId);
    const result = validateData(kind, data);
    if ('reason' in result) return { item, reason: `It is damaged (${result.reason}).` };
    versions.push({ data: result.data, files: version.files });
  }
  const [winner, ...conflicts] = versions as [RestoredVersion, ...RestoredVersion[]];
  const everyone = sharesWithEveryone && kind.side === 'vault' ? archived.sharing.everyone : null;
  const time = KINDS_DATED_BY_CREATION.includes(kind) ? archived.createdAt : archived.updatedAt;
  return {
    ...winner,
    conflicts,
    kind,
    id: newIdsByArchivedId.get(archived.id) ?? archived.id,
    parentId: archived.parentId === null ? undefined : newIdsByArchivedId.get(archived.parentId),
    sharing: { ...PRIVATE_SHARING, everyone },
    time: Math.min(time, session.ports.clock.getTime()),
  };
}

/** What the member must set up again after `archived` is restored. */
export function getFollowUp({ selfId, session }: RestoreContext, archived: ArchivedRecord): Omission | undefined {
  const { kind, ownerId, data } = archived;
  if (ownerId !== selfId) return undefined;
  if (kind === legacyPlanKind.name)
    return {
      item: 'Legacy plan',
      reason: `Set it up again in Family. Its letter is in the note “${LEGACY_LETTER_TITLE}”.`,
    };
  if (kind === capsuleKind.name && Number(data.unlockAt) > session.ports.clock.getTime())
    return { item: String(data.title), reason: 'This time capsule opens for nobody until you choose who it is for.' };
  return undefined;
}
