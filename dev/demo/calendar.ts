import type { DemoFamily } from './family';

export function addDemoCalendar(family: DemoFamily): Promise<void> {
  return family.syncAll();
}
