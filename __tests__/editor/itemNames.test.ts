import { quoteItemTitle } from '../../src/editor/itemNames';
import { buildQuestion } from '../support/formBuilders';

test.each([
  ['Your name', '“Your name”'],
  ['Your full address', '“Your full…”'],
  ['Which organelle?', '“Which…”'],
  ['Photosynthesis', '“Photosynth…”'],
])('quotes the title %j within 10 characters', (title, expectedText) => {
  expect(quoteItemTitle(buildQuestion({ title }), 10)).toBe(expectedText);
});
