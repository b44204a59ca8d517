const FULL_WIDTH_OFFSET = 0xfee0;
const PUNCTUATION: Record<string, string> = {
  '、': '.',
  '。': '.',
  '।': '.',
  '؟': '?',
  '،': ',',
  '【': '[',
  '】': ']',
  '–': '-',
  '—': '-',
};
// Full-width ASCII; Arabic, Persian and Devanagari digits; then PUNCTUATION.
const FOLDED_CHARACTERS = /([！-～])|([٠-٩۰-۹])|([०-९])|[、。।؟،【】–—]/g;

/** Maps other scripts' digits and punctuation to ASCII. Every offset stays valid in `text`. */
export function foldToAscii(text: string): string {
  return text.replace(
    FOLDED_CHARACTERS,
    (character, fullWidth, arabicDigit, devanagariDigit) => {
      const code = character.charCodeAt(0);
      if (fullWidth) {
        return String.fromCharCode(code - FULL_WIDTH_OFFSET);
      }
      if (arabicDigit) {
        return String(code % 16);
      }
      if (devanagariDigit) {
        return String(code - '०'.charCodeAt(0));
      }
      return PUNCTUATION[character] ?? character;
    },
  );
}

export function hasMatch(text: string, pattern: RegExp): boolean {
  return pattern.test(foldToAscii(text));
}

interface Extraction {
  /** The capture groups, folded to ASCII. One that did not take part is empty. */
  groups: string[];
  /** The original text without the match. */
  remainder: string;
}

export function extractMatch(text: string, pattern: RegExp): Extraction | null {
  const match = pattern.exec(foldToAscii(text));
  if (!match) {
    return null;
  }
  const endIndex = match.index + match[0].length;
  return {
    groups: match.slice(1).map(group => group ?? ''),
    remainder: (text.slice(0, match.index) + text.slice(endIndex)).trim(),
  };
}
