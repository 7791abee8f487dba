import { createBytesSource, importFile, InputError, type StoredFile } from '@vault/core';
import { readImportFile } from '@vault/core/imports';
import type { PickedFile } from '../platform/ports';
import { usePlatform } from './platform';
import { useSession } from './session';

/** Opens the photo picker, and stores each choice as an upright JPEG without its location. */
export function usePickPhotos(options: { maxEdge: number; allowsMultiple: boolean }): () => Promise<StoredFile[]> {
  const { maxEdge, allowsMultiple } = options;
  const session = useSession();
  const { filePicker, scanning } = usePlatform();

  async function storePhoto(file: PickedFile): Promise<StoredFile> {
    const { jpeg } = await scanning.transformImage(await readImportFile(file), { maxEdge }).catch((cause: unknown) => {
      throw new InputError(`${file.name} isn’t a picture that this device can read.`, { cause });
    });
    return importFile(session, createBytesSource(`${file.name.replace(/\.[^.]+$/, '')}.jpg`, 'image/jpeg', jpeg));
  }

  return async () => {
    const pickedFiles = await filePicker.pickFiles({ source: 'photos', allowsMultiple });
    try {
      const photos: StoredFile[] = [];
      for (const file of pickedFiles) photos.push(await storePhoto(file));
      return photos;
    } finally {
      for (const file of pickedFiles) file.dispose();
    }
  };
}
