const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/;
const LEADING_BULLET = /^\s*[•◦▪●*-]\s+/;

/** Trims `text` and joins its lines, because Google refuses a line break in a title or label. */
export function convertToSingleLine(text: string): string {
  return text
    .split(LINE_BREAKS)
    .map(line => line.trim())
    .filter(Boolean)
    .join(' ');
}

/** Splits pasted text into lines. The bullets of a list are removed when every line has one. */
export function splitListText(text: string): string[] {
  const lines = text.split(LINE_BREAKS);
  const filledLines = lines.filter(line => line.trim() !== '');
  const isBulletList =
    filledLines.length > 1 &&
    filledLines.every(line => LEADING_BULLET.test(line));
  return isBulletList
    ? lines.map(line => line.replace(LEADING_BULLET, ''))
    : lines;
}
