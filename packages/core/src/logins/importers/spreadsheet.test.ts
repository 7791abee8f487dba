import { encodeUtf8 } from '@vault/crypto';
import fc from 'fast-check';
import Papa from 'papaparse';
import { readLoginFile } from './read-file';

const GAS = {
  title: 'Gas',
  urls: ['https://gas.example'],
  username: 'u1',
  password: 'p,"x',
  notes: 'meter 44',
  fields: [],
};
const SECRET = 'JBSWY3DPEHPK3PXP';
const BITWARDEN_COLUMNS = 'type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp';
const LASTPASS_HEADER = 'url,username,password,totp,extra,name,grouping,fav';
const PROTON_HEADER = 'type,name,url,email,username,password,note,totp,createTime,modifyTime,vault';
const KEEPASSXC_HEADER = 'Group,Title,Username,Password,URL,Notes,TOTP,Icon,Last Modified,Created';

const readLines = (...lines) => readLoginFile(encodeUtf8(lines.join('\n')));
const readLogin = async (...lines) => (await readLines(...lines)).records[0]?.data;

test.each([
  ['Chrome', 'name,url,username,password,note', 'Gas,https://gas.example,u1,"p,""x",meter 44', {}],
  [
    'Firefox',
    'url,username,password,httpRealm,formActionOrigin,guid,timeCreated,timeLastUsed,timePasswordChanged',
    'https://gas.example,u1,"p,""x",,https://gas.example,{1},1,2,3',
    { title: 'gas.example', notes: '' },
  ],
  [
    'Apple Passwords',
    'Title,URL,Username,Password,Notes,OTPAuth',
    `Gas,https://gas.example,u1,"p,""x",meter 44,${SECRET}`,
    { totp: SECRET },
  ],
  [
    '1Password',
    'Title,Url,Username,Password,OTPAuth,Favorite,Archived,Tags,Notes',
    'Gas,https://gas.example,u1,"p,""x",,true,true,,meter 44',
    { isFavorite: true, folder: 'Archive' },
  ],
  [
    'Bitwarden',
    `folder,favorite,${BITWARDEN_COLUMNS}`,
    'Home,1,login,Gas,meter 44,,0,https://gas.example,u1,"p,""x",',
    { isFavorite: true, folder: 'Home' },
  ],
  [
    'Bitwarden',
    `collections,${BITWARDEN_COLUMNS}`,
    'Bills,login,Gas,meter 44,,0,https://gas.example,u1,"p,""x",',
    { folder: 'Bills' },
  ],
  ['LastPass', LASTPASS_HEADER, 'https://gas.example,u1,"p,""x",,meter 44,Gas,Home\\Bills,0', { folder: 'Home/Bills' }],
  [
    'KeePass',
    KEEPASSXC_HEADER,
    'Passwords/Home,Gas,u1,"p,""x",https://gas.example,meter 44,,0,2026-01-01,2026-01-01',
    { folder: 'Home' },
  ],
  [
    'KeePass',
    '"Account","Login Name","Password","Web Site","Comments"',
    String.raw`"Gas","u1","p,\"x","https://gas.example","C:\\"`,
    { notes: 'C:\\' },
  ],
  [
    'Proton Pass',
    PROTON_HEADER,
    'login,Gas,https://gas.example,u1,,"p,""x",meter 44,,1,2,Personal',
    { folder: 'Personal' },
  ],
  [
    'Dashlane',
    'username,username2,username3,title,password,note,url,category,otpSecret',
    `u1,,,Gas,"p,""x",meter 44,https://gas.example,,${SECRET}`,
    { totp: SECRET },
  ],
  [
    'Spreadsheet',
    'Our passwords\n\nSite;Web address;E-mail;Password (case matters);Comments',
    'Gas;https://gas.example;u1;"p,""x";meter 44',
    {},
  ],
  [
    'Spreadsheet',
    'Kennwort\tDienst\tBenutzername\tWebseite\tNotizen',
    'p,"x\tGas\tu1\thttps://gas.example\tmeter 44',
    {},
  ],
])('reads %s with the header %j', async (formatName, header, row, expected) => {
  expect(await readLines(header, row)).toMatchObject({
    formatName,
    records: [{ data: { ...GAS, ...expected } }],
    omissions: [],
  });
});

