import type { VoiceNote } from '@vault/core/capsule';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useAction } from '../../shared/async-state';
import { FILE_ERROR_MESSAGES } from '../../shared/file-image';
import { Card, Column, ErrorBanner, IconButton, ProgressBar, Row, Text } from '../../ui';
import { formatDuration } from './duration';
import { usePlayback } from './playback';

const REWIND_SECONDS = 10;

interface VoiceNotePlayerProps {
  note: VoiceNote;
  /** Completes the names of the controls, for example "voice note 2". */
  label: string;
  onRemove?: () => void;
}

export function VoiceNotePlayer({ note: { file, durationMs }, label, onRemove }: VoiceNotePlayerProps) {
  const { isPlaying, positionMs, play, pause, seekTo } = usePlayback(file);
  const start = useAction(play, FILE_ERROR_MESSAGES);
  return (
    <Card padding="md">
      <Row>
        <IconButton
          label={`${isPlaying ? 'Pause' : 'Play'} ${label}`}
          icon={isPlaying ? Pause : Play}
          variant="primary"
          isDisabled={start.isBusy}
          onPress={isPlaying ? pause : start.run}
        />
        <Column gap="xs" grow>
          <ProgressBar label={`Position in ${label}`} fraction={positionMs / Math.max(1, durationMs)} />
          <Text variant="caption">
            {start.isBusy ? 'Loading…' : `${formatDuration(positionMs)} / ${formatDuration(durationMs)}`}
          </Text>
        </Column>
        <IconButton
          label={`Back ${REWIND_SECONDS} seconds in ${label}`}
          icon={RotateCcw}
          isDisabled={positionMs === 0}
          onPress={() => seekTo(Math.max(0, positionMs - REWIND_SECONDS * 1000))}
        />
        {onRemove && <IconButton label={`Remove ${label}`} icon={X} onPress={onRemove} />}
      </Row>
      <ErrorBanner message={start.error} />
    </Card>
  );
}
