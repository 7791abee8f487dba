// One small valid file for each format, for the property tests to damage.
const formatEntry = (password, children = '') =>
  `<Entry><String><Key>Title</Key><Value>Gas</Value></String>
<String><Key>Password</Key><Value ProtectInMemory="True">${password}</Value></String>
<String><Key>TOTP Seed</Key><Value>JBSWY3DP</Value></String>
<Times><LastModificationTime>2026-01-01T00:00:00Z</LastModificationTime></Times>${children}</Entry>`;

const CALENDAR = `BEGIN:VCALENDAR
X-WR-TIMEZONE:Europe/Berlin
BEGIN:VTIMEZONE
TZID:Custom
BEGIN:STANDARD
DTSTART:16010101T030000
TZOFFSETFROM:+0200
TZOFFSETTO:+0100
RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10
END:STANDARD
END:VTIMEZONE
BEGIN:VEVENT
UID:1
SUMMARY:Swimming
DTSTART;TZID=Europe/Berlin:20270301T170000
DURATION:PT1H
RRULE:FREQ=WEEKLY;INTERVAL=1;UNTIL=20270601T000000Z
EXDATE;TZID=Europe/Berlin:20270315T170000
RDATE;VALUE=PERIOD:20270317T160000Z/PT2H
BEGIN:VALARM
TRIGGER;RELATED=END:-PT30M
END:VALARM
END:VEVENT
BEGIN:VEVENT
UID:1
RECURRENCE-ID:20270308T160000Z
DTSTART;TZID=Custom:20270309T180000
END:VEVENT
BEGIN:VEVENT
DTSTART;VALUE=DATE:20270512
DTEND;VALUE=DATE:20270513
END:VEVENT
END:VCALENDAR`;

const VCARD = `BEGIN:VCARD
VERSION:2.1
N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3=BCller;=
Eva
item1.TEL;TYPE="cell,pref":+44 20 7946 0000
item1.X-ABLabel:Surgery
EMAIL:eva@mail.example
ADR:;;1 High St\\, Leeds;;;
NOTE:Ring
  twice
END:VCARD`;

const GEDCOM = `0 HEAD
0 @I1@ INDI
1 NAME Cleo /Roe/
1 SEX F
1 BIRT
2 DATE ABT 3 MAY 1944
1 FAMC @F1@
2 PEDI adopted
1 NOTE @N1@
0 @I2@ INDI
1 NAME Dora /Roe/
0 @I3@ INDI
1 DEAT Y
0 @F1@ FAM
1 WIFE @I2@
1 HUSB @I3@
1 CHIL @I1@
1 MARR
2 DATE 1940
0 @N1@ NOTE Kept
1 CONT bees
0 TRLR`;

const SPLITWISE_CSV = `Date,Description,Category,Cost,Currency,Ada,Ben
2027-03-01,"Tea, cake",Groceries,30.00,GBP,15.00,-15.00
2027-03-02,Ben paid Ada,Payment,5.00,GBP,-5.00,5.00
2027-03-03,Total balance,,,GBP,10.00,-10.00`;

const LASTPASS_CSV = `url,username,password,totp,extra,name,grouping,fav
https://gas.example,u1,"p,""x",JBSWY3DP,meter 44,Gas,Bills,1
http://sn,,,,"NoteType:Credit Card
Number:4111
Expiration Date:March,2029
Notes:spare",Visa,,0`;

const BITWARDEN_ITEMS = [
  {
    type: 1,
    name: 'Gas',
    folderId: 'f1',
    fields: [{ name: 'Answer', value: 'Biscuit', type: 1 }],
    passwordHistory: [{ password: 'old', lastUsedDate: '2026-01-01T00:00:00.000Z' }],
    login: { uris: [{ uri: 'gas.example' }], username: 'u1', password: 'x', totp: 'JBSWY3DP' },
  },
  { type: 3, name: 'Visa', card: { number: '4111', expMonth: '3', expYear: '2029' } },
];

const ONE_PASSWORD_ITEM = {
  categoryUuid: '001',
  overview: { title: 'Gas', urls: [{ url: 'gas.example' }], tags: ['Bills'] },
  details: {
    loginFields: [{ designation: 'password', value: 'x' }],
    passwordHistory: [{ value: 'old', time: 1_700_000_000 }],
    sections: [
      {
        fields: [
          { id: 'since', value: { date: 86_400 } },
          { id: 'expiry', value: { monthYear: 202806 } },
        ],
      },
    ],
  },
};

const PROTON_PASS_ITEM = {
  state: 1,
  data: {
    type: 'login',
    metadata: { name: 'Gas', note: 'meter 44' },
    content: { itemUsername: 'u1', password: 'x', urls: ['gas.example'] },
    extraFields: [{ fieldName: 'Answer', type: 'hidden', data: { content: 'Biscuit' } }],
  },
};

export const JSON_SAMPLES = Object.entries({
  'Bitwarden JSON': { encrypted: false, folders: [{ id: 'f1', name: 'Bills' }], items: BITWARDEN_ITEMS },
  '1Password JSON': { accounts: [{ vaults: [{ attrs: { name: 'Shared' }, items: [ONE_PASSWORD_ITEM] }] }] },
  'Proton Pass JSON': { encrypted: false, vaults: { v1: { name: 'Personal', items: [PROTON_PASS_ITEM] } } },
  'Dashlane JSON': { AUTHENTIFIANT: [{ title: 'Gas', domain: 'gas.example', login: 'u1', password: 'x' }] },
});

/** Format name, importer name, text. */
export const TEXT_SAMPLES = [
  ['iCalendar', 'calendar', CALENDAR],
  ['vCard', 'contacts', VCARD],
  ['GEDCOM', 'tree', GEDCOM],
  ['Splitwise CSV', 'expenses', SPLITWISE_CSV],
  ['LastPass CSV', 'logins', LASTPASS_CSV],
  ['spreadsheet CSV', 'logins', 'Our logins\r\nTitle; User name; Password\r\nGas; u1; "p;x"\r\n'],
  [
    'KeePass 2 XML',
    'logins',
    `<KeePassFile><Root><Group>${formatEntry('&lt;x', `<History>${formatEntry('old')}</History>`)}</Group></Root></KeePassFile>`,
  ],
  ['KeePass 1 XML', 'logins', '<pwlist><pwentry><group tree="A">B</group><title>Gas</title></pwentry></pwlist>'],
  ...JSON_SAMPLES.map(([formatName, json]) => [formatName, 'logins', JSON.stringify(json)]),
];
