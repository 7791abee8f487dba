import type { Sharing } from '@vault/protocol';
import * as z from 'zod';
import { daySchema, toLocalDay, toUnixTime } from '../days';
import { capsuleKind, MAX_CAPSULE_PHOTO_COUNT } from '../kinds/capsule';
import { titleSchema } from '../kinds/fields';
import type { DataOf } from '../kinds/kind';
import { unopenedKind } from '../kinds/unopened';
import { generateId } from '../random';
import { createRecord } from '../records/create';
import { updateRecord } from '../records/edit';
import type { StoredFile, VaultRecord } from '../records/record';
import { shareRecord } from '../records/share';
import { PRIVATE_SHARING } from '../records/sharing';
import type { Session } from '../session';
import { estimateServerTime } from '../sync/status';

/** In the author's time zone. The morning, so that the notification does not arrive at midnight. */
export const UNLOCK_TIME_OF_DAY = '08:00';

export type Capsule = DataOf<typeof capsuleKind>;

export interface VoiceNote {
  file: StoredFile;
  durationMs: number;
}

export interface CapsuleInput {
  title: string;
  letter: string;
  recipientIds: string[];
  /** `YYYY-MM-DD`. */
  unlockDay: string;
  voiceNotes: VoiceNote[];
  photos: StoredFile[];
}

/** All that a recipient knows of a capsule before it opens. */
export interface WaitingCapsule {
  id: string;
  authorId: string;
  unlockAt: number;
}

export function createCapsuleFormSchema(session: Session) {
  const isAfterToday = (day: string) =>
    day > toLocalDay(estimateServerTime(session), session.ports.clock.getTimeZone());
  return z
    .object({
      title: titleSchema,
      letter: z.string(),
      recipientIds: z.array(z.string()).min(1, 'Choose who it is for'),
      unlockDay: daySchema.refine(isAfterToday, 'Choose a day after today'),
      voiceNotes: z.array(z.unknown()),
      photos: z.array(z.unknown()).max(MAX_CAPSULE_PHOTO_COUNT, `Keep at most ${MAX_CAPSULE_PHOTO_COUNT} photos`),
    })
    .refine(({ letter, voiceNotes, photos }) => letter.trim() !== '' || voiceNotes.length + photos.length > 0, {
      path: ['letter'],
      message: 'Write a letter, or add a voice note or a photo',
    });
}

export function getCapsuleSharing(id: string, { recipientIds, unlockAt }: Capsule): Sharing {
  return { ...PRIVATE_SHARING, holds: recipientIds.map((memberId) => ({ id, memberId, releaseAt: unlockAt })) };
}

/** Reads the holds, since restoring an earlier version changes only the data. A capsule in the trash has no holds. */
export function getCapsuleDelivery({ sharing, data }: VaultRecord<Capsule>): {
  recipientIds: string[];
  unlockAt: number;
} {
  const unlockAt = sharing.holds[0]?.releaseAt;
  return unlockAt ? { recipientIds: sharing.holds.map(({ memberId }) => memberId), unlockAt } : data;
}

export function getCapsuleFiles({ data, files }: VaultRecord<Capsule>): Pick<CapsuleInput, 'voiceNotes' | 'photos'> {
  const filesById = new Map(files.map((file) => [file.id, file]));
  return {
    voiceNotes: data.voiceNotes.flatMap(({ fileId, durationMs }) => {
      const file = filesById.get(fileId);
      return file ? { file, durationMs } : [];
    }),
    photos: data.photos.flatMap(({ fileId }) => filesById.get(fileId) ?? []),
  };
}

export function toCapsuleInput(session: Session, record: VaultRecord<Capsule> | undefined): CapsuleInput {
  if (!record) return { title: '', letter: '', recipientIds: [], unlockDay: '', voiceNotes: [], photos: [] };
  const { title, letter } = record.data;
  const { recipientIds, unlockAt } = getCapsuleDelivery(record);
  const unlockDay = toLocalDay(unlockAt, session.ports.clock.getTimeZone());
  return { title, letter, recipientIds, unlockDay, ...getCapsuleFiles(record) };
}

/** Creates a capsule, or changes `record`. */
export async function saveCapsule(
  session: Session,
  input: CapsuleInput,
  record?: VaultRecord<Capsule>,
): Promise<VaultRecord<Capsule>> {
  const { title, letter, recipientIds, unlockDay } = createCapsuleFormSchema(session).parse(input);
  const data: Capsule = {
    title,
    letter,
    recipientIds,
    unlockAt: toUnixTime(`${unlockDay}T${UNLOCK_TIME_OF_DAY}:00`, session.ports.clock.getTimeZone()),
    voiceNotes: input.voiceNotes.map(({ file, durationMs }) => ({ fileId: file.id, durationMs })),
    photos: input.photos.map((file) => ({ fileId: file.id })),
  };
  const files = [...input.voiceNotes.map(({ file }) => file), ...input.photos];
  const id = record?.id ?? generateId(session.ports.crypto);
  const sharing = getCapsuleSharing(id, data);
  if (!record) return createRecord(session, capsuleKind, data, { id, sharing, files });
  await shareRecord(session, record, sharing);
  return updateRecord(session, record, data, files);
}

/** For display. The server decides when a recipient gets the key. */
export function isCapsuleOpen(session: Session, record: VaultRecord<Capsule>): boolean {
  return getCapsuleDelivery(record).unlockAt <= estimateServerTime(session);
}

/** The capsules held for this member, soonest first. */
export function listWaitingCapsules({ records, memberId }: Session): WaitingCapsule[] {
  return records
    .list(unopenedKind)
    .flatMap(({ id, ownerId, sharing, data }) => {
      const unlockAt = sharing.holds.find((hold) => hold.id === id && hold.memberId === memberId)?.releaseAt;
      return unlockAt && data.reason === 'held' ? { id, authorId: ownerId, unlockAt } : [];
    })
    .sort((a, b) => a.unlockAt - b.unlockAt);
}