test('passwords and notes arrive unchanged', () => {
  return fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary-ascii' }), fc.string({ unit: 'grapheme' }), async (password, notes) => {
      const row = Papa.unparse([['Gas', password, notes]]);
      expect(await readLogin('title,password,notes', row)).toMatchObject({ password, notes });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('unknown columns become fields, hidden if the name suggests a secret', async () => {
  expect(await readLogin('Site,Password,Customer no,PIN', 'Gas,x,44,1234')).toMatchObject({
    fields: [
      { label: 'Customer no', value: '44', isHidden: false },
      { label: 'PIN', value: '1234', isHidden: true },
    ],
  });
});

test('an unknown first column of a spreadsheet without a title column is the title', async () => {
  expect(await readLogin('Thing,User,Password', 'Gas,u1,x')).toMatchObject({ title: 'Gas', fields: [] });
});

test('a line of text below the table is reported, not imported', async () => {
  expect(await readLines('Site,Password', 'Last updated in May')).toMatchObject({
    records: [],
    omissions: [{ item: 'Row 2' }],
  });
});

test('a row with more cells than columns is reported', async () => {
  expect((await readLines('Site,Password', 'Gas,p,x')).omissions).toEqual([
    { item: 'Gas', reason: expect.stringContaining('check its password') },
  ]);
});

test('an unsupported one-time code secret is kept as a hidden field and reported', async () => {
  expect(await readLines('title,password,totp', 'Steam,x,steam://ABC')).toMatchObject({
    records: [{ data: { totp: '', fields: [{ value: 'steam://ABC', isHidden: true }] } }],
    omissions: [{ item: 'Steam' }],
  });
});

test('Bitwarden: URLs are split, except at a comma inside one', async () => {
  expect(
    await readLogin(BITWARDEN_COLUMNS, 'login,Gas,,,0,"https://a.example/?ids=1,2,b.example",u1,x,'),
  ).toMatchObject({
    urls: ['https://a.example/?ids=1,2', 'b.example'],
  });
});

test('Bitwarden: each custom field is read', async () => {
  expect(await readLogin(BITWARDEN_COLUMNS, 'login,Gas,,"pin: 12\nhint: a: b",0,,u1,x,')).toMatchObject({
    fields: [
      { label: 'pin', value: '12' },
      { label: 'hint', value: 'a: b' },
    ],
  });
});

test.each([
  ['meter: 44', { category: 'note', notes: 'meter: 44', urls: [] }],
  [
    'NoteType:Credit Card\nLanguage:en-GB\nName on Card:Ada\nNumber:4111\nStart Date:,\nExpiration Date:June,2028\nNotes:one\ntwo: 2',
    {
      category: 'card',
      details: { cardholder: 'Ada', cardNumber: '4111', expiry: '06/2028' },
      fields: [],
      notes: 'one\ntwo: 2',
    },
  ],
  [
    'NoteType:Wi-Fi Password\nSSID:Okafor\nPassword:a:b\nNotes:',
    { category: 'wifi', details: { networkName: 'Okafor' }, password: 'a:b' },
  ],
])('LastPass: reads the secure note %j', async (extra, expected) => {
  expect(await readLogin(LASTPASS_HEADER, `http://sn,,,,"${extra}",Item,,0`)).toMatchObject(expected);
});

test('Proton Pass: a card is read from the JSON in its note', async () => {
  const note = JSON.stringify({ cardType: 0, number: '4111', expirationDate: '2028-06', note: 'spare' });
  expect(await readLogin(PROTON_HEADER, Papa.unparse([['creditCard', 'Visa', '', '', '', '', note]]))).toMatchObject({
    category: 'card',
    details: { cardNumber: '4111', expiry: '06/2028' },
    fields: [],
    notes: 'spare',
  });
});

test('KeePassXC: an entry in the recycle bin is reported, not imported', async () => {
  expect(await readLines(KEEPASSXC_HEADER, 'Root/Recycle Bin,Old,u1,x')).toMatchObject({
    records: [],
    omissions: [{ item: 'Old' }],
  });
});

test('Dashlane: reads logins without a header, and reports other rows', async () => {
  expect(
    await readLines(
      '"ada@mail.example"',
      '"Gas","https://gas.example","u1","p,""x","meter 44"',
      '"Tea","","u2","u3","y",""',
    ),
  ).toMatchObject({
    records: [{ data: GAS }, { data: { title: 'Tea', username: 'u2', password: 'y' } }],
    omissions: [{ item: 'Row 1' }],
  });
});
