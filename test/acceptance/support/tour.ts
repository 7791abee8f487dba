import { expect, type Page } from '@playwright/test';
import {
  createInvite,
  createRecord,
  deleteRecord,
  EVERYONE_SHARING,
  noteKind,
  removeMember,
  type Session,
  startJoining,
  updateRecord,
} from '@vault/core';
import { createDeviceLink, listApprovalRequests, listDevices, requestDeviceLink } from '@vault/core/devices';
import { createLegacyPlan, reconcileLegacyPlans } from '@vault/core/legacy';
import type { DemoFamily } from '../../../dev/demo/family';
import { confirmRecoveryCode } from '../../../dev/demo/recovery-code';
import type { DevicePool } from '../../support/device';
import { unlockLogins } from './login-steps';
import { createPhotoFile } from './photo';
import { chooseInDialog, getButton, getVisibleText, pickFiles } from './steps';

/** Called once for each screen, when it has loaded. `label` is unique within a tour. */
export type ScreenVisitor = (label: string) => Promise<void>;

/** Navigates as the browser's Back button does. `page.goto` would reload the app, which locks it. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await waitForScreen(page);
}

export async function waitForScreen(page: Page): Promise<void> {
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2_000 })));
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** Locks first, so that the five minutes of an earlier unlock cannot end during the next steps. */
async function ensureLoginsUnlocked(page: Page): Promise<void> {
  await openPath(page, '/logins');
  if (await getButton(page, 'Lock logins').isVisible()) await getButton(page, 'Lock logins').click();
  await unlockLogins(page);
}

function createTourSteps(page: Page, visitScreen: ScreenVisitor) {
  return {
    async visitPath(path: string, params: Record<string, string> = {}, label = path.slice(1)) {
      await openPath(page, `${path}?${new URLSearchParams(params)}`);
      await visitScreen(label);
    },
    async visitAfter(label: string, action: Promise<unknown>) {
      await action;
      await waitForScreen(page);
      await visitScreen(label);
    },
  };
}

/** The oldest live record of the kind, optionally with the given `title`. */
export function findRecordId(session: Session, kindName: string, title?: string): string {
  const records = [...session.records.listSide('vault'), ...session.records.listSide('logins')];
  records.sort((a, b) => a.createdAt - b.createdAt);
  const record = records.find(
    ({ kind, data, deletedAt }) => kind === kindName && !deletedAt && (!title || data.title === title),
  );
  if (!record) throw new Error(`dev/demo creates no record of kind "${kindName}"`);
  return record.id;
}

/** Starts and ends on Welcome. */
export async function tourSignedOutScreens(page: Page, visitScreen: ScreenVisitor): Promise<void> {
  const { visitPath } = createTourSteps(page, visitScreen);
  await waitForScreen(page);
  for (const path of ['/create-family', '/join', '/add-phone', '/recovery']) await visitPath(path);
  await visitPath('/', {}, 'welcome');
}

const SCREENS_WITHOUT_PARAMS = {
  vault: ['setup', 'trash', 'activity', 'scan'],
  calendar: ['import-calendar'],
  logins: ['password-generator', 'password-health', 'import-logins'],
  family: [
    'invite',
    'rename-family',
    'founder-vote',
    'link-device',
    'messages',
    'emergency',
    'import-contacts',
    'money',
    'import-expenses',
    'occasions',
    'legacy',
    'capsules',
    'tree',
    'tree-person',
    'import-tree',
  ],
  settings: [
    'devices',
    'recovery-code',
    'notifications',
    'email-address',
    'whatsapp-address',
    'help',
    'report-content',
    'take-out',
    'restore-archive',
    'leave-family',
    'delete-account',
  ],
};

/** The tabs, and the screens that need no record. It starts with Logins locked, and also works in an empty vault. */
export async function tourTabs(page: Page, visitScreen: ScreenVisitor): Promise<void> {
  const { visitPath, visitAfter } = createTourSteps(page, visitScreen);
  await visitPath('/logins', {}, 'logins/locked');
  for (const [tabName, screenNames] of Object.entries(SCREENS_WITHOUT_PARAMS)) {
    if (tabName === 'logins') await ensureLoginsUnlocked(page);
    await visitPath(`/${tabName}`);
    for (const screenName of screenNames) await visitPath(`/${tabName}/${screenName}`);
  }
  for (const [path, viewNames] of [
    ['calendar', ['Week', 'Agenda']],
    ['family/money', ['Spending', 'Subscriptions']],
  ]) {
    await openPath(page, `/${path}`);
    for (const name of viewNames) await visitAfter(`${path}/${name}`, page.getByRole('radio', { name }).click());
  }
}

