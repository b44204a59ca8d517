import { buildCsvFileName } from '../../src/responses/csv';
import { setTimeZone } from '../support/timeZone';

describe('the file name', () => {
  const nowMs = Date.parse('2026-03-01T20:00:00Z');

  test.each([
    ['Club signup!', 'club-signup'],
    ['Zoë’s café', 'zoës-café'],
    ['调查 3/4', '调查-3-4'],
    ['🎉', 'form'],
    ['❤️', 'form'],
    ['../..', 'form'],
  ])('for the title %j starts with %j', (title, slug) => {
    setTimeZone('UTC');

    expect(buildCsvFileName(title, nowMs)).toBe(`${slug}-2026-03-01.csv`);
  });

  test('has the local date', () => {
    setTimeZone('Pacific/Auckland');

    expect(buildCsvFileName('Quiz', nowMs)).toBe('quiz-2026-03-02.csv');
  });

  test('fits in 255 bytes', () => {
    expect(
      Buffer.byteLength(buildCsvFileName('𠀀'.repeat(300))),
    ).toBeLessThanOrEqual(255);
  });
});
