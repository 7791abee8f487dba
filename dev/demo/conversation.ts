import { sendMessage } from '@vault/core/conversation';
import type { DemoFamily } from './family';

export async function addDemoConversation({ ada, ben, zara }: DemoFamily): Promise<void> {
  await sendMessage(ada, 'I’ve put the party in the calendar. Pick a job from the list!');
  await sendMessage(zara, 'Playlist is mine. Training runs late tomorrow, can someone fetch me at 7?');
  await sendMessage(ben, 'I can. @Ada add anything you need to the shopping list, I’ll go on the way.');
}