/** The detail and the form of every registered kind. The browser is Ada's. */
export async function tourKinds(page: Page, { ada }: DemoFamily, visitScreen: ScreenVisitor): Promise<void> {
  const { visitPath } = createTourSteps(page, visitScreen);
  const { kindViews } = await page.evaluate(() => globalThis.listRegisteredScreens());
  for (const { kindName, side, hasForm } of kindViews) {
    const id = findRecordId(ada, kindName);
    if (side === 'logins') await ensureLoginsUnlocked(page);
    await visitPath(`/${side}/record`, { id }, `record/${kindName}`);
    await expect(getButton(page, /^History/)).toBeVisible();
    if (hasForm) await visitPath(`/${side}/record-form`, { kind: kindName, id }, `record-form/${kindName}`);
  }
}

async function createConflict({ ada, ben, syncAll }: DemoFamily): Promise<string> {
  const { id } = await createRecord(ada, noteKind, { title: 'Bin day', text: 'Monday' }, { sharing: EVERYONE_SHARING });
  await syncAll();
  await updateRecord(ada, ada.records.get(id), { text: 'Tuesday' });
  await updateRecord(ben, ben.records.get(id), { text: 'Wednesday' });
  return id;
}

async function createFormerMember({ ada }: DemoFamily, devicePool: DevicePool): Promise<string> {
  const device = await devicePool.createDevice();
  const { link } = await createInvite(ada);
  await confirmRecoveryCode(await startJoining(device.client, { memberName: 'Dominic', inviteCode: link }));
  await device.sync();
  await ada.sync.syncNow();
  await removeMember(ada, device.memberId);
  return device.memberId;
}

/** Adds what some screens need and the demo family lacks. Call it before linking the browser. */
export async function addTourData(family: DemoFamily, devicePool: DevicePool) {
  const { ada, ben, syncAll } = family;
  const formerMemberId = await createFormerMember(family, devicePool);
  const conflictId = await createConflict(family);
  const deletedNote = await createRecord(ada, noteKind, { title: 'Old alarm code', text: '4821' });
  await deleteRecord(ada, deletedNote);
  const plan = await createLegacyPlan(ben, { trustedMemberId: ada.memberId, inactivityDays: 30, letter: 'Dear Ada' });
  await syncAll();
  await reconcileLegacyPlans(ben);
  const [device] = (await listDevices(ada)).filter(({ memberId }) => memberId === ada.memberId);
  return { formerMemberId, conflictId, deletedNoteId: deletedNote.id, trustedPlanId: plan.id, deviceId: device.id };
}

interface TourContext {
  family: DemoFamily;
  devicePool: DevicePool;
  tourData: Awaited<ReturnType<typeof addTourData>>;
}

/** The screens that take an id or a draft. The browser is Ada's. */
export async function tourScreensWithParams(
  page: Page,
  { family: { ada }, devicePool, tourData }: TourContext,
  visitScreen: ScreenVisitor,
): Promise<void> {
  const { visitPath, visitAfter } = createTourSteps(page, visitScreen);
  for (const name of ['share', 'history', 'conflict']) await visitPath(`/vault/${name}`, { id: tourData.conflictId });
  await visitPath('/vault/record', { id: tourData.deletedNoteId }, 'record/deleted');
  await visitPath('/family/emergency-card', { id: findRecordId(ada, 'medical') });
  await visitPath('/family/budget', { id: findRecordId(ada, 'event', 'Party for Grandma') });
  await visitPath('/family/legacy-items', { id: findRecordId(ada, 'legacy-plan') });
  await visitPath('/family/legacy-trusted', { id: tourData.trustedPlanId });
  await visitPath('/family/departure', { id: tourData.formerMemberId });
  for (const name of ['device', 'rename-device', 'lost-device'])
    await visitPath(`/settings/${name}`, { id: tourData.deviceId });

  await openPath(page, '/calendar');
  await page.getByRole('radio', { name: 'Week' }).click();
  await visitAfter('calendar/occurrence', getVisibleText(page, 'Choir').first().click());
  await getButton(page, 'Edit').click();
  await visitAfter('calendar/edit-series', page.getByRole('dialog').getByRole('button').nth(1).click());

  await openPath(page, '/vault');
  const photo = await createPhotoFile(page);
  await visitAfter('vault/add', getButton(page, 'Add').click());
  await pickFiles(page, () => chooseInDialog(page, 'Import photo'), photo);
  await visitAfter('vault/import-files', getButton(page, 'Save').waitFor());
  await visitAfter('vault/discard', getButton(page, 'Back').click());
  await chooseInDialog(page, 'Discard');

  const { link } = await createDeviceLink(ada);
  await requestDeviceLink((await devicePool.createDevice()).client, link);
  const [request] = await listApprovalRequests(ada);
  for (const name of ['handled-alert', 'approval']) await visitPath(`/family/${name}`, { id: request.id });
}
