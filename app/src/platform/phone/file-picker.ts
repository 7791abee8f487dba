import type { Bytes } from '@vault/core';
import type { ImagePickerResponse } from 'react-native-image-picker';
import type { FilePicker, PickedFile } from '../ports';
import type { PhoneLibraries } from './libraries';

interface PickerAsset {
  /** A `file:` URI of the picker's own copy. */
  uri: string;
  name?: string;
  mimeType?: string;
}

function toPickedFile({ fileSystem }: PhoneLibraries, { uri, name, mimeType }: PickerAsset): PickedFile {
  const file = new fileSystem.File(uri);

  function readRange(offset: number, length: number): Bytes {
    const handle = file.open(fileSystem.FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  }

  return {
    name: name ?? file.name,
    mimeType: mimeType ?? 'application/octet-stream',
    size: file.size,
    readBytes: (offset, length) => new Promise((resolve) => resolve(readRange(offset, length))),
    dispose() {
      if (file.exists) file.delete();
    },
  };
}

export function readPickedPhotos(libraries: PhoneLibraries, response: ImagePickerResponse): PickedFile[] {
  const { errorCode, errorMessage, assets = [] } = response;
  if (errorCode) throw new Error(`The image picker failed with the code "${errorCode}": ${errorMessage}`);
  return assets.flatMap(({ uri, fileName, type }) =>
    // On iOS the library reports a JPEG as "image/jpg", which is not a registered media type.
    uri ? toPickedFile(libraries, { uri, name: fileName, mimeType: type === 'image/jpg' ? 'image/jpeg' : type }) : [],
  );
}

/** Both pickers run outside the app's process, so neither needs a permission. */
export function createPhoneFilePicker(libraries: PhoneLibraries): FilePicker {
  async function pickPhotos(allowsMultiple: boolean): Promise<PickedFile[]> {
    const response = await libraries.imagePicker.launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: allowsMultiple ? 0 : 1,
      // Otherwise iOS may hand over HEIC, which the library labels as JPEG.
      assetRepresentationMode: 'compatible',
    });
    return readPickedPhotos(libraries, response);
  }

  async function pickDocuments(multiple: boolean): Promise<PickedFile[]> {
    const { assets } = await libraries.documentPicker.getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return assets?.map((asset) => toPickedFile(libraries, asset)) ?? [];
  }

  return {
    pickFiles: ({ source, allowsMultiple }) =>
      source === 'photos' ? pickPhotos(allowsMultiple) : pickDocuments(allowsMultiple),
  };
}
