import { expect, test } from 'vitest';
import { completeMention, mentionQueryAt } from './mention-query';

test.each([
  ['@', { start: 0, typed: '' }],
  ['ask (@Ma', { start: 5, typed: 'Ma' }],
  ['你好@王', { start: 2, typed: '王' }],
  ['me@example', null],
  ['example.org/@ana', null],
  ['@Ana ', null],
  ['no mention', null],
])('at the end of %j the query is %j', (text, query) => {
  expect(mentionQueryAt(text, text.length)).toEqual(query);
});

test('choosing a name keeps the text after the caret', () => {
  const text = 'ask @ma about it';
  expect(completeMention(text, mentionQueryAt(text, 7), 'Ana María')).toEqual({
    text: 'ask @Ana María about it',
    caret: 15,
  });
});
