import type { ImportPlan } from '../imports/plan';

/** Recognizes the format of `bytes`. The importers and their libraries load on first use. */
export async function planLoginImport(bytes: Uint8Array): Promise<ImportPlan> {
  const { readLoginFile } = await import('./importers/read-file');
  return readLoginFile(bytes);
}
