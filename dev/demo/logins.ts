import { createRecord, PRIVATE_SHARING, type Session, updateRecord } from '@vault/core';
import { type LoginInput, loginKind } from '@vault/core/logins';
import type { DemoFamily } from './family';

/** Weak and reused, so that Password health has something to show. */
const REUSED_PASSWORD = 'biscuit123';

function addLogin(owner: Session, recipients: Session[], login: LoginInput) {
  const members = Object.fromEntries(recipients.map(({ memberId }) => [memberId, 'edit' as const]));
  return createRecord(owner, loginKind, login, { sharing: { ...PRIVATE_SHARING, members } });
}

export async function addDemoLogins({ ada, ben, zara, getDay, syncAll }: DemoFamily): Promise<void> {
  await Promise.all([ada.logins.unlock(), ben.logins.unlock()]);
  const email = await addLogin(ada, [], {
    title: 'Email',
    username: 'ada@okafor.example',
    password: 'Rosehip-Lantern-2019',
    urls: ['https://mail.okafor.example'],
    totp: 'JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP',
    fields: [{ label: 'Backup code', value: '8841 2290 5173', isHidden: true }],
    isFavorite: true,
  });
  await updateRecord(ada, email, { password: 'vT7#qWm4-Zk9rDx2&hPe' });
  await addLogin(ada, [ben], {
    title: 'Joint account',
    category: 'bank',
    username: '4471029385',
    password: 'Gravel-Tulip-Anchor-Mossy-7',
    urls: ['https://millbrook-bank.example'],
    details: {
      bankName: 'Millbrook Bank',
      accountHolder: 'A & B Okafor',
      accountNumber: '31926819',
      routingNumber: '60-16-13',
    },
    folder: 'Money',
  });
  await addLogin(ada, [], {
    title: 'Credit card',
    category: 'card',
    details: {
      cardholder: 'Ada Okafor',
      cardNumber: '4111 1111 1111 1111',
      expiry: `08/${getDay(900).slice(0, 4)}`,
      securityCode: '482',
    },
    folder: 'Money',
  });
  await addLogin(ada, [ben], {
    title: 'School portal',
    username: 'okafor.parents',
    password: REUSED_PASSWORD,
    urls: ['https://parents.hillside-school.example'],
    notes: 'Dinner money is under Payments.',
    folder: 'School',
  });
  await addLogin(ada, [ben, zara], {
    title: 'Key safe',
    category: 'note',
    fields: [{ label: 'Code', value: '7392', isHidden: true }],
    notes: 'Behind the water butt. Press C first.',
    folder: 'Home',
  });
  await addLogin(ben, [ada, zara], {
    title: 'Home Wi-Fi',
    category: 'wifi',
    password: 'pebble-kettle-orchard-swift',
    details: { networkName: 'Okafor House' },
    folder: 'Home',
    isFavorite: true,
  });
  await addLogin(ben, [ada, zara], {
    title: 'Films and TV',
    username: 'ben@okafor.example',
    password: REUSED_PASSWORD,
    urls: ['https://watch.picturehouse.example'],
  });
  await addLogin(ben, [ada], {
    title: 'Gas and electricity',
    username: 'ben@okafor.example',
    password: 'Rk5=nB8wYc3^tJf6LmQa',
    urls: ['https://brightside-energy.example'],
    fields: [{ label: 'Customer number', value: 'BE-220481', isHidden: false }],
    folder: 'Home',
  });
  await syncAll();
  ada.logins.lock();
  ben.logins.lock();
}
