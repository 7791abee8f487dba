import { importFile, type StoredFile } from '@vault/core';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { View } from 'react-native';
import { useAction } from '../../shared/async-state';
import { FileImage } from '../../shared/file-image';
import { usePlatform } from '../../shared/platform';
import { useSession } from '../../shared/session';
import { Button, Field, Row } from '../../ui';

const PREVIEW_WIDTH = 120;

interface ReceiptFieldProps {
  value: StoredFile | null;
  onChange: (receipt: StoredFile | null) => void;
}

export function ReceiptField({ value, onChange }: ReceiptFieldProps) {
  const session = useSession();
  const { filePicker } = usePlatform();
  const pickPhoto = useAction(async () => {
    const [photo] = await filePicker.pickFiles({ source: 'photos', allowsMultiple: false });
    if (photo) onChange(await importFile(session, photo).finally(photo.dispose));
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
