import type { FilePicker, PickedFile } from '../ports';

export function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    size: file.size,
    readBytes: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    dispose: () => undefined,
  };
}

export const browserFilePicker: FilePicker = {
  pickFiles({ source, allowsMultiple }) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      multiple: allowsMultiple,
      accept: source === 'photos' ? 'image/*' : '',
    });
    // Safari fires no event on an input that is outside the document.
    document.body.append(input);
    return new Promise((resolve) => {
      for (const type of ['change', 'cancel']) {
        input.addEventListener(type, () => {
          resolve(Array.from(input.files ?? [], toPickedFile));
          input.remove();
        });
      }
      input.click();
    });
  },
};
