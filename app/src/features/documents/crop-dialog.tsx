import type { StoredFile } from '@vault/core';
import type { CropArea } from '@vault/core/documents';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Maximize from 'lucide-react-native/icons/maximize';
import { type Dispatch, type SetStateAction, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadedImage, useFileLoader, useImageUri } from '../../shared/file-image';
import { Button, Column, IconButton, MIN_TARGET_SIZE, RADIUS, Row, SPACING, Text, useTheme } from '../../ui';
import { FullScreenDialog } from './full-screen-dialog';
import { clampNumber, GESTURE_STYLE, useGesture } from './gestures';

const MIN_CROP_FRACTION = 0.1;
const TRIM_FRACTION = 0.04;
const WHOLE_PAGE: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };
const TRIM_STEPS = [
  { edge: 'left', icon: ArrowRightToLine, delta: TRIM_FRACTION },
  { edge: 'top', icon: ArrowDownToLine, delta: TRIM_FRACTION },
  { edge: 'bottom', icon: ArrowUpToLine, delta: -TRIM_FRACTION },
  { edge: 'right', icon: ArrowLeftToLine, delta: -TRIM_FRACTION },
] as const;
const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
] as const;

interface CropProps {
  crop: CropArea;
  onChange: Dispatch<SetStateAction<CropArea>>;
}

function moveEdge(crop: CropArea, edge: keyof CropArea, delta: number): CropArea {
  const limits = {
    left: [0, crop.right - MIN_CROP_FRACTION],
    top: [0, crop.bottom - MIN_CROP_FRACTION],
    right: [crop.left + MIN_CROP_FRACTION, 1],
    bottom: [crop.top + MIN_CROP_FRACTION, 1],
  } as const;
  const [min, max] = limits[edge];
  return { ...crop, [edge]: clampNumber(crop[edge] + delta, min, max) };
}

interface CornerHandleProps extends CropProps {
  corner: (typeof CORNERS)[number];
  width: number;
  height: number;
}

function CornerHandle({ crop, onChange, corner: [xEdge, yEdge], width, height }: CornerHandleProps) {
  const { colors } = useTheme();
  const gestureProps = useGesture(({ deltaX, deltaY }) =>
    onChange((current) => moveEdge(moveEdge(current, xEdge, deltaX / width), yEdge, deltaY / height)),
  );
  return (
    <View
      {...gestureProps}
      role="img"
      aria-label={`The ${yEdge} ${xEdge} corner`}
      style={[styles.handle, { left: crop[xEdge] * width, top: crop[yEdge] * height }]}
    >
      <View style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.onPrimary }]} />
    </View>
  );
}

function CropOverlay({ crop, onChange }: CropProps) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const maskStyle = {
    borderColor: colors.backdrop,
    borderLeftWidth: crop.left * width,
    borderTopWidth: crop.top * height,
    borderRightWidth: (1 - crop.right) * width,
    borderBottomWidth: (1 - crop.bottom) * height,
  };
  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View style={[StyleSheet.absoluteFill, maskStyle]}>
        <View style={{ flex: 1, borderWidth: 2, borderColor: colors.primary }} />
      </View>
      {CORNERS.map((corner) => (
        <CornerHandle
          key={corner.join()}
          corner={corner}
          crop={crop}
          onChange={onChange}
          width={width}
          height={height}
        />
      ))}
    </View>
  );
}

/** The alternative to dragging, for a keyboard, a screen reader or an unsteady hand. */
function TrimButtons({ crop, onChange }: CropProps) {
  return (
    <Row gap="sm">
      {TRIM_STEPS.map(({ edge, icon, delta }) => (
        <IconButton
          key={edge}
          label={`Trim the ${edge}`}
          icon={icon}
          variant="secondary"
          onPress={() => onChange(moveEdge(crop, edge, delta))}
        />
      ))}
      <IconButton label="Whole page" icon={Maximize} onPress={() => onChange(WHOLE_PAGE)} />
    </Row>
  );
}

interface CropDialogProps {
  file: StoredFile;
  onCrop: (crop: CropArea) => void;
  onClose: () => void;
}

export function CropDialog({ file, onCrop, onClose }: CropDialogProps) {
  const image = useImageUri(useFileLoader(file), file.mimeType);
  const [crop, setCrop] = useState(WHOLE_PAGE);
  function applyCrop(): void {
    onCrop(crop);
    onClose();
  }
  return (
    <FullScreenDialog
      title="Crop"
      onClose={onClose}
      footer={
        <Column gap="sm" align="center">
          <Text variant="caption">Drag the corners to the page, or trim each side.</Text>
          <TrimButtons crop={crop} onChange={setCrop} />
          <Button label="Crop the page" variant="primary" onPress={applyCrop} />
        </Column>
      }
      renderContent={({ height }) => (
        <Column grow justify="center" padding="xl">
          <LoadedImage label="The page to crop" image={image} maxHeight={height - 2 * SPACING.xl}>
            <CropOverlay crop={crop} onChange={setCrop} />
          </LoadedImage>
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    margin: -MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    ...GESTURE_STYLE,
  },
  dot: { width: 24, height: 24, borderWidth: 3, borderRadius: RADIUS.pill },
});
