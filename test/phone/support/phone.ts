import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createPhonePlatform } from '../../../app/src/platform/phone';
import { createOffsetClock } from '../../../dev/stand-ins/offset-clock';
import { createLibraries } from './libraries';

const parentDirectory = mkdtempSync(join(tmpdir(), 'family-vault-phone-'));
afterAll(() => rmSync(parentDirectory, { recursive: true, force: true }));

/** A phone's storage and native libraries, which outlive a restart of the app. */
export class TestPhone {
  readonly rootDirectory = mkdtempSync(join(parentDirectory, 'phone-'));
  readonly clock = createOffsetClock(() => this.clockOffsetMs);
  readonly libraries: ReturnType<typeof createLibraries>;
  clockOffsetMs = 0;

  constructor(private readonly serverUrl = 'https://vault.example') {
    this.libraries = createLibraries(serverUrl, this.rootDirectory);
  }

  /** Builds the real adapters, as a launch of the app does. */
  createPlatform() {
    return createPhonePlatform({ libraries: this.libraries, serverUrl: this.serverUrl, clock: this.clock });
  }

  /** Returns the file's URI. `path` is relative to the app's sandbox. */
  async writeFile(path: string, bytes: Uint8Array): Promise<string> {
    const uri = `file://${join(this.rootDirectory, path)}`;
    await this.libraries.durableFile.writeFile(uri, bytes);
    return uri;
  }

  /** Every file outside the directory that holds only ciphertext. */
  listTemporaryFiles(): string[] {
    return readdirSync(this.rootDirectory, { recursive: true })
      .filter((path) => statSync(join(this.rootDirectory, path)).isFile())
      .filter((path) => !path.startsWith('documents/encrypted-files/'));
  }

  /** Sets what the system's text recognizer finds in every image. */
  setRecognizedLines(lines: { text: string; frame: { left: number; top: number; height: number } }[]): void {
    this.libraries.visionText?.recognizeLines.mockResolvedValue(lines);
    this.libraries.mlKit?.recognize.mockResolvedValue({ blocks: lines.map((line) => ({ lines: [line] })) });
  }
}
