import type { DemoFamily } from './family';

export function addDemoEmergency(family: DemoFamily): Promise<void> {
  return family.syncAll();
}
