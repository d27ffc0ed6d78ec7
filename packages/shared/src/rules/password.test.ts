import fc from 'fast-check';
import { expect, test } from 'vitest';
import { passwordChecklist, passwordProblem } from './password';

const unmet = (password: string, email = '') =>
  passwordChecklist(password, email)
    .filter(({ met }) => !met)
    .map(({ label }) => label);

test('"abc" leaves four items unmet', () => {
  expect(unmet('abc')).toEqual([
    'At least 12 characters',
    'Upper and lower case',
    'A digit',
    'A symbol',
  ]);
});

test.each([
  ['Abcdefghij1!', []],
  ['Пароль-на-даче-7', []],
  ['Abcdefghij1🎉', []],
  ['Abcdefghi1🎉', ['At least 12 characters']],
  ['ABCDEFGHIJ1!', ['Upper and lower case']],
  ['Abcdefghijk!', ['A digit']],
  ['Abcde fghij 1', ['A symbol']],
])('%s lacks %j', (password, labels) => {
  expect(unmet(password)).toEqual(labels);
  expect(passwordProblem(password, '') === null).toBe(labels.length === 0);
});

test('the email is no password, in any letter case', () => {
  expect(unmet('Ann.Lee1@Example.org', ' ann.lee1@example.org ')).toEqual([
    'Not the same as your email',
  ]);
});

test('the verdict does not depend on how accents are encoded', () => {
  const password = fc.string({ unit: fc.constantFrom(...'éÅñ한aZ7!'), maxLength: 16, size: 'max' });
  const property = fc.property(password, (typed) => {
    expect(unmet(typed.normalize('NFD'))).toEqual(unmet(typed));
  });
  fc.assert(property, { seed: 1 });
});
