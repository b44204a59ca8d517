import { RE2JS } from 're2js';
import { logError } from '../utils/logging';
import { formatCount } from '../utils/text';
import { parseNumber } from './numberAnswers';
import type { ValidationRule } from './responderRules';

const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;
const URL_PATTERN = /^([a-z]+:\/\/)?[^\s./?#@]+(\.[^\s./?#@]+)+([/?#]\S*)?$/i;

interface RuleDefinition {
  /** `values` holds every value of the answer, and at least one. */
  isSatisfied: (values: string[], ruleArguments: string[]) => boolean;
  formatMessage: (ruleArguments: string[]) => string;
}

function defineNumberRule(
  description: string,
  isSatisfied: (value: number, first: number, second: number) => boolean,
): RuleDefinition {
  return {
    isSatisfied: ([text = ''], [first, second]) => {
      const value = parseNumber(text);
      return (
        value !== null && isSatisfied(value, Number(first), Number(second))
      );
    },
    formatMessage: bounds =>
      `Enter ${[description, bounds.join(' and ')].join(' ').trim()}.`,
  };
}

function defineTextRule(
  formatMessage: (argument: string) => string,
  isSatisfied: (text: string, argument: string) => boolean,
): RuleDefinition {
  return {
    isSatisfied: ([text = ''], [argument = '']) => isSatisfied(text, argument),
    formatMessage: ([argument = '']) => formatMessage(argument),
  };
}

/** RE2 is Google's pattern syntax. Unlike RegExp, it matches in time linear in the text. */
function definePatternRule(
  isSatisfied: (pattern: RE2JS, text: string) => boolean,
): RuleDefinition {
  return defineTextRule(
    () => 'This isn’t in the format that the form asks for.',
    (text, source) => {
      try {
        return isSatisfied(RE2JS.compile(source), text);
      } catch (error) {
        // No answer could pass an invalid pattern, so Google judges it on delivery.
        logError('compilePattern', error);
        return true;
      }
    },
  );
}

function defineSelectionRule(
  description: string,
  isSatisfied: (selectedCount: number, limit: number) => boolean,
): RuleDefinition {
  return {
    isSatisfied: (values, [limit]) => isSatisfied(values.length, Number(limit)),
    formatMessage: ([limit]) =>
      `Choose ${description} ${formatCount(Number(limit), 'option')}.`,
  };
}

const RULE_DEFINITIONS: Record<ValidationRule['type'], RuleDefinition> = {
  numberGreaterThan: defineNumberRule(
    'a number greater than',
    (value, bound) => value > bound,
  ),
  numberAtLeast: defineNumberRule(
    'a number of at least',
    (value, bound) => value >= bound,
  ),
  numberLessThan: defineNumberRule(
    'a number less than',
    (value, bound) => value < bound,
  ),
  numberAtMost: defineNumberRule(
    'a number of at most',
    (value, bound) => value <= bound,
  ),
  numberEqual: defineNumberRule(
    'the number',
    (value, bound) => value === bound,
  ),
  numberNotEqual: defineNumberRule(
    'a number other than',
    (value, bound) => value !== bound,
  ),
  numberBetween: defineNumberRule(
    'a number between',
    (value, low, high) => value >= low && value <= high,
  ),
  numberNotBetween: defineNumberRule(
    'a number that isn’t between',
    (value, low, high) => value < low || value > high,
  ),
  number: defineNumberRule('a number', Number.isFinite),
  wholeNumber: defineNumberRule('a whole number', Number.isInteger),
  textContains: defineTextRule(
    part => `Your answer must include “${part}”.`,
    (text, part) => text.includes(part),
  ),
  textNotContains: defineTextRule(
    part => `Your answer can’t include “${part}”.`,
    (text, part) => !text.includes(part),
  ),
  email: defineTextRule(
    () => 'Enter an email address, like name@example.com.',
    text => EMAIL_PATTERN.test(text),
  ),
  url: defineTextRule(
    () => 'Enter a web address, like https://example.com.',
    text => URL_PATTERN.test(text),
  ),
  patternContains: definePatternRule((pattern, text) => pattern.test(text)),
  patternNotContains: definePatternRule((pattern, text) => !pattern.test(text)),
  patternMatches: definePatternRule((pattern, text) => pattern.matches(text)),
  patternNotMatches: definePatternRule(
    (pattern, text) => !pattern.matches(text),
  ),
  // Whether Google counts an emoji once or twice is unknown, so each limit takes the stricter count.
  lengthAtMost: defineTextRule(
    limit => `Use at most ${formatCount(Number(limit), 'character')}.`,
    (text, limit) => text.length <= Number(limit),
  ),
  lengthAtLeast: defineTextRule(
    limit => `Use at least ${formatCount(Number(limit), 'character')}.`,
    (text, limit) => Array.from(text).length >= Number(limit),
  ),
  selectAtLeast: defineSelectionRule(
    'at least',
    (count, limit) => count >= limit,
  ),
  selectAtMost: defineSelectionRule(
    'at most',
    (count, limit) => count <= limit,
  ),
  selectExactly: defineSelectionRule(
    'exactly',
    (count, limit) => count === limit,
  ),
  onePerColumn: {
    isSatisfied: columns => new Set(columns).size === columns.length,
    formatMessage: () => 'Use each choice in one row only.',
  },
};

/** Returns the message of the first rule that `values` break, in the owner's words if given. */
export function getRuleError(
  rules: readonly ValidationRule[],
  values: string[],
): string | null {
  for (const rule of rules) {
    const { isSatisfied, formatMessage } = RULE_DEFINITIONS[rule.type];
    if (!isSatisfied(values, rule.arguments)) {
      return rule.message || formatMessage(rule.arguments);
    }
  }
  return null;
}
