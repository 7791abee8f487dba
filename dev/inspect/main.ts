// Prints, as JSON, what the app's own importer reads from a file.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { type Bytes, createBytesSource } from '@vault/core';
import { readImportFile } from '@vault/core/imports';

/** What each `<KIND>.ts` in this directory exports as `inspectFile`. It may return a promise. */
export type InspectFile = (bytes: Bytes, options: { path: string; from?: string; to?: string }) => unknown;

function listKinds(): string[] {
  return readdirSync(__dirname)
    .filter((name) => name.endsWith('.ts') && name !== 'main.ts')
    .map((name) => basename(name, '.ts'));
}

async function main(): Promise<void> {
  const [kind = '', path, from, to] = process.argv.slice(2);
  const kinds = listKinds();
  if (!kinds.includes(kind) || !path) throw new Error(`Usage: npm run -s inspect -- ${kinds.join('|')} FILE [FROM TO]`);
  const moduleUrl = pathToFileURL(join(__dirname, `${kind}.ts`)).href;
  const { inspectFile } = (await import(moduleUrl)) as { inspectFile: InspectFile };
  const source = createBytesSource(basename(path), 'application/octet-stream', new Uint8Array(readFileSync(path)));
  const result = await inspectFile(await readImportFile(source), { path, from, to });
  console.log(JSON.stringify(result, null, 2));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
