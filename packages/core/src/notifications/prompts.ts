import * as z from 'zod';
import { readDeviceSetting, writeDeviceSetting } from '../account/device-settings';
import type { Session } from '../session';

const SETTING_KEY = 'dismissed-notification-prompts';

const promptSchema = z.enum(['turn-on', 'use-email']);
export type PermissionPrompt = z.infer<typeof promptSchema>;

/** Kept per device, as the notification permission is. */
export async function listDismissedPrompts(session: Session): Promise<PermissionPrompt[]> {
  return (await readDeviceSetting(session, SETTING_KEY, z.array(promptSchema))) ?? [];
}

export async function dismissPrompt(session: Session, prompt: PermissionPrompt): Promise<void> {
  await writeDeviceSetting(session, SETTING_KEY, [...(await listDismissedPrompts(session)), prompt]);
}
