/** A non-empty line with single spaces. Patterns rely on that spacing to run in linear time. */
export interface Line {
  text: string;
  /** The index of the pasted line that it starts on. */
  sourceIndex: number;
  indentWidth: number;
  followsBlankLine: boolean;
}

const FILL_IN_BLANK = '_____';

const TAB_SPACES = '    ';
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// Soft hyphens, zero-width spaces, direction marks, byte order marks and image placeholders.
const INVISIBLE_CHARACTERS =
  /\u00ad(?:\r?\n)?|[\0\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\ufffc]/g;
const LIGATURES = /[\ufb00-\ufb06]/g;
const LONG_BLANK = /_{5,}|\.{6,}|…{2,}/g;
const MARKDOWN_HEADING = /^#{1,6} (?!of )/;
const HORIZONTAL_RULE = /^[-–—_=*. ]{3,}$/;

export function splitLines(pastedText: string): Line[] {
  const lines: Line[] = [];
  let followsBlankLine = true;
  pastedText
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LIGATURES, ligature => ligature.normalize('NFKC'))
    .replace(LONG_BLANK, FILL_IN_BLANK)
    .split(LINE_BREAK)
    .forEach((rawText, sourceIndex) => {
      const text = rawText
        .replace(/\s+/g, ' ')
        .trim()
        .replace(MARKDOWN_HEADING, '');
      const isBlank = text === '' || HORIZONTAL_RULE.test(text);
      if (!isBlank) {
        const indentWidth = rawText.replace(/\t/g, TAB_SPACES).search(/\S/);
        lines.push({ text, sourceIndex, indentWidth, followsBlankLine });
      }
      followsBlankLine = isBlank;
    });
  // In double-spaced text, a blank line separates nothing.
  return lines.every(line => line.followsBlankLine)
    ? lines.map(line => ({ ...line, followsBlankLine: false }))
    : lines;
}
