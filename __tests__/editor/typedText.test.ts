import { splitListText } from '../../src/editor/typedText';

test.each([
  ['Red\r\nGreen\u2028Blue', ['Red', 'Green', 'Blue']],
  ['• Red\n• Green', ['Red', 'Green']],
  ['- 5\n5', ['- 5', '5']],
  ['-1\n-2', ['-1', '-2']],
])('splits the pasted text %j', (text, expectedLines) => {
  expect(splitListText(text)).toEqual(expectedLines);
});
