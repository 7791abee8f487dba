import { strToU8, zipSync } from 'fflate';
import { readLoginFile } from './read-file';

const encodeJson = (value) => strToU8(JSON.stringify(value));
const readJson = (value) => readLoginFile(encodeJson(value));
const listLogins = ({ records }) => records.map(({ data }) => data);

describe('Bitwarden JSON', () => {
  const login = {
    type: 1,
    name: 'Gas',
    fields: [{ name: 'Answer', value: 'Biscuit', type: 1 }],
    passwordHistory: [{ password: 'old', lastUsedDate: '2026-01-01T00:00:00.000Z' }],
    login: {
      uris: [{ uri: 'a.example' }, { uri: 'b.example' }, { uri: 'c.example' }],
      username: null,
      password: ' x ',
      fido2Credentials: [{ credentialId: '1' }],
    },
  };
  const card = {
    type: 3,
    name: 'Visa',
    card: { cardholderName: 'Ada', brand: 'Visa', number: '4111', expMonth: '3', expYear: '2029', code: '482' },
  };

  test('keeps three addresses, a hidden field and a card, and names the passkey in the report', async () => {
    const plan = await readJson({ encrypted: false, items: [login, card] });
    expect(listLogins(plan)).toMatchObject([
      {
        urls: ['a.example', 'b.example', 'c.example'],
        password: ' x ',
        fields: [{ label: 'Answer', value: 'Biscuit', isHidden: true }],
      },
      {
        category: 'card',
        details: { cardholder: 'Ada', cardNumber: '4111', expiry: '03/2029', securityCode: '482' },
        fields: [{ label: 'Brand', value: 'Visa' }],
      },
    ]);
    expect(plan.omissions).toEqual([{ item: 'Gas', reason: expect.stringContaining('passkey') }]);
  });

  test('password history becomes a private record', async () => {
    const [planned] = (await readJson({ encrypted: false, items: [login] })).records;
    expect(planned.getPrivateRecords('login-id')).toMatchObject([
      { data: { loginId: 'login-id', passwords: [{ password: 'old', replacedAt: Date.UTC(2026, 0, 1) }] } },
    ]);
  });

  test('an organization’s collection becomes the folder', async () => {
    const plan = await readJson({
      collections: [{ id: 'c1', name: 'Bills' }],
      items: [{ ...login, collectionIds: ['c1'] }],
    });
    expect(listLogins(plan)).toMatchObject([{ folder: 'Bills' }]);
  });

  test('an identity becomes a note with fields', async () => {
    const plan = await readJson({
      items: [{ type: 4, name: 'Me', identity: { firstName: 'Ada', middleName: null, ssn: '123' } }],
    });
    expect(listLogins(plan)).toMatchObject([
      {
        category: 'note',
        fields: [
          { label: 'First name', value: 'Ada', isHidden: false },
          { value: '123', isHidden: true },
        ],
      },
    ]);
  });

  test('a malformed item is reported, and does not block the rest', async () => {
    expect(await readJson({ items: [null, card] })).toMatchObject({
      records: [{ data: { title: 'Visa' } }],
      omissions: [{ item: 'Item 1' }],
    });
  });

  test('the attachments in a zip export are reported', async () => {
    const archive = zipSync({
      'data.json': encodeJson({ items: [card] }),
      'attachments/Visa/front.png': strToU8('png'),
    });
    expect((await readLoginFile(archive)).omissions).toMatchObject([{ item: 'attachments/Visa/front.png' }]);
  });
});

describe('1Password 1PUX', () => {
  function readItem(categoryUuid, fields, details = {}) {
    const item = { categoryUuid, overview: { title: 'Item' }, details: { sections: [{ fields }], ...details } };
    const data = { accounts: [{ vaults: [{ attrs: { name: 'Shared' }, items: [item] }] }] };
    return readLoginFile(zipSync({ 'export.attributes': encodeJson({ version: 3 }), 'export.data': encodeJson(data) }));
  }

  test('reads a login', async () => {
    const loginFields = [
      { designation: 'username', value: 'u1' },
      { designation: 'password', value: 'x' },
      { name: 'remember', fieldType: 'C', value: 'on' },
    ];
    const plan = await readItem('001', [{ id: 'TOTP_1', value: { totp: 'JBSWY3DP' } }], {
      loginFields,
      notesPlain: 'meter 44',
    });
    expect(listLogins(plan)).toMatchObject([
      { username: 'u1', password: 'x', totp: 'JBSWY3DP', notes: 'meter 44', folder: 'Shared', fields: [] },
    ]);
  });

  test.each([
    ['002', { id: 'expiry', value: { monthYear: 202806 } }, { category: 'card', details: { expiry: '06/2028' } }],
    ['101', { id: 'accountNo', value: { string: '3192' } }, { category: 'bank', details: { accountNumber: '3192' } }],
    ['109', { id: 'wireless_password', value: { concealed: 'x' } }, { category: 'wifi', password: 'x' }],
    ['004', { id: 'birthdate', value: { date: 86_400 } }, { category: 'note', fields: [{ value: '1970-01-02' }] }],
    [
      '114',
      { id: 'key', value: { sshKey: { privateKey: 'a\nb', metadata: {} } } },
      { fields: [{ value: 'a\nb', isHidden: true }] },
    ],
  ])('reads category %s', async (categoryUuid, field, expected) => {
    expect(listLogins(await readItem(categoryUuid, [field]))).toMatchObject([expected]);
  });

  test('reports an attachment', async () => {
    expect((await readItem('003', [{ value: { file: { fileName: 'deed.pdf' } } }])).omissions).toEqual([
      { item: 'Item', reason: expect.stringContaining('deed.pdf') },
    ]);
  });
});

