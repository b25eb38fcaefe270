const cursorOf = (key: unknown) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');
const ID = '00000000-0000-4000-8000-000000000000';

export const WRONG_TYPES = [
  undefined,
  null,
  true,
  0,
  'x',
  [],
  [null],
  [[]],
  {},
  { toString: 1, length: 1e9 },
];

const TEXTS = [
  ...[
    '',
    ' ',
    'a\0b',
    '\0',
    'ab\ud800',
    '\udc00\udc00',
    '\u202e\u200b\ufeff',
    'a\r\nX: y',
    '🏃'.repeat(15),
  ],
  ...[
    `%_\\'";--`,
    '\\',
    '{"a"}',
    '<svg/>&',
    '__proto__',
    'İß\ufdfa'.repeat(8),
    'e\u0301'.repeat(10),
    'x'.repeat(3000),
  ],
];

const NUMBERS = [
  ...[
    0,
    -1,
    0.5,
    5e-324,
    90,
    -90,
    180,
    -180,
    2 ** 31,
    -(2 ** 31) - 1,
    2 ** 53 - 1,
    8.64e15,
    1e21,
    1e308,
    -1e308,
  ],
  ...[JSON.rawJSON('1e999'), JSON.rawJSON('-0'), 'NaN', 'Infinity', '0x10'],
];

const DAYS = [
  '0000-01-01',
  '0001-01-01',
  '0099-12-31',
  '1582-10-10',
  '1969-12-31',
  '2027-02-30',
  '9999-12-31',
  '+275760-09-13',
  'infinity',
];

const TIMES = [
  ...DAYS.map(day => `${day}T23:30:00Z`),
  ...[
    '0001-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59.999-23:59',
    '2027-01-01T00:00:00.123456789Z',
    '2016-12-31T23:59:60Z',
    '2027-01-01T00:00',
  ],
];

const BY_NAME = {
  cursor: [
    ...[...DAYS.slice(0, 2), '9999-12-31'].map(day => [`${day}T00:00:00Z`, ID]),
    ...[-1, 1.5, 2 ** 53 - 1, 1e308].flatMap(n => [
      n,
      [n],
      [n, ID],
      [n, n, ID],
      [n, n, n, ID],
    ]),
    ...['\0', ['\0', ID], ['0000-01-01', '0000-01-01T00:00:00Z', ID], null, {}],
  ].map(cursorOf),
  bbox: [
    '-180,-90,180,90',
    '180,90,-180,-90',
    '179,0,-179,1',
    '0,0,0,0',
    '180,90,180,90',
    '0,0,5e-324,5e-324',
    '-1e308,-1e308,1e308,1e308',
    'NaN,0,1,1',
    ',,,',
    '1,2,3',
  ],
  timeZone: [
    'Mars/Olympus',
    '+23:59',
    '-00:01',
    'Etc/GMT+12',
    'Pacific/Kiritimati',
    'utc',
    'Z',
    'Factory',
    'Asia/Seoul\0',
  ],
  month: [
    '0000-01',
    '0001-01',
    '0099-12',
    '1900-01',
    '2027-00',
    '2027-13',
    '9999-12',
  ],
  day: DAYS,
  date: DAYS,
  opens: ['24:00', '23:59', '25:61', '0:0'],
  closes: ['00:00', '00:01', '24:01'],
  currency: ['XXX', 'ZZZ', 'krw', '€€€'],
  email: [
    'a@b',
    `${'a'.repeat(240)}@example.com`,
    'a\0@example.com',
    'İ@example.com',
  ],
  idToken: ['..', 'e30.e30.', 'bnVsbA.bnVsbA.x', 'eyJhbGciOiJub25lIn0.e30.'],
};

