import { normalizeSearchText } from '../../utils/text';
import { isTrueFalseWord } from './annotations';
import type { Choice } from './choices';
import { extractMatch, foldToAscii } from './matching';
import { getLabelOrdinal, LABEL, type Token } from './tokens';

const LIST_SEPARATOR = /,? (?:and|y|et|und|и) | ?[,;&/+] ?/i;
const LONE_LABEL = new RegExp(
  `^(?:option )?[([]?(${LABEL}|\\d{1,2})[.)\\]]{0,2}$`,
  'i',
);
const LEADING_ANSWER = new RegExp(
  `^\\(?(${LABEL}|true|false)(?:[.):,]| -|(?= \\())`,
  'i',
);

interface ResolvedAnswer {
  values: string[];
  /** The text after the answer, as in "B - it has no nucleus". */
  comment: string;
}

/** Finds the options that an answer names, by their labels or by their text. */
export class AnswerResolver {
  private readonly valuesByOrdinal = new Map<number | null, string | null>();
  private readonly valuesByText = new Map<string, string | null>();
  private readonly values: Set<string>;

  constructor(
    choices: readonly Choice[],
    private readonly optionKind: Token['kind'] | undefined,
  ) {
    this.values = new Set(choices.map(choice => choice.value));
    for (const { value, ordinal } of choices) {
      addUniqueValue(this.valuesByOrdinal, ordinal, value);
      addUniqueValue(this.valuesByText, normalizeAnswer(value), value);
      if (isTrueFalseWord(value)) {
        addUniqueValue(this.valuesByText, value.charAt(0).toLowerCase(), value);
      }
    }
  }

  /** Returns null when `text` names no option, or is ambiguous. */
  resolveAnswer(text: string): ResolvedAnswer | null {
    const foldedText = foldToAscii(text);
    const candidateLists = [
      [text],
      foldedText.split(LIST_SEPARATOR),
      // "A C", "A、C" and "AC".
      /^[A-H](?:[ .]?[A-H]){1,7}$/.test(foldedText)
        ? [...foldedText.replace(/[ .]/g, '')]
        : [text],
    ];
    for (const parts of candidateLists) {
      const values = parts.map(part => this.findValue(part));
      if (values.every(value => value !== null)) {
        return { values, comment: '' };
      }
    }
    return this.resolveCommentedAnswer(text);
  }

  private resolveCommentedAnswer(text: string): ResolvedAnswer | null {
    const match = extractMatch(text, LEADING_ANSWER);
    const value = match && this.findValue(match.groups[0] ?? '');
    if (!value) {
      return null;
    }
    // In "B) Rome" the text can name another option, and in "B, Z" one that does not exist.
    const isContradictory =
      this.findByText(match.remainder) !== null ||
      /^\(?\S(?:$|[,.)])/.test(match.remainder);
    return isContradictory
      ? null
      : { values: [value], comment: match.remainder };
  }

  /** Reads "B", "Paris" or "B) Paris". A printed label wins over an option with that text. */
  private findValue(text: string): string | null {
    const value =
      this.optionKind === 'lettered' || this.optionKind === 'numbered'
        ? (this.findByLabel(text) ?? this.findByText(text))
        : (this.findByText(text) ?? this.findByLabel(text));
    if (value !== null) {
      return value;
    }
    const [, label = '', rest = ''] = /^(\S+?):? (?:- )?(.+)$/.exec(text) ?? [];
    const labeledValue = this.findByLabel(label);
    return labeledValue === this.findByText(rest) ? labeledValue : null;
  }

  private findByLabel(text: string): string | null {
    const label = extractMatch(text, LONE_LABEL)?.groups[0] ?? '';
    const ordinal =
      getLabelOrdinal(label) ??
      (this.optionKind === 'numbered' ? Number(label) : null);
    return this.valuesByOrdinal.get(ordinal) ?? null;
  }

  private findByText(text: string): string | null {
    return this.values.has(text)
      ? text
      : (this.valuesByText.get(normalizeAnswer(text)) ?? null);
  }
}

/** A key that two different values share maps to null. */
function addUniqueValue<Key>(
  valuesByKey: Map<Key, string | null>,
  key: Key,
  value: string,
): void {
  const isShared = valuesByKey.has(key) && valuesByKey.get(key) !== value;
  valuesByKey.set(key, isShared ? null : value);
}

function normalizeAnswer(text: string): string {
  return normalizeSearchText(text).replace(/^["(*]|[")*]?\.?$/g, '');
}
