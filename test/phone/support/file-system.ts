import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

type PathPart = string | { uri: string };

/** The part of expo-file-system that the adapters use, on a real directory. It fails where the native code does. */
export function createFileSystem(rootDirectory: string) {
  class Entry {
    readonly path: string;

    constructor(...parts: PathPart[]) {
      this.path = join(...parts.map((part) => (typeof part === 'string' ? part : part.uri).replace('file://', '')));
    }

    get uri() {
      return `file://${this.path}`;
    }

    get name() {
      return basename(this.path);
    }

    get exists() {
      return fs.existsSync(this.path);
    }

    get parentDirectory() {
      return new Directory(dirname(this.path));
    }

    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  class Directory extends Entry {
    create({ intermediates = false } = {}) {
      fs.mkdirSync(this.path, { recursive: intermediates });
    }

    list() {
      return fs
        .readdirSync(this.path, { withFileTypes: true })
        .map((entry) => (entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name)));
    }
  }

  class File extends Entry {
    get size() {
      return fs.statSync(this.path).size;
    }

    create({ intermediates = false } = {}) {
      if (intermediates) this.parentDirectory.create({ intermediates });
      fs.writeFileSync(this.path, '', { flag: 'wx' });
    }

    write(bytes: Uint8Array) {
      fs.writeFileSync(this.path, bytes);
    }

    async bytes() {
      return new Uint8Array(fs.readFileSync(this.path));
    }

    open() {
      const descriptor = fs.openSync(this.path, 'r+');
      return {
        offset: 0,
        readBytes(length: number) {
          const bytes = new Uint8Array(length);
          return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
        },
        writeBytes: (bytes: Uint8Array) => fs.writeSync(descriptor, bytes),
        close: () => fs.closeSync(descriptor),
      };
    }
  }

  const Paths = { cache: new Directory(rootDirectory, 'cache'), document: new Directory(rootDirectory, 'documents') };
  for (const directory of Object.values(Paths)) directory.create();
  return { Directory, File, Paths, FileMode: { ReadOnly: 'r', WriteOnly: 'w' } };
}
