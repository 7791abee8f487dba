import type { StoredFile } from '@vault/core';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useAction } from '../../shared/async-state';
import { FileImage } from '../../shared/file-image';
import { usePickPhotos } from '../../shared/pick-photos';
import { Button, Column, Field, Row } from '../../ui';

const PHOTO_MAX_EDGE = 2560;
const PREVIEW_WIDTH = 150;

interface PhotosFieldProps {
  photos: readonly StoredFile[];
  onAdd: (photo: StoredFile) => void;
  onRemove: (index: number) => void;
  error?: string;
}

export function PhotosField({ photos, onAdd, onRemove, error }: PhotosFieldProps) {
  const pickPhotos = usePickPhotos({ maxEdge: PHOTO_MAX_EDGE, allowsMultiple: true });
  const addPhotos = useAction(async () => {
    for (const photo of await pickPhotos()) onAdd(photo);
  });
  return (
    <Field label="Photos" error={addPhotos.error ?? error}>
      <Row align="flex-end" wrap>
        {photos.map((file, index) => (
          <Column key={file.id} gap="none" style={{ width: PREVIEW_WIDTH }}>
            <FileImage file={file} label={`Photo ${index + 1}`} />
            <Button
              label="Remove"
              accessibilityLabel={`Remove photo ${index + 1}`}
              variant="plain"
              isCompact
              onPress={() => onRemove(index)}
            />
          </Column>
        ))}
      </Row>
      <Button label="Add photos" icon={ImagePlus} isBusy={addPhotos.isBusy} onPress={addPhotos.run} />
    </Field>
  );
}
