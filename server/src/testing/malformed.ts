import fc from 'fast-check';

const cursor = (text: string) => Buffer.from(text).toString('base64url');
const NO_SUCH_ID = '00000000-0000-0000-0000-000000000000';

/** JSON text that no JavaScript value would be written as. */
export class RawJson {
  constructor(readonly text: string) {}
}

// prettier-ignore
export const awkwardValues = [
  undefined, null, true, [], [[]], [null], ['a', 'b'], [0, 1, 2, 3, 4, 5, 6], {}, { toString: 1 },
  0, -1, 0.25, 2 ** 31, 2 ** 53, 1e308, 5e-324, 9998,
  ...['1e999', '-0', '9'.repeat(400), '['.repeat(9000) + ']'.repeat(9000)].map((text) => new RawJson(text)),
  '', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\uffff', '\u202e\u200b', '%', '\\', "'; --", '$1 ?', '../..',
  'constructor', '__proto__', 'NaN', '0x10', '١٢', 'x'.repeat(5000), '\ufdfa'.repeat(100), '😀'.repeat(100),
  '\ufdfa'.repeat(12) + '@example.org', 'a\0@example.org', '+999 1', '+44' + '7'.repeat(90),
  '2027-02-29', '2027-13-01', '0000-01-01', '1900-01-01', '9998-12-31', '9999-12-31', '+275760-09-13',
  '0000-01-01T00:00:00+23:59', '2000-01-01T00:00:00Z', '2999-12-31T23:59:59Z', '9999-12-31T23:59:59-23:59',
  '2027-02-30T08:00:00Z', '2027-05-01T23:59:60Z', '2027-05-01T08:00:00+99:99', 'Mars/Olympus', '+05:30', 'Etc/GMT-14',
  NO_SUCH_ID, `${NO_SUCH_ID}\0`,
  ...['', '\0', '~', '2027-02-30', '😀'.repeat(600)].map((key) => cursor(`${NO_SUCH_ID} ${key}`)),
];

export const anyValue = fc.oneof(
  fc.constantFrom(...awkwardValues),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.array(fc.nat(0xffff)).map((units) => String.fromCharCode(...units)),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.string({ unit: 'binary' }).map((key) => cursor(`${NO_SUCH_ID} ${key}`)),
);

export function toJson(value: unknown): string | undefined {
  const raw = [];
  const marked = JSON.stringify(value, (_, v) =>
    v instanceof RawJson ? `<raw ${raw.push(v.text)}>` : v,
  );
  return marked?.replace(/"<raw (\d+)>"/g, (_, place) => raw[place - 1]);
}

/** Percent-encodes a value. Half a surrogate pair becomes the bytes that UTF-8 forbids. */
export function toAddressPart(value: unknown): string {
  const text = typeof value === 'string' ? value : (toJson(value) ?? '');
  return Array.from(text, (c) => (c.isWellFormed() ? encodeURIComponent(c) : '%ED%A0%80')).join('');
}

// prettier-ignore
export const awkwardHeaders = {
  authorization: ['', 'Bearer', 'Bearer \xff', 'Basic Og==', `Bearer ${'x'.repeat(8000)}`],
  'content-type': ['', ';', 'text/plain', 'application/json; charset=utf-16', 'multipart/form-data',
    'multipart/form-data; boundary=', 'multipart/form-data; boundary="', `multipart/form-data; boundary=${'x'.repeat(300)}`, 'multipart/form-data-x; boundary=edge'],
  'content-length': ['0', '1', '99999999999999999999'],
  'content-encoding': ['gzip'],
  'accept-encoding': [';q=', 'br;q=x, *;q=0'],
  'idempotency-key': ['\xff', 'k'.repeat(256)],
  'x-forwarded-for': ['', ',,', 'not an address'],
  range: ['bytes=9999999-', 'bytes=-', 'x'],
  'if-match': ['"x"'],
  'if-unmodified-since': ['x', 'Thu, 01 Jan 1970 00:00:00 GMT'],
};

/** The bytes with a stretch cut out or replaced, or with their end missing. */
export const damaged = (bytes: Buffer) =>
  fc
    .tuple(
      // A form's own syntax is in its first bytes.
      fc.oneof(fc.nat(Math.min(bytes.length, 120)), fc.nat(bytes.length)),
      fc.oneof(fc.nat(8), fc.constant(bytes.length)),
      fc.oneof(
        fc.uint8Array({ maxLength: 4 }),
        fc.constantFrom('\r\n', '"', '\r\n--edge\r\n', '\r\n--edge--', '\\u0000'),
      ),
    )
    .map(([at, cut, added]) =>
      Buffer.concat([bytes.subarray(0, at), Buffer.from(added), bytes.subarray(at + cut)]),
    );
