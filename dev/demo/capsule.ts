import type { DemoFamily } from './family';

export function addDemoCapsule(family: DemoFamily): Promise<void> {
  return family.syncAll();
}
