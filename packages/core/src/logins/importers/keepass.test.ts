import { encodeUtf8 } from '@vault/crypto';
import { readLoginFile } from './read-file';

const readXml = (xml) => readLoginFile(encodeUtf8(`<?xml version="1.0"?>${xml}`));

function formatEntry(strings, children = '') {
  const pairs = Object.entries(strings).map(
    ([key, value]) => `<String><Key>${key}</Key><Value>${value}</Value></String>`,
  );
  return `<Entry>${pairs.join('')}${children}</Entry>`;
}

function formatGroup(name, children) {
  return `<Group><UUID>${name}</UUID><Name>${name}</Name>${children}</Group>`;
}

function readDatabase(children) {
  const meta = '<Meta><RecycleBinUUID>Bin</RecycleBinUUID></Meta>';
  return readXml(`<KeePassFile>${meta}<Root>${formatGroup('Database', children)}</Root></KeePassFile>`);
}

const readLogin = async (children) => (await readDatabase(children)).records[0]?.data;

test('reads an entry in nested groups', async () => {
  const entry = formatEntry({
    Title: 'Gas',
    UserName: '007',
    Password: ' &lt;p&#38; ',
    URL: 'a.example',
    KP2A_URL_1: 'b.example',
  });
  expect(await readLogin(formatGroup('Home', formatGroup('Bills', entry)))).toMatchObject({
    title: 'Gas',
    username: '007',
    password: ' <p& ',
    urls: ['a.example', 'b.example'],
    folder: 'Home/Bills',
  });
});

test('a protected string becomes a hidden field', async () => {
  const pin = '<String><Key>PIN</Key><Value ProtectInMemory="True">1234</Value></String>';
  expect(await readLogin(formatEntry({}, pin))).toMatchObject({
    fields: [{ label: 'PIN', value: '1234', isHidden: true }],
  });
});

test('history entries become password history, not logins', async () => {
  const history = ['first', 'second', 'third'].map((Password) => formatEntry({ Password })).join('');
  const [planned] = (await readDatabase(formatEntry({ Password: 'third' }, `<History>${history}</History>`))).records;
  expect(planned.getPrivateRecords('login-id')).toMatchObject([
    { data: { passwords: [{ password: 'second' }, { password: 'first' }] } },
  ]);
});

test.each([
  { 'TimeOtp-Secret-Base32': 'JBSWY3DP', 'TimeOtp-Period': '60', 'TimeOtp-Length': '8' },
  { 'TOTP Seed': 'JBSWY3DP', 'TOTP Settings': '60;8' },
  { otp: 'otpauth://totp/Gas?secret=JBSWY3DP&amp;period=60&amp;digits=8' },
])('reads one-time code settings from %j', async (strings) => {
  expect(await readLogin(formatEntry(strings))).toMatchObject({
    totp: expect.stringContaining('secret=JBSWY3DP&period=60&digits=8'),
    fields: [],
  });
});

test('an entry in the recycle bin is reported, not imported', async () => {
  expect(await readDatabase(formatGroup('Bin', formatEntry({ Title: 'Old' })))).toMatchObject({
    records: [],
    omissions: [{ item: 'Old' }],
  });
});

test.each([
  ['deed.pdf', formatEntry({}, '<Binary><Key>deed.pdf</Key><Value Ref="0"/></Binary>')],
  ['passkey', formatEntry({ KPEX_PASSKEY_PRIVATE_KEY_PEM: 'key' })],
  ['another KeePass entry', formatEntry({ Password: '{REF:P@I:46C9}' })],
])('the report mentions "%s"', async (expected, entry) => {
  expect((await readDatabase(entry)).omissions).toMatchObject([{ reason: expect.stringContaining(expected) }]);
});

test.each([
  [
    'KeePass 1',
    '<pwlist><pwentry><group tree="Home">Bills</group><title>Gas</title><password>x</password><notes>a\nb</notes></pwentry></pwlist>',
  ],
  [
    'KeePassX',
    '<!DOCTYPE KEEPASSX_DATABASE><database><group><title>Home</title><group><title>Bills</title><entry><title>Gas</title><password>x</password><comment>a<br/>b</comment></entry></group></group></database>',
  ],
])('reads %s XML', async (_, xml) => {
  expect((await readXml(xml)).records).toMatchObject([
    { data: { title: 'Gas', password: 'x', notes: 'a\nb', folder: 'Home/Bills' } },
  ]);
});

test('rejects a custom entity without expanding it', async () => {
  await expect(readXml('<!DOCTYPE KeePassFile [<!ENTITY a "text">]><KeePassFile>&a;</KeePassFile>')).rejects.toThrow(
    'damaged',
  );
});

test.each([100, 100_000])('rejects groups nested %d deep', async (depth) => {
  await expect(readDatabase('<Group>'.repeat(depth) + '</Group>'.repeat(depth))).rejects.toThrow(
    /too many levels|damaged/,
  );
});
