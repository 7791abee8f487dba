import type { DemoFamily } from './family';

export function addDemoLegacy(family: DemoFamily): Promise<void> {
  return family.syncAll();
}
