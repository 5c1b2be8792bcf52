import { sql, type Kysely } from 'kysely';

import type { Engine } from '../engine';

// These repeat the text rules as they were when this migration was released, so that a later
// change to the rules cannot change what it does. Do not update them.

const digitZeros = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0x1040, 0xff10];
const visible = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;
const optionalMarks = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f\u0670]|\u0640/g;
const emailShape =
  /^[^\s@.,;:<>()[\]"“”\\]+(\.[^\s@.,;:<>()[\]"“”\\]+)*@[\p{L}\p{M}\d_-]+(\.[\p{L}\p{M}\d_-]+)+$/u;

// prettier-ignore
const plainLetters: Record<string, string> = {
  đ: 'd', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe', ς: 'σ',
  '\u06cc': '\u064a', '\u0649': '\u064a', '\u06a9': '\u0643', '\u0629': '\u0647',
};

function plainDigit(character: string): string {
  const values = digitZeros.map((zero) => character.charCodeAt(0) - zero);
  return String(values.find((value) => value >= 0 && value <= 9) ?? character);
}

function clean(typed: string): string {
  const line = typed
    .replace(/[\u0660-\uff19]/g, plainDigit)
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u00b4\u02bb\u02bc\u2018\u2019\u2032]/g, "'")
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\s\u0085]/g, ' ')
    .replace(/\p{Cc}/gu, '')
    .replace(/ {2,}/g, ' ')
    .trim()
    .normalize('NFC');
  return visible.test(line) ? line : '';
}

const fold = (text: string) =>
  clean(text)
    .normalize('NFKD')
    .replace(optionalMarks, '')
    .toUpperCase()
    .toLowerCase()
    .replace(/[^ -~]/g, (letter) => plainLetters[letter] ?? letter);

function cleanEmail(stored: string): string | undefined {
  const address = clean(stored)
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/^mailto:/, '');
  return Array.from(address).length <= 254 && emailShape.test(address) ? address : undefined;
}

type User = Record<'id' | 'email' | 'fullName' | 'employeeNo' | 'department', string>;

/** Typed text is folded further than at first, so what was stored must be folded again to match. */
export async function widerMatching<Tables>(db: Kysely<Tables>, engine: Engine): Promise<void> {
  const text = sql.raw(engine === 'sqlite' ? 'text' : 'text collate "C"');
  await sql`alter table users add column "numberKey" ${text} not null default ''`.execute(db);

  const { rows: users } = await sql<User>`
    select id, email, "fullName", "employeeNo", department from users`.execute(db);
  const taken = new Set(users.map((user) => user.email));
  for (const { id, email, fullName, employeeNo, department } of users) {
    const cleaned = cleanEmail(email);
    // Of two spellings of one address, the second is left for the admin to correct.
    const address = cleaned === undefined || taken.has(cleaned) ? email : cleaned;
    taken.add(address);
    await sql`
      update users set
        "sortName" = ${Array.from(fold(fullName)).slice(0, 200).join('')},
        "searchText" = ${[fullName, employeeNo, department].map(fold).join(' ')},
        "numberKey" = ${clean(employeeNo).toUpperCase()},
        email = ${address}
      where id = ${id}`.execute(db);
  }

  await sql`create index "usersByNumber" on users ("orgId", "numberKey")`.execute(db);
}
