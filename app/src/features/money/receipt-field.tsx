import type { StoredFile } from '@vault/core';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { View } from 'react-native';
import { useAction } from '../../shared/async-state';
import { FileImage } from '../../shared/file-image';
import { usePickPhotos } from '../../shared/pick-photos';
import { Button, Field, Row } from '../../ui';

const MAX_PHOTO_EDGE = 2400;
const PREVIEW_WIDTH = 120;

interface ReceiptFieldProps {
  value: StoredFile | null;
  onChange: (receipt: StoredFile | null) => void;
}

export function ReceiptField({ value, onChange }: ReceiptFieldProps) {
  const pickPhotos = usePickPhotos({ maxEdge: MAX_PHOTO_EDGE, allowsMultiple: false });
  const pickPhoto = useAction(async () => {
    const [photo] = await pickPhotos();
    if (photo) onChange(photo);
  });
  return (
    <Field label="Receipt" error={pickPhoto.error}>
      {value ? (
        <Row wrap>
          <View style={{ width: PREVIEW_WIDTH }}>
            <FileImage label="Receipt" file={value} />
          </View>
          <Button label="Remove photo" variant="danger" isCompact onPress={() => onChange(null)} />
        </Row>
      ) : (
        <Button label="Add a photo" icon={ImagePlus} isBusy={pickPhoto.isBusy} onPress={pickPhoto.run} />
      )}
    </Field>
  );
}
