import { addPageTexts, findFile, readStoredFileText } from '@vault/core/documents';
import { useCallback, useState } from 'react';
import { useLoadedValue } from '../../shared/async-state';
import { usePlatform } from '../../shared/platform';
import { useSession } from '../../shared/session';
import { Banner } from '../../ui';
import { ReadingProgressBar } from './background-reading';
import type { DraftContents, UpdateContents } from './page-draft';

interface DraftReadingProps {
  contents: DraftContents;
  /** Must be memoized. */
  updateContents: UpdateContents;
}

/** Reads the unread pages of an open form in order, and adds their text to it. */
export function DraftReading({ contents: { pages, files }, updateContents }: DraftReadingProps) {
  const session = useSession();
  const platform = usePlatform();
  const [fileProgress, setFileProgress] = useState(0);
  const [cachedTexts] = useState(() => new Map<string, string>());
  const pageIndex = pages.findIndex(({ isUnread }) => isUnread);
  const file = findFile(files, pages[pageIndex]?.fileId);
  const readNextFile = useCallback(
    async (signal: AbortSignal) => {
      if (!file) return;
      setFileProgress(0);
      const options = { signal, onProgress: setFileProgress };
      const text = cachedTexts.get(file.id) ?? (await readStoredFileText(session, platform, file, options));
      cachedTexts.set(file.id, text);
      if (!signal.aborted) updateContents((contents) => addPageTexts(contents, new Map([[file.id, text]])));
    },
    [session, platform, file, cachedTexts, updateContents],
  );
  const { error, reload } = useLoadedValue(readNextFile);
  if (!file) return null;
  if (error) {
    const message = 'The text couldn’t be read. You can still save the document.';
    return <Banner tone="warning" message={message} action={{ label: 'Try again', onPress: reload }} />;
  }
  return (
    <ReadingProgressBar
      message="Reading the text on this device. You can save without waiting."
      fraction={(pageIndex + fileProgress) / pages.length}
    />
  );
}
