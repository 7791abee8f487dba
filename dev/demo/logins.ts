import type { DemoFamily } from './family';

export function addDemoLogins(family: DemoFamily): Promise<void> {
  return family.syncAll();
}
