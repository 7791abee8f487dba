import { getPerson, type Session, type VaultRecord } from '@vault/core';
import { type Capsule, getCapsuleDelivery, getCapsuleFiles, isCapsuleOpen } from '@vault/core/capsule';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { FileImage } from '../../shared/file-image';
import { useSessionWithPeople } from '../../shared/people';
import type { DetailProps } from '../../shared/records/kind-view';
import { Banner, Card, formatDate, formatList, Text } from '../../ui';
import { VoiceNotePlayer } from './voice-note-player';

export function describeCapsule(record: VaultRecord<Capsule>, session: Session): string {
  const { createdAt } = record;
  const senderId =
    record.data.originalAuthorId && record.ownerId === session.memberId ? record.data.originalAuthorId : record.ownerId;
  const { recipientIds, unlockAt } = getCapsuleDelivery(record);
  if (senderId !== session.memberId) return `From ${getPerson(session, senderId).name} · Made ${formatDate(createdAt)}`;
  if (recipientIds.length === 0) return 'For nobody yet · Edit it to choose who it is for';
  const names = formatList(recipientIds.map((id) => getPerson(session, id).name));
  return `For ${names} · ${isCapsuleOpen(session, record) ? 'Opened' : 'Opens'} ${formatDate(unlockAt)}`;
}

export function CapsuleDetail({ record }: DetailProps<Capsule>) {
  const { voiceNotes, photos } = getCapsuleFiles(record);
  return (
    <>
      <Banner icon={Hourglass} message={describeCapsule(record, useSessionWithPeople())} />
      {voiceNotes.map((note, index) => (
        <VoiceNotePlayer key={note.file.id} note={note} label={`voice note ${index + 1}`} />
      ))}
      {record.data.letter ? (
        <Card>
          <Text selectable>{record.data.letter}</Text>
        </Card>
      ) : null}
      {photos.map((file, index) => (
        <FileImage key={file.id} file={file} label={`Photo ${index + 1}`} />
      ))}
    </>
  );
}
