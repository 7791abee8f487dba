import type { DemoFamily } from './family';

export function addDemoMoney(family: DemoFamily): Promise<void> {
  return family.syncAll();
}
