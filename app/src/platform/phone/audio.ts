import { type AudioClip, getAudioExtension, MP4_AUDIO_MIME_TYPE } from '@vault/core/capsule';
import type { RecordingOptions } from 'expo-audio';
import { Platform } from 'react-native';
import type { AudioPort, PlaybackStatus, Player, RecordingResult } from '../audio-port';
import type { PhoneLibraries } from './libraries';
import { createTemporaryDirectory } from './temporary-files';

type AudioLibraries = Pick<PhoneLibraries, 'audio' | 'crypto' | 'fileSystem' | 'keepAwake'>;

const KEEP_AWAKE_TAG = 'voice-note';
const SILENCE_DECIBELS = -160;
const STATUS_INTERVAL_MS = 250;
const RECORDING_MODE = { allowsRecording: true, playsInSilentMode: true };
const PLAYBACK_MODE = { allowsRecording: false, playsInSilentMode: true };

/** The native constructor takes the platform's options at the top level, as `useAudioRecorder` passes them. */
function getRecordingOptions(preset: RecordingOptions): RecordingOptions {
  const platformOptions = Platform.OS === 'ios' ? preset.ios : preset.android;
  return { ...preset, ...platformOptions, numberOfChannels: 1, bitRate: 64_000, isMeteringEnabled: true };
}

async function startRecording({ audio, fileSystem, keepAwake }: AudioLibraries): Promise<RecordingResult> {
  if (!(await audio.requestRecordingPermissionsAsync()).granted) return { status: 'denied' };
  await audio.setAudioModeAsync(RECORDING_MODE);
  const recorder = new audio.AudioModule.AudioRecorder(getRecordingOptions(audio.RecordingPresets.HIGH_QUALITY));

  async function releaseRecorder(uri: string | null): Promise<void> {
    recorder.release();
    const file = uri ? new fileSystem.File(uri) : undefined;
    if (file?.exists) file.delete();
    void keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG);
    await audio.setAudioModeAsync(PLAYBACK_MODE);
  }

  async function stopRecording(): Promise<AudioClip> {
    const { uri } = recorder;
    try {
      await recorder.stop();
      if (!uri) throw new Error('recorder.uri is empty while recording');
      return { bytes: await new fileSystem.File(uri).bytes(), mimeType: MP4_AUDIO_MIME_TYPE };
    } finally {
      await releaseRecorder(uri);
    }
  }

  function getStatus() {
    const { durationMillis, metering } = recorder.getStatus();
    return { durationMs: durationMillis, levelDecibels: metering ?? SILENCE_DECIBELS };
  }

  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch {
    // A call or another app holds the microphone.
    await releaseRecorder(recorder.uri);
    return { status: 'unavailable' };
  }
  // The screen's auto-lock would pause the recording.
  void keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  return { status: 'started', recording: { getStatus, stop: stopRecording } };
}

function createPlayer(libraries: AudioLibraries, clip: AudioClip, onStatus: (status: PlaybackStatus) => void): Player {
  const { audio, fileSystem } = libraries;
  // On iOS, expo-audio copies a data URI to a file that it never deletes, so this adapter writes the file itself.
  const directory = createTemporaryDirectory(libraries);
  const file = new fileSystem.File(directory, `voice-note${getAudioExtension(clip.mimeType)}`);
  file.write(clip.bytes);
  const player = audio.createAudioPlayer({ uri: file.uri }, { updateInterval: STATUS_INTERVAL_MS });
  const subscription = player.addListener('playbackStatusUpdate', ({ playing, currentTime, didJustFinish }) => {
    if (!didJustFinish) return onStatus({ isPlaying: playing, positionMs: currentTime * 1000 });
    player.pause();
    void player.seekTo(0);
    onStatus({ isPlaying: false, positionMs: 0 });
  });
  return {
    async play() {
      await audio.setAudioModeAsync(PLAYBACK_MODE);
      player.play();
    },
    pause: () => player.pause(),
    seekTo: (positionMs) => player.seekTo(positionMs / 1000),
    release() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
      directory.delete();
    },
  };
}

export function createPhoneAudio(libraries: AudioLibraries): AudioPort {
  return {
    async isMicrophoneDenied() {
      const { granted, canAskAgain } = await libraries.audio.getRecordingPermissionsAsync();
      return !granted && !canAskAgain;
    },
    startRecording: () => startRecording(libraries),
    createPlayer: (clip, onStatus) => createPlayer(libraries, clip, onStatus),
  };
}
