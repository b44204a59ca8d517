import { formatCount, normalizeSearchText } from '../../src/utils/text';

test.each([
  ['André', 'andre'],
  ['SØREN', 'soren'],
  ['O’Brien', "o'brien"],
  ['  Straße\u00a0 5 ', 'strasse 5'],
  ['İPEK', 'ipek'],
  ['Ｆｏｒｍ', 'form'],
])('normalizes %j to %j for search', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each([
  [1, '1 answer'],
  [1200, '1,200 answers'],
])('formats a count of %d as %j', (count, expected) => {
  expect(formatCount(count, 'answer')).toBe(expected);
});
