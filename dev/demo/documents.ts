import type { DemoFamily } from './family';

export function addDemoDocuments(family: DemoFamily): Promise<void> {
  return family.syncAll();
}
