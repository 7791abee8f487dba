import type { DemoFamily } from './family';

export function addDemoTree(family: DemoFamily): Promise<void> {
  return family.syncAll();
}
