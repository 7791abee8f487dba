import { expect, type Page } from '@playwright/test';
import { chooseInDialog, fillField, getButton, openTab } from './steps';

export async function unlockLogins(page: Page): Promise<void> {
  await openTab(page, 'Logins');
  await getButton(page, 'Unlock logins').click();
  await expect(getButton(page, 'Unlock logins')).toBeHidden();
}

export async function openLoginForm(page: Page, category = 'Website'): Promise<void> {
  await getButton(page, 'Add login').click();
  await chooseInDialog(page, category);
}

/** Starts on the unlocked list, and ends on the new login's detail. `values` is by field label. */
export async function addLogin(page: Page, values: Record<string, string>, category?: string): Promise<void> {
  await openLoginForm(page, category);
  for (const [label, value] of Object.entries(values)) await fillField(page, label, value);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
}

export async function openLoginTool(page: Page, name: string): Promise<void> {
  await getButton(page, 'Tools').click();
  await chooseInDialog(page, name);
}
