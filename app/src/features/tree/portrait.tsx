import { personKind, type StoredFile } from '@vault/core';
import { getPersonPhoto } from '@vault/core/tree';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { useAction } from '../../shared/async-state';
import { useFileLoader, useImageUri } from '../../shared/file-image';
import { PersonAvatar } from '../../shared/people';
import { usePickPhotos } from '../../shared/pick-photos';
import { useRecord } from '../../shared/records/hooks';
import { Button, Field, Row } from '../../ui';

const PHOTO_MAX_EDGE = 800;
const PREVIEW_SIZE = 72;

function RoundPhoto({ file, size, placeholder }: { file: StoredFile; size: number; placeholder?: ReactNode }) {
  const uri = useImageUri(useFileLoader(file), file.mimeType).value;
  if (!uri) return placeholder;
  return <Image aria-hidden source={{ uri }} style={{ width: size, height: size, borderRadius: size / 2 }} />;
}

/** The person's photo or, without one, their initial. */
export function Portrait({ personId, size = 44 }: { personId: string; size?: number }) {
  const record = useRecord(personKind, personId);
  const photo = record && getPersonPhoto(record);
  const avatar = <PersonAvatar personId={personId} size={size} />;
  return photo ? <RoundPhoto file={photo} size={size} placeholder={avatar} /> : avatar;
}

export function PhotoField({
  value,
  onChange,
}: {
  value?: StoredFile;
  onChange: (photo: StoredFile | undefined) => void;
}) {
  const pickPhotos = usePickPhotos({ maxEdge: PHOTO_MAX_EDGE, allowsMultiple: false });
  const choosePhoto = useAction(async () => {
    const [photo] = await pickPhotos();
    if (photo) onChange(photo);
  });
  return (
    <Field label="Photo" error={choosePhoto.error}>
      <Row gap="sm" wrap>
        {value && <RoundPhoto file={value} size={PREVIEW_SIZE} />}
        <Button
          label={value ? 'Change photo' : 'Add photo'}
          icon={ImagePlus}
          isCompact
          isBusy={choosePhoto.isBusy}
          onPress={choosePhoto.run}
        />
        {value && <Button label="Remove photo" variant="plain" isCompact onPress={() => onChange(undefined)} />}
      </Row>
    </Field>
  );
}
