import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { anyTypedText, holds } from './testing/properties';
import {
  cleanIdentifier,
  cleanLine,
  cleanNote,
  dictionaryForm,
  hasBrokenCharacter,
  numberForm,
  searchForm,
  textLength,
} from './text';

test('length counts code points', () => {
  expect(['Ana', '林', '😀', 'e\u0301'].map(textLength)).toEqual([3, 1, 1, 2]);
});

test('only half of a surrogate pair is a broken character', () => {
  const texts = ['😀', 'a\ud83d', '\ude00a', '\ude00\ud83d'];
  expect(texts.map(hasBrokenCharacter)).toEqual([false, true, true, true]);
});

describe('a line', () => {
  test.each([
    "Siân O'Neill-Hart",
    'Siân O’Neill',
    'Sukarno',
    '王',
    'مريم',
    'محمد\u200cرضا',
    '👩\u200d🚒 Kim',
    '<i>Kim</i>',
  ])('keeps %s as typed', (name) => {
    expect(cleanLine(name)).toBe(name);
  });

  test.each([
    ['stray and no-break spaces', '  Zoë \u00a0Kim\u3000'],
    ['a decomposed accent', 'Zoe\u0308 Kim'],
    ['direction marks', '\u200e\u202aZoë \u2066Kim\u2069\u202c'],
    ['a line break', 'Zoë\r\nKim'],
    ['a tab', 'Zoë\tKim'],
    ['control characters', 'Zo\0ë \u0007 Kim\u007f'],
    ['a byte order mark and a soft hyphen', '\ufeffZo\u00adë Kim'],
  ])('loses %s', (_, typed) => {
    expect(cleanLine(typed)).toBe('Zoë Kim');
  });

  test('has no controls, direction marks or stray spaces, whatever was typed', () => {
    holds(
      fc.property(anyTypedText, (typed) => {
        const line = cleanLine(typed);
        expect(line).not.toMatch(/\p{Cc}|\p{Bidi_Control}|^\s|\s$|\s\s/u);
        expect(line).toBe(line.normalize('NFC'));
      }),
    );
  });
});

describe('a note', () => {
  test('keeps its inner layout', () => {
    expect(cleanNote(' Two things:\n\n\t1.  Keys\0 \n')).toBe('Two things:\n\n\t1.  Keys');
  });

  test.each(['\n', '\r\n', '\r', '\v', '\f', '\u0085', '\u2028', '\u2029'])(
    'reads %j as one line break',
    (lineBreak) => {
      expect(cleanNote(`Keys${lineBreak}Radio`)).toBe('Keys\nRadio');
    },
  );
});

describe.each([cleanLine, cleanNote, cleanIdentifier])('%o', (clean) => {
  test.each(['', ' \n\t', '\u200b\u2060', '\u200d', '\u3164', '\u2800', '\u0301', '\ufe0f'])(
    'finds nothing in %j',
    (typed) => {
      expect(clean(typed)).toBe('');
    },
  );

  test('changes nothing the second time, so the app and the server agree', () => {
    holds(fc.property(anyTypedText, (typed) => clean(clean(typed)) === clean(typed)));
  });
});

test.each([
  ['José Álvarez', 'jose al'],
  ['Nia O’Dara', "o'dara"],
  ['E-0142', 'Ｅ－０１４'],
  ['E-0142', '٠١٤٢'],
  ['Κώστας', 'ΚΩΣ'],
  ['Yıldız', 'YILDIZ'],
  ['İpek', 'ipek'],
  ['Strauß', 'strauss'],
  ['Łukasz Sørensen', 'lukasz sorensen'],
  ['Đặng', 'dang'],
  ['Lebœuf Kjær', 'leboeuf kjaer'],
  ['Ann\u2011Lee Keʻala', "ann-lee ke'ala"],
  ['أحمد', 'احمد'],
  ['مُحَمَّد', 'محمد'],
  ['فاطمة', 'فاطمه'],
  ['علي كريم', 'علی کریم'],
  ['محمد\u200cرضا', 'محمدرضا'],
  ['שָׂרָה', 'שרה'],
])('a search finds %s by "%s"', (stored, typed) => {
  expect(searchForm(stored)).toContain(searchForm(typed));
});

test('a password is looked up, and a number read, whatever the keyboard', () => {
  expect(dictionaryForm(' Ｐásswørd١ ')).toBe('password1');
  expect(numberForm('\u200f ١２.５ ')).toBe('12.5');
});
