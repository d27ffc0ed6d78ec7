import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accountEndpoints } from './accounts';
import { distinctIds, instant, requiredLine, requiredText, verbatimText } from './fields';
import { groupEndpoints } from './groups';

const problem = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test('text is kept as typed exactly when it fits, counted in code points', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 10 }), (text) => {
    const fits = [...text].length <= 5 && !text.includes('\0');
    expect(verbatimText('Text', 5).safeParse(text).data).toBe(fits ? text : undefined);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  [' \n', 'The name is required'],
  [undefined, 'The name is required'],
  ['abcdef', 'The name can have at most 5 characters'],
  ['a\0', "The name contains a character that can't be stored"],
  ['a\ud83c', "The name contains a character that can't be stored"],
  ['  abcde  ', undefined],
])('required text %j gives %s', (value, message) => {
  expect(problem(requiredText('The name', 5), value)).toBe(message);
});

test.each([
  ['Ann\r\nLee', 'Ann Lee'],
  ['\tAnn\u00a0 Lee ', 'Ann Lee'],
  ['👩‍👩‍👧', '👩‍👩‍👧'],
  ['\u200b \u200e', 'The name is required'],
  ['Ann\0', "The name contains a character that can't be stored"],
])('the name %j gives %j', (typed, outcome) => {
  const name = requiredLine('The name', 7);
  expect(problem(name, typed) ?? name.parse(typed)).toBe(outcome);
});

test.each([
  ['\u202aAnn@Example.org\u202c ', 'ann@example.org'],
  ['ａｎｎ＠example.org', 'ann@example.org'],
  ['ann@Bücher.example', 'ann@xn--bcher-kva.example'],
  ['ann@example.org@bücher.example', undefined],
  ['ann@example.org\nBcc: ben@example.org', undefined],
])('the email address typed as %j is read as %j', (email, read) => {
  expect(accountEndpoints.requestReset.body.safeParse({ email }).data?.email).toBe(read);
});

test('ids that differ only in letter case are the same id', () => {
  const id = 'abcdef00-0000-4000-8000-000000000000';
  expect(problem(distinctIds('photos', 2), [id, id.toUpperCase()])).toBe(
    'The photos must all be different',
  );
});

test.each(['2030-01-01T12:00:00', '2030-02-30T12:00:00Z', '0001-01-01T00:00:00Z', 'tomorrow'])(
  '%s is not an instant',
  (value) => expect(instant.safeParse(value).success).toBe(false),
);

test.each(['acde-2345', ' ACDE 2345\n', 'ACDE–2345', 'ＡＣＤＥ２３４５', '\u200eACDE2345'])(
  'the invite code typed as %j is understood',
  (code) => expect(groupEndpoints.joinGroup.body.parse({ code })).toEqual({ code: 'ACDE2345' }),
);
