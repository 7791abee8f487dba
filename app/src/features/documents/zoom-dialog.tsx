import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { View } from 'react-native';
import type { LoadedValue } from '../../shared/async-state';
import { LoadedImage } from '../../shared/file-image';
import { Column, IconButton, Row } from '../../ui';
import { FullScreenDialog } from './full-screen-dialog';
import { clampNumber, GESTURE_STYLE, useGesture } from './gestures';

const MAX_SCALE = 8;
const BUTTON_SCALE_FACTOR = 2;

interface ZoomProps {
  label: string;
  image: LoadedValue<string>;
}

interface ZoomedImageProps extends ZoomProps {
  width: number;
  height: number;
  scale: number;
  onZoom: (scaleFactor: number) => void;
}

function ZoomedImage({ label, image, width, height, scale, onZoom }: ZoomedImageProps) {
  // In unscaled points, so that zooming keeps the same spot in the middle.
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  function clampOffset(value: number, length: number): number {
    const maxOffset = (length - length / scale) / 2;
    return clampNumber(value, -maxOffset, maxOffset);
  }
  const gestureProps = useGesture(({ deltaX, deltaY, scaleFactor }) => {
    onZoom(scaleFactor);
    setOffset(({ x, y }) => ({
      x: clampOffset(x + deltaX / scale, width),
      y: clampOffset(y + deltaY / scale, height),
    }));
  });
  const transform = [
    { scale },
    { translateX: clampOffset(offset.x, width) },
    { translateY: clampOffset(offset.y, height) },
  ];
  return (
    <View {...gestureProps} style={[{ flex: 1 }, GESTURE_STYLE]}>
      <Column grow justify="center" style={{ transform, pointerEvents: 'none' }}>
        <LoadedImage label={label} image={image} maxHeight={height} />
      </Column>
    </View>
  );
}

export function ZoomDialog({ label, image, onClose }: ZoomProps & { onClose: () => void }) {
  const [scale, setScale] = useState(1);
  const multiplyScale = (scaleFactor: number) =>
    setScale((current) => clampNumber(current * scaleFactor, 1, MAX_SCALE));
  return (
    <FullScreenDialog
      title={label}
      onClose={onClose}
      footer={
        <Row justify="center">
          <IconButton
            label="Zoom out"
            icon={ZoomOut}
            variant="secondary"
            onPress={() => multiplyScale(1 / BUTTON_SCALE_FACTOR)}
          />
          <IconButton
            label="Zoom in"
            icon={ZoomIn}
            variant="secondary"
            onPress={() => multiplyScale(BUTTON_SCALE_FACTOR)}
          />
        </Row>
      }
      renderContent={({ width, height }) => (
        <ZoomedImage label={label} image={image} width={width} height={height} scale={scale} onZoom={multiplyScale} />
      )}
    />
  );
}
