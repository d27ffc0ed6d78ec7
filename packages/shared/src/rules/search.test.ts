import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findMentions, matchesName } from './names';
import { matchTerms, termsOf } from './search';
import { foldWord, wordsOf } from './words';

const marked = ({ text, highlights }) => highlights.map(([start, end]) => text.slice(start, end));
const matches = (query: string, body: string) =>
  matchTerms(termsOf(query), { body })?.flatMap(marked);

test.each([
  ['tax return', 'my_tax-return 2026.txt', ['tax', 'return']],
  ['hotel reserv', 'Réservation Hôtel.pdf', ['Réservation', 'Hôtel']],
  ['cafe\u0301', 'CAFÉ', ['CAFÉ']],
  ['lodz', 'w Łódź', ['Łódź']],
  ['soren', 'Søren', ['Søren']],
  ['οδος', 'ΟΔΟΣ', ['ΟΔΟΣ']],
  ['ΟΔΟΣ', 'οδόστρωμα', ['οδόστρωμα']],
  ['strasse', 'Straße STRAẞE', ['Straße', 'STRAẞE']],
  ['istanbul isik', 'İSTANBUL ışık', ['İSTANBUL', 'ışık']],
  ['счет', 'Счёт', ['Счёт']],
  ['احمد 12', 'أَحْمَـد ١٢', ['أَحْمَـد', '١٢']],
  ['שלום', 'שָׁלוֹם', ['שָׁלוֹם']],
  ["mum's cake", 'Mum’s cake', ['Mum’s', 'cake']],
  ['mums cake', "Mum's cake", ["Mum's", 'cake']],
  ['hotel', "à l'hôtel", ['hôtel']],
  ['wifi', 'Wi-Fi', ['Wi-Fi']],
  ['2490 ticket', 'TrainTickets BA2490', ['Tickets', '2490']],
  ['１００', '100%', ['100']],
  ['火车票', '我买了明天的火车票和酒店', ['火车票']],
  ['ちけっと', '新幹線のﾁｹｯﾄをｶﾊﾞﾝに', ['ﾁｹｯﾄ']],
  ['pdf', '请看PDF文件', ['PDF']],
  ['여행', '가족여행을'.normalize('NFD'), ['여행'.normalize('NFD')]],
  ['🎂', 'Happy birthday🎂🎉', ['🎂']],
  ["a & !b:* | 'c'", 'c b a', ['c', 'b', 'a']],
])('%s finds %s', (query, body, words) => {
  expect(matches(query, body)).toEqual(words);
});

test.each([
  ['tick train', 'train tickets'],
  ['ticket', 'sticket'],
  ['火车票', '火车的车票'],
  ['काम', 'कम'],
  ['%', '100%'],
])('%s does not find %s', (query, body) => {
  expect(matches(query, body)).toBeUndefined();
});

test('a snippet shows where most of the words are together', () => {
  const filler = 'and so on '.repeat(30);
  const body = `The gate is green ${filler}the gate code is 4471 ${filler}`;
  const [snippet] = matchTerms(termsOf('code gate'), { body });
  expect(snippet.text).toMatch(/^….{0,36}gate code is 4471.*…$/);
  expect(marked(snippet)).toEqual(['gate', 'code']);
});

const anyText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(..."aZ 1-_'’\\éÉßẞıİΣςᾳŁøǅﬁ½™أَـ火车票のカｶﾞ한ำ\u0301\u200d\n"),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
});
const seeded = { seed: 14, numRuns: 500 };

test('folding ignores letter case and Unicode form, and leaves nothing that a query must quote', () => {
  const holds = fc.property(anyText, (text) => {
    for (const { written, folded } of wordsOf(text)) {
      const forms = [
        folded,
        written.toUpperCase(),
        written.toLowerCase(),
        written.normalize('NFD'),
      ];
      expect(new Set(forms.map(foldWord))).toEqual(new Set([folded]));
      expect(folded).not.toMatch(/[\s'\\]/);
    }
  });
  fc.assert(holds, seeded);
});

test('a text is found by its own words in reverse, with marks in order inside the snippet', () => {
  const holds = fc.property(anyText, (body) => {
    const words = wordsOf(body).map(({ written }) => written);
    fc.pre(words.length > 0);
    const [{ text, highlights }] = matchTerms(termsOf(words.reverse().join(' ')), { body });
    const edges = [0, ...highlights.flat(), text.length];
    expect(edges.length).toBeGreaterThan(2);
    expect(edges).toEqual(edges.toSorted((a, b) => a - b));
  });
  fc.assert(holds, seeded);
});

test('a name is found by any part of its words', () => {
  const found = (typed) =>
    ['Søren Łuk', "O'Brien", '王小明'].filter((name) => matchesName(name, typed));
  expect(['luk sor', 'OBRI', '小明', 'x'].map(found)).toEqual([
    ['Søren Łuk'],
    ["O'Brien"],
    ['王小明'],
    [],
  ]);
  expect(found('')).toHaveLength(3);
});

test.each([
  ['@ann lee, and @Ann’s dog', ['@ann lee', '@Ann']],
  ['(@SOREN) @Strauss!', ['@SOREN', '@Strauss']],
  ['你好@王明你来吗', ['@王明']],
  ['@Anna @Ann-Marie me@ann.org example.org/@Ann', []],
])('%s mentions %j', (text, mentions) => {
  const people = ['Ann', 'Ann Lee', 'Søren', 'Strauß', '王明'].map((name) => ({ id: name, name }));
  const found = findMentions(text, people);
  expect(found.map(({ start, end }) => text.slice(start, end))).toEqual(mentions);
});
