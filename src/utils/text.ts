// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks.
const DIACRITICS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]/g;

// Characters that Unicode decomposition leaves unchanged.
const FOLDED_CHARACTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(
  `[${Object.keys(FOLDED_CHARACTERS).join('')}]`,
  'g',
);

/** Removes the differences of case, accents and quote style. */
export function foldCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(
      FOLDED_CHARACTER_PATTERN,
      match => FOLDED_CHARACTERS[match] ?? match,
    );
}

/** Removes the differences that a search ignores: case, accents, quote style and spacing. */
export function normalizeSearchText(text: string): string {
  return foldCharacters(text).replace(/\s+/g, ' ').trim();
}

const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats "1 question" or "1,200 questions". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
