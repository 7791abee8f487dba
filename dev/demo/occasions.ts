import type { DemoFamily } from './family';

export function addDemoOccasions(family: DemoFamily): Promise<void> {
  return family.syncAll();
}
