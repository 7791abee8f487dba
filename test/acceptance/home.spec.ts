import { expect, test } from './support/fixtures';
import { createTextPdf, POLICY_LINES } from './support/pages';
import {
  chooseAddAction,
  createFamily,
  fillField,
  getButton,
  getVisibleText,
  openRow,
  openTab,
  pickFiles,
  reloadAndUnlock,
} from './support/steps';

// Ten days before the renewal date in `POLICY_LINES`.
test.beforeEach(({ advanceClock }) => advanceClock(Date.parse('2032-03-03T08:10Z') - Date.now()));

async function openNewFamily(openDevice) {
  const { page } = await openDevice();
  await createFamily(page, 'Ada');
  return page;
}

async function saveForm(page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
}

async function saveFormAndGoBack(page) {
  await saveForm(page);
  await getButton(page, 'Back').click();
}

/** Ends on the policy's detail. */
async function importPolicy(page, openPicker = () => chooseAddAction(page, 'Import file')) {
  await pickFiles(page, openPicker, await createTextPdf('Policy.pdf', POLICY_LINES));
  await getButton(page, 'Use 13 Mar 2032').click();
  await fillField(page, 'Title', 'Policy');
  await saveForm(page);
}

test('a first step ticks itself', async ({ openDevice }) => {
  const page = await openNewFamily(openDevice);
  await openRow(page, 'First steps');
  await openRow(page, 'Start the calendar');
  await fillField(page, 'Title', 'Dentist');
  await saveFormAndGoBack(page);
  await expect(getButton(page, /^Start the calendar/)).toContainText('Done');
});

test('dismissed first steps stay hidden after a reload', async ({ openDevice }) => {
  const page = await openNewFamily(openDevice);
  await getButton(page, 'Hide first steps').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await reloadAndUnlock(page);
  await expect(getButton(page, 'Add your first document')).toBeVisible();
  await expect(getVisibleText(page, 'First steps')).toBeHidden();
});

test('a document leads to the reminder and the expense that were made from it', async ({ openDevice }) => {
  const page = await openNewFamily(openDevice);
  await importPolicy(page);
  for (const action of ['Add reminder', 'Add expense']) {
    await getButton(page, action).click();
    await saveFormAndGoBack(page);
  }
  await expect(getButton(page, /^Policy.*13 Mar 2032/)).toBeVisible();
  await expect(getButton(page, /^Policy.*£412\.50/)).toBeVisible();
});

test('the card for today shows two items, and the rest on request', async ({ openDevice }) => {
  const page = await openNewFamily(openDevice);
  await importPolicy(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Calendar');
  for (const title of ['Dentist', 'Swimming']) {
    await getButton(page, 'Add event').click();
    await fillField(page, 'Title', title);
    await saveFormAndGoBack(page);
  }
  await openTab(page, 'Vault');
  await getButton(page, '1 more').click();
  await expect(getVisibleText(page, 'Expires in 10 days')).toBeVisible();
});

test('a person leads to their documents, dates, bills and emergency card', async ({ openDevice }) => {
  const page = await openNewFamily(openDevice);
  await openTab(page, 'Family');
  await openRow(page, 'Ada (you)');
  await getButton(page, 'Add a document for Ada').click();
  await expect(getVisibleText(page, /import a photo instead/)).toBeVisible();
  await importPolicy(page, () => getButton(page, 'Import file').click());
  await getButton(page, 'Add subscription').click();
  await saveFormAndGoBack(page);
  await getButton(page, 'Back').click();
  await openRow(page, 'Add medical information');
  await saveFormAndGoBack(page);

  for (const name of [/^Policy Document/, /^Policy expires/, /^Policy £412\.50/, /^Emergency card/])
    await expect(getButton(page, name)).toBeVisible();
});

test('under the Emergency filter, Add offers an emergency contact', async ({ openDevice }) => {
  const page = await openNewFamily(openDevice);
  await page.getByRole('radio', { name: 'Emergency' }).click();
  await chooseAddAction(page, 'Emergency contact');
  await expect(page.getByRole('textbox', { name: 'Phone number' })).toBeVisible();
});