/** Values of the right type for this field: its own extremes first, and then those of its type. */
export function hardValues(
  name: string,
  schema,
  valid: unknown,
): [unknown[], unknown[]] {
  const own = Object.hasOwn(BY_NAME, name) ? BY_NAME[name] : [];
  if (schema.format === 'date-time') return [TIMES, TEXTS];
  if (schema.format === 'uuid')
    return [
      [ID, String(valid ?? ID).toUpperCase()],
      [ID.replace('4', '0'), `{${ID}}`, ...TEXTS],
    ];
  if (Array.isArray(valid))
    return [
      [
        [],
        valid.slice(0, 1),
        [...valid, ...valid],
        valid.toReversed(),
        valid.map(() => valid[0]),
      ],
      [],
    ];
  if (typeof valid === 'number' || /number|integer/.test(schema.type)) {
    const bounds = [schema.minimum, schema.maximum].filter(Number.isFinite);
    return [
      bounds,
      [...bounds.flatMap(bound => [bound - 1, bound + 1]), ...NUMBERS],
    ];
  }
  if (typeof valid === 'object' || /object|boolean/.test(schema.type))
    return [[], []];
  const longest = schema.maxLength
    ? ['한'.repeat(Math.min(schema.maxLength, 900))]
    : [];
  return [
    [...own, ...(schema.enum ?? ['a\0b', 'ab\ud800'])],
    [...longest, ...TEXTS],
  ];
}

const json = (body, headers = {}) => ({
  body,
  headers: { 'content-type': 'application/json', ...headers },
});

/** Whole bodies that are wrong, made from a valid one's text. */
export const badBodies = (text: string) => [
  ...[
    '',
    'null',
    '[]',
    '"x"',
    text.slice(0, -1),
    `\ufeff${text}`,
    '{"__proto__":{"id":1},"constructor":null}',
    '['.repeat(20_000),
  ].map(body => json(body)),
  json(Buffer.from([0x7b, 0x22, 0xff, 0xc0, 0x22, 0x3a, 0x31, 0x7d])),
  ...['gzip', 'br', 'deflate', 'zstd', 'rot13'].map(coding =>
    json(text, { 'content-encoding': coding }),
  ),
  ...[
    ...['utf-16', 'utf-7', 'utf-99', 'euc-kr', '"'].map(
      charset => `application/json; charset=${charset}`,
    ),
    ...[
      'text/plain',
      'application/x-www-form-urlencoded',
      'multipart/form-data; boundary=b',
      ';',
    ],
  ].map(type => json(text, { 'content-type': type })),
];

/** Multipart bodies that are wrong, made from a valid file. */
export function badUploads(file: Buffer) {
  const part = (disposition: string, content: Buffer | string = file) => [
    `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`,
    content,
    '\r\n',
  ];
  const form = (pieces, type = 'multipart/form-data; boundary=b') => ({
    body: Buffer.concat(pieces.flat().map(piece => Buffer.from(piece))),
    headers: { 'content-type': type },
  });
  const [named, end] = ['name="file"; filename="a"', '--b--\r\n'];
  const withField = (name: string, value: string) =>
    form([part(`name="${name}"`, value), part(named), end]);
  const spoilt = (at: number) => Buffer.from(file).fill(0xff, at, at + 4);
  return [
    form([part(named), end], 'multipart/form-data'),
    form([part(named), end], 'multipart/form-data; boundary=other'),
    form([part(named)]),
    form([end]),
    form(['--b\r\nno header\r\n\r\n', file, '\r\n', end]),
    form([part(named), part(named), end]),
    ...[
      'name="file"',
      'name="other"; filename="a"',
      'filename="a"',
      'name="__proto__"; filename="a"',
      'name="file"; filename="../\0"',
      `name="file"; filename*=x''%ff`,
    ].map(disposition => form([part(disposition), end])),
    ...[
      '',
      'text',
      file.subarray(0, 20),
      file.subarray(0, -20),
      spoilt(16),
      spoilt(file.length >> 1),
      Buffer.from(file.toString(), 'utf16le'),
    ].map(content => form([part(named, content), end])),
    ...['file', 'id', 'part', 'toString', '__proto__'].flatMap(name =>
      ['\0', '1e99', '9'].map(value => withField(name, value)),
    ),
  ];
}
