import { monitorRecording, type RecordingProgress, storeVoiceNote, type VoiceNote } from '@vault/core/capsule';
import { useEffect, useRef, useState } from 'react';
import type { MicrophoneProblem } from '../../platform/audio-port';
import { usePlatform } from '../../shared/platform';
import { useSession } from '../../shared/session';

/** Follows the permission, which the member may change in the system's settings while the app is in the background. */
function useMicrophoneProblem() {
  const { audio, watchForeground } = usePlatform();
  const [problem, setProblem] = useState<MicrophoneProblem>();
  useEffect(() => {
    const checkPermission = () =>
      void audio.isMicrophoneDenied().then((isDenied) => setProblem(isDenied ? 'denied' : undefined));
    checkPermission();
    return watchForeground((isInForeground) => isInForeground && checkPermission());
  }, [audio, watchForeground]);
  return [problem, setProblem] as const;
}

export function useRecorder() {
  const session = useSession();
  const { audio, clock } = usePlatform();
  const [problem, setProblem] = useMicrophoneProblem();
  const [progress, setProgress] = useState<RecordingProgress>();
  const controller = useRef<AbortController>(undefined);
  const stopRecording = () => controller.current?.abort();
  useEffect(() => stopRecording, []);

  /** Resolves when the recording has stopped, or to undefined if it could not start. */
  async function recordVoiceNote(): Promise<VoiceNote | undefined> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    const result = await audio.startRecording();
    setProblem(result.status === 'started' ? undefined : result.status);
    if (result.status !== 'started') return undefined;
    const { recording } = result;
    const durationMs = await monitorRecording(clock, recording.getStatus, { signal, onProgress: setProgress });
    setProgress(undefined);
    return storeVoiceNote(session, await recording.stop(), durationMs);
  }

  return { problem, progress, recordVoiceNote, stopRecording };
}
