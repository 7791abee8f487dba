import { useIsFocused } from '@react-navigation/native';
import { InputError, readFile, type StoredFile } from '@vault/core';
import { useEffect, useRef, useState } from 'react';
import type { PlaybackStatus, Player } from '../../platform/audio-port';
import { usePlatform } from '../../shared/platform';
import { useSession } from '../../shared/session';

/** Decrypts `file` at the first play, and releases the player when the component unmounts. */
export function usePlayback(file: StoredFile) {
  const session = useSession();
  const { audio } = usePlatform();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<PlaybackStatus>({ isPlaying: false, positionMs: 0 });
  const player = useRef<Player>(undefined);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      player.current?.release();
      player.current = undefined;
    };
  }, []);
  useEffect(() => {
    if (!isFocused) player.current?.pause();
  }, [isFocused]);

  async function play(): Promise<void> {
    if (!player.current) {
      const bytes = await readFile(session, file);
      if (!isMounted.current) return;
      player.current = audio.createPlayer({ bytes, mimeType: file.mimeType }, setStatus);
    }
    await player.current.play().catch((cause: unknown) => {
      throw new InputError('The voice note didn’t start. Press Play again.', { cause });
    });
  }

  return {
    ...status,
    play,
    pause: () => player.current?.pause(),
    seekTo: (positionMs: number) => void player.current?.seekTo(positionMs),
  };
}
