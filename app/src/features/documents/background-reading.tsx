import { canEditRecord, type DocumentData, type VaultRecord } from '@vault/core';
import { ReadingQueue } from '@vault/core/documents';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useObservable } from '../../shared/observable';
import { usePlatform } from '../../shared/platform';
import { useSession } from '../../shared/session';
import { Banner, Column, ProgressBar, Text } from '../../ui';

const readingQueueAtom = atom<ReadingQueue>();

/** Reads the pages of documents that were saved before their text was ready. */
export function BackgroundReading() {
  const session = useSession();
  const platform = usePlatform();
  const setQueue = useSetAtom(readingQueueAtom);
  useEffect(() => {
    const queue = new ReadingQueue(session, platform);
    setQueue(queue);
    return () => {
      queue.stop();
      setQueue(undefined);
    };
  }, [session, platform, setQueue]);
  return null;
}

export function ReadingProgressBar({ message, fraction }: { message: string; fraction: number }) {
  return (
    <Column gap="xs">
      <Text variant="caption">{message}</Text>
      <ProgressBar label="Reading the text" fraction={fraction} />
    </Column>
  );
}

function QueuedReadingStatus({ record, queue }: { record: VaultRecord; queue: ReadingQueue }) {
  const canEdit = canEditRecord(useSession(), record);
  const progress = useObservable(queue.progress);
  if (progress?.recordId === record.id)
    return <ReadingProgressBar message="Reading the text on this device…" fraction={progress.fraction} />;
  const action = { label: 'Read it now', onPress: () => queue.requestReading(record.id) };
  return <Banner message="Some of the text hasn’t been read yet." action={canEdit && !progress ? action : undefined} />;
}

export function ReadingStatus({ record }: { record: VaultRecord<DocumentData> }) {
  const queue = useAtomValue(readingQueueAtom);
  return queue && <QueuedReadingStatus record={record} queue={queue} />;
}