describe('Proton Pass', () => {
  function readItem(data, state = 1) {
    const vault = { name: 'Personal', items: [{ state, data: { metadata: { name: 'Item', note: '' }, ...data } }] };
    return readLoginFile(zipSync({ 'Proton Pass/data.json': encodeJson({ encrypted: false, vaults: { v1: vault } }) }));
  }

  test.each([
    [
      'login',
      { itemUsername: 'u1', itemEmail: 'ada@mail.example', password: 'x' },
      { username: 'u1', password: 'x', fields: [{ label: 'Email' }] },
    ],
    ['login', { username: 'u1', urls: ['a.example'] }, { username: 'u1', urls: ['a.example'], fields: [] }],
    ['login', { autofillUrls: [{ url: 'a.example', mode: 0 }] }, { urls: ['a.example'], folder: 'Personal' }],
    [
      'wifi',
      { ssid: 'Okafor', password: 'x', security: 2 },
      { details: { networkName: 'Okafor' }, password: 'x', fields: [] },
    ],
  ])('reads a %s with the content %j', async (type, content, expected) => {
    expect(listLogins(await readItem({ type, content }))).toMatchObject([expected]);
  });

  test('keeps a hidden extra field', async () => {
    const extraFields = [{ fieldName: 'Answer', type: 'hidden', data: { content: 'Biscuit' } }];
    expect(listLogins(await readItem({ type: 'note', content: {}, extraFields }))).toMatchObject([
      { fields: [{ label: 'Answer', value: 'Biscuit', isHidden: true }] },
    ]);
  });

  test('a trashed item is reported, not imported', async () => {
    expect(await readItem({ type: 'note', content: {} }, 2)).toMatchObject({
      records: [],
      omissions: [{ item: 'Item' }],
    });
  });
});

describe('Dashlane', () => {
  test('reads every CSV of a zip export', async () => {
    const archive = zipSync({
      'credentials.csv': strToU8(
        'username,username2,username3,title,password,note,url,category,otpUrl\nu1,,,Gas,x,,,,',
      ),
      'securenotes.csv': strToU8('title,note\nSafe,7392'),
      'payments.csv': strToU8(
        'type,account_name,account_holder,cc_number,code,expiration_month,expiration_year,routing_number,account_number\npayment_card,Visa,Ada,4111,482,3,2029,,\nbank,Joint,Ada,,,,,601613,3192',
      ),
      'ids.csv': strToU8('type,number,name,issue_date,expiration_date,place_of_issue,state\npassport,P123,Ada,,,,'),
    });
    expect(listLogins(await readLoginFile(archive))).toMatchObject([
      { title: 'Gas', password: 'x' },
      { title: 'Safe', category: 'note', notes: '7392' },
      {
        title: 'Visa',
        category: 'card',
        details: { cardholder: 'Ada', cardNumber: '4111', securityCode: '482', expiry: '03/2029' },
      },
      { title: 'Joint', category: 'bank', details: { routingNumber: '601613', accountNumber: '3192' } },
      { title: 'Ada, passport', category: 'note', fields: [{ value: 'P123' }] },
    ]);
  });

  test('reads a JSON export', async () => {
    const plan = await readJson({
      AUTHENTIFIANT: [{ title: 'Gas', login: '', email: 'ada@mail.example', password: 'x', domain: 'gas.example' }],
      PAYMENTMEANS_CREDITCARD: [{ name: 'Visa', cardNumber: '4111' }],
      EMAIL: [{ email: 'ada@mail.example' }],
    });
    expect(plan).toMatchObject({
      records: [
        { data: { username: 'ada@mail.example', password: 'x' } },
        { data: { details: { cardNumber: '4111' } } },
      ],
      omissions: [{ item: 'ada@mail.example' }],
    });
  });
});

test.each([
  ['encrypted Bitwarden JSON', encodeJson({ encrypted: true, items: [{ type: 1, name: '2.abc' }] }), 'choose “.json”'],
  ['a KeePass database', Buffer.from('03d9a29a67fb4bb5', 'hex'), 'export it as XML'],
  ['encrypted Proton Pass', zipSync({ 'Proton Pass/data.pgp': strToU8('-----BEGIN PGP MESSAGE-----') }), 'without PGP'],
  ['encrypted Dashlane', strToU8('-------------------- Dashlane Secured Export ----------------------'), 'choose CSV'],
  ['1PIF', strToU8('{"title":"Gas"}\n***5642bee8-a5ff-11dc-8314-0800200c9a66***'), 'choose 1PUX'],
  ['an Excel workbook', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }), 'CSV UTF-8'],
  ['another product’s JSON', encodeJson({ items: [{ title: 'Gas' }] }), 'unencrypted CSV'],
  ['a CSV without passwords', strToU8('Date,Amount\n2027-01-01,4'), 'name the columns'],
  ['a CSV with an unknown header', strToU8('"a","b","c","d","e"\n"Gas","gas.example","x","u1",""'), 'name the columns'],
])('refuses %s, and says what to export instead', async (_, bytes, expected) => {
  await expect(readLoginFile(bytes)).rejects.toThrow(expected);
});
