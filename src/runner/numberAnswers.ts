// The digit zero of Arabic, Persian, Devanagari, Bengali, Thai and full-width text.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const DECIMAL_COMMA_PATTERN = /^[+-]?(\d*|\d{1,3}([ .']\d{3})+),\d+$/;
const GROUPED_PATTERN = /^[+-]?\d{1,3}([ ,']\d{3})+(\.\d+)?$/;

/** Replaces the digits of other scripts with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(
      candidate => codePoint >= candidate && codePoint <= candidate + 9,
    );
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** True for "1,234", whose comma is either a decimal or a thousands separator. */
export function hasAmbiguousComma(text: string): boolean {
  return AMBIGUOUS_COMMA_PATTERN.test(text);
}

/** Rewrites a number as Google reads it: "1,5" as "1.5", and "1 200" as "1200". */
export function normalizeNumber(typedText: string): string {
  const text = normalizeDigits(typedText.normalize('NFKC'))
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/\u066b/g, '.');
  if (hasAmbiguousComma(text)) {
    return text;
  }
  if (DECIMAL_COMMA_PATTERN.test(text)) {
    return text.replace(/[ .']/g, '').replace(',', '.');
  }
  return GROUPED_PATTERN.test(text) ? text.replace(/[ ,']/g, '') : text;
}

/** Returns null unless `text` is a plain decimal number. */
export function parseNumber(text: string): number | null {
  return NUMBER_PATTERN.test(text) ? Number(text) : null;
}
