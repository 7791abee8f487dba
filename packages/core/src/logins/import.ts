import type { ImportPlan } from '../imports/plan';
import type { YieldIfDue } from '../time-slices';

/** Recognizes the format of `bytes`. The importers and their libraries load on first use. */
export async function planLoginImport(bytes: Uint8Array, yieldIfDue?: YieldIfDue): Promise<ImportPlan> {
  const { readLoginFile } = await import('./importers/read-file');
  await yieldIfDue?.();
  return readLoginFile(bytes, yieldIfDue);
}
