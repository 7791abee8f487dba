import { expect, test } from './support/fixtures';
import {
  chooseAddAction,
  createFamily,
  fillField,
  getButton,
  getVisibleText,
  joinFamily,
  openRow,
  openTab,
  saveNewRecord,
} from './support/steps';

async function openTwoMembers(openDevice) {
  const [ada, ben] = [await openDevice(), await openDevice()];
  await createFamily(ada.page, 'Ada');
  await joinFamily(ada.page, ben.page, 'Ben');
  return [ada, ben];
}

function getItem(page, name) {
  return page.getByRole('checkbox', { name });
}

async function addItem(page, text) {
  await fillField(page, 'New item', text);
  await page.keyboard.press('Enter');
  await expect(getItem(page, text)).toBeVisible();
}

test('occasion: two members plan one and talk about it', async ({ openDevice }) => {
  const [{ page: ada }, { page: ben }] = await openTwoMembers(openDevice);

  await test.step('Ada plans it, with a budget and a job for Ben', async () => {
    await openTab(ada, 'Family');
    await openRow(ada, 'Occasions');
    await getButton(ada, 'Plan an occasion').click();
    await fillField(ada, 'Title', 'Party');
    await getButton(ada, 'Save').click();
    await addItem(ada, 'Order the cake');
    await getButton(ada, 'Edit or assign Order the cake').click();
    await ada.getByRole('checkbox', { name: 'Ben' }).click();
    await getButton(ada, 'Save').click();
    await getButton(ada, 'Set a budget').click();
    await fillField(ada, 'Amount', '100');
    await getButton(ada, 'Save').click();
  });

  await test.step('she tags Ben, who finds it in his activity', async () => {
    await fillField(ada, 'Add a comment', 'Lemon or ginger, @B');
    await getButton(ada, '@Ben').click();
    await getButton(ada, 'Send').click();
    await getButton(ben, /^Activity, \d+ unread$/).click();
    await openRow(ben, 'Ada tagged you in “Party”');
    await expect(getVisibleText(ben, 'Lemon or ginger, @Ben')).toBeVisible();
  });

  await test.step('Ben does his job, records the cost and answers', async () => {
    await getItem(ben, 'Order the cake Ben').click();
    await getButton(ben, 'Add expense').click();
    await fillField(ben, 'Description', 'Cake');
    await fillField(ben, 'Amount', '35.50');
    await saveNewRecord(ben, 'Everyone');
    await fillField(ben, 'Add a comment', 'Ginger it is');
    await getButton(ben, 'Send').click();
  });

  await expect(getItem(ada, 'Order the cake')).toBeChecked();
  await expect(getVisibleText(ada, '£64.50 left')).toBeVisible();
  await expect(getVisibleText(ada, 'Ginger it is')).toBeVisible();
});

test('two members tick a shopping list at once, one of them offline', async ({ openDevice }) => {
  const [ada, ben] = await openTwoMembers(openDevice);
  await chooseAddAction(ada.page, 'Checklist');
  await fillField(ada.page, 'Title', 'Shopping');
  await getButton(ada.page, 'Save').click();
  for (const text of ['milk', 'eggs', 'tea']) await addItem(ada.page, text);
  await openRow(ben.page, 'Shopping');
  await expect(getItem(ben.page, 'tea')).toBeVisible();

  await ben.setOffline(true);
  await getItem(ben.page, 'milk').click();
  await getItem(ben.page, 'eggs').click();
  await getItem(ada.page, 'milk').click();
  await getButton(ada.page, 'Back').click();
  await ben.setOffline(false);
  await expect(getVisibleText(ada.page, '2 of 3 done')).toBeVisible();
});

test('a family message is unread until the thread is opened', async ({ openDevice }) => {
  const [{ page: ada }, { page: ben }] = await openTwoMembers(openDevice);
  await getButton(ada, 'Messages').click();
  await fillField(ada, 'Message everyone', 'Dinner at seven');
  await ada.keyboard.press('Enter');

  await getButton(ben, 'Messages, 1 unread').click();
  await expect(getVisibleText(ben, 'Dinner at seven')).toBeVisible();
  await getButton(ben, 'Back').click();
  await expect(getButton(ben, 'Messages')).toBeVisible();
});
