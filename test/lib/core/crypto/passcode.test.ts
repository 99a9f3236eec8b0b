import fc from 'fast-check';

import { generatePasscode, normalizePasscode } from '@/lib/core/crypto/passcode';
import { createPasscodeSchema } from '@/lib/core/crypto/passcodeForm';
import { translateText } from '@/lib/i18n';

test.each([
  [[42], '000042'],
  [[4_293_999_999], '999999'],
  [[4_294_000_000, 2 ** 32 - 1, 7_123_456], '123456'],
])('generatePasscode discards the samples that would bias it: %j gives %s', (samples, expected) => {
  expect(generatePasscode({ getRandomValues: () => Uint32Array.of(samples.shift()) })).toBe(expected);
});

test.each([
  '048 213',
  ' 048213\n',
  '0 4 8 2 1 3',
  '048-213',
  '048–213',
  '048.213',
  '048\u00A0213',
  '\u202A048213\u202C',
  '０４８２１３',
  '٠٤٨٢١٣',
  '۰۴۸۲۱۳',
])('normalizePasscode reads %j as 048213', (typedText) =>
  expect(normalizePasscode(typedText)).toBe('048213'),
);

test.each([
  ['  blue  wren sings ', 'blue wren sings'],
  ['Mum’s “blue” wren — 1', 'Mum\'s "blue" wren - 1'],
  ['wren -- at dawn', 'wren - at dawn'],
  ['cafe\u0301 au lait!', 'café au lait!'],
  ['1234 5678 9012', '1234 5678 9012'],
])('normalizePasscode reads the passphrase %j as %j', (typedText, expected) => {
  expect(normalizePasscode(typedText)).toBe(expected);
});

test('normalizePasscode is idempotent, because both the form and the container apply it', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }).map(normalizePasscode),
      (text) => normalizePasscode(text) === text,
    ),
    { numRuns: 1000 },
  );
});

test.each([
  ['passcode', '048 213', undefined],
  ['passcode', '04821', 'The passcode has 6 digits.'],
  ['passcode', 'O48213', 'The passcode has 6 digits.'],
  ['passphrase', 'twelve chars', undefined],
  ['passphrase', '  eleven char  ', 'A passphrase has at least 12 characters.'],
])('the %s schema validates %j with the error %j', (kind, passcode, expectedMessage) => {
  expect(createPasscodeSchema(kind, translateText).safeParse({ passcode }).error?.issues[0].message).toBe(
    expectedMessage,
  );
});
