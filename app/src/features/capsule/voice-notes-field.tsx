import { MAX_VOICE_NOTE_COUNT, MAX_VOICE_NOTE_MS, type RecordingProgress, type VoiceNote } from '@vault/core/capsule';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';
import type { MicrophoneProblem } from '../../platform/audio-port';
import { useAction, useShowError } from '../../shared/async-state';
import { usePlatform } from '../../shared/platform';
import { Banner, Button, Card, Column, Field, RADIUS, Row, Text, useTheme } from '../../ui';
import { formatDuration } from './duration';
import { useRecorder } from './recorder';
import { VoiceNotePlayer } from './voice-note-player';

const METER_HEIGHT = 56;
const BAR_WIDTH = 4;

function RecordingCard({ progress, onStop }: { progress: RecordingProgress; onStop: () => void }) {
  const { colors } = useTheme();
  const { levels, durationMs } = progress;
  const barStyle = {
    width: BAR_WIDTH,
    minHeight: BAR_WIDTH,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  };
  return (
    <Card>
      <Row
        role="meter"
        aria-label="Microphone level"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(Math.max(...levels) * 100)}
        gap="none"
        justify="space-between"
        style={{ height: METER_HEIGHT }}
      >
        {levels.map((level, index) => (
          <View key={index} style={[barStyle, { height: level * METER_HEIGHT }]} />
        ))}
      </Row>
      <Text variant="strong" align="center">
        {formatDuration(durationMs)} of {formatDuration(MAX_VOICE_NOTE_MS)}
      </Text>
      <Button label="Stop" icon={Square} variant="danger" onPress={onStop} />
    </Card>
  );
}

function MicrophoneBanner({ problem }: { problem: MicrophoneProblem }) {
  const { openSystemSettings } = usePlatform().links;
  const showError = useShowError();
  if (problem === 'unavailable')
    return (
      <Banner tone="warning" icon={MicOff} message="There is no microphone, or a call or another app is using it." />
    );
  return (
    <Banner
      tone="warning"
      icon={MicOff}
      message="Recording is off because the microphone isn’t allowed. Allow it in settings."
      action={
        openSystemSettings && { label: 'Open settings', onPress: () => void openSystemSettings().catch(showError) }
      }
    />
  );
}

interface VoiceNotesFieldProps {
  notes: readonly VoiceNote[];
  onAdd: (note: VoiceNote) => void;
  onRemove: (index: number) => void;
  onRecordingChange: (isRecording: boolean) => void;
}

export function VoiceNotesField({ notes, onAdd, onRemove, onRecordingChange }: VoiceNotesFieldProps) {
  const { problem, progress, recordVoiceNote, stopRecording } = useRecorder();
  const record = useAction(async () => {
    onRecordingChange(true);
    const note = await recordVoiceNote().finally(() => onRecordingChange(false));
    if (note) onAdd(note);
  });
  return (
    <Field label="Voice notes" hint="Up to 5 minutes each." error={record.error}>
      <Column gap="sm">
        {/* On iOS, playback would switch the audio session and end the recording. */}
        {!record.isBusy &&
          notes.map((note, index) => (
            <VoiceNotePlayer
              key={note.file.id}
              note={note}
              label={`voice note ${index + 1}`}
              onRemove={() => onRemove(index)}
            />
          ))}
        {problem && <MicrophoneBanner problem={problem} />}
        {progress ? (
          <RecordingCard progress={progress} onStop={stopRecording} />
        ) : (
          <Button
            label="Record"
            icon={Mic}
            isBusy={record.isBusy}
            isDisabled={problem === 'denied' || notes.length >= MAX_VOICE_NOTE_COUNT}
            onPress={record.run}
          />
        )}
      </Column>
    </Field>
  );
}
