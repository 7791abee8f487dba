import type { DemoFamily } from './family';

export function addDemoConversation(family: DemoFamily): Promise<void> {
  return family.syncAll();
}
