import { dequal } from 'dequal';
import { formatNumber } from '../utils/text';
import {
  MAX_GRID_COLUMN_COUNT,
  MAX_GRID_ROW_COUNT,
  MAX_OPTION_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  POINTS_RANGE,
  RATING_MAX_RANGE,
  SCALE_HIGH_RANGE,
  SCALE_LOW_RANGE,
  type Range,
} from './limits';
import {
  isAnswerableItem,
  type GridQuestion,
  type Item,
  type Option,
} from './types';

/** The fields of an item and of its question that have a limit. */
interface LimitedFields {
  title: string;
  description: string;
  options: Option[];
  gridRows: GridQuestion['gridRows'];
  gridColumns: string[];
  scaleLow: number;
  scaleHigh: number;
  ratingMax: number;
  points: number;
  feedbackRight: string;
  feedbackWrong: string;
  feedbackGeneral: string;
}

/** A message for the user, by invalid field. */
export type FieldErrors = Partial<Record<keyof LimitedFields, string>>;

export function getTitleError(title: string): string | null {
  return title.trim() === ''
    ? 'Enter a title.'
    : getLengthError(title.trim(), MAX_TITLE_LENGTH, 'title');
}

export function getDescriptionError(description: string): string | null {
  return getLengthError(description, MAX_TEXT_LENGTH, 'description');
}

export function listItemErrors(item: Item): string[] {
  return Object.values(getFieldErrors(item));
}

/** Skips the fields that equal `savedItem`'s, because Google's web editor has other limits. */
export function getFieldErrors(item: Item, savedItem?: Item): FieldErrors {
  const fields = getLimitedFields(item);
  const savedFields = savedItem ? getLimitedFields(savedItem) : {};
  const errors: FieldErrors = {};

  function checkField<Name extends keyof LimitedFields>(
    name: Name,
    getError: (value: LimitedFields[Name]) => string | null,
  ): void {
    const value: LimitedFields[Name] | undefined = fields[name];
    if (value === undefined || dequal(value, savedFields[name])) {
      return;
    }
    const error = getError(value);
    if (error) {
      errors[name] = error;
    }
  }

  checkField('title', title =>
    isAnswerableItem(item) || title.trim() ? getTitleError(title) : null,
  );
  checkField('description', getDescriptionError);
  checkField('options', options => {
    const values = options
      .filter(option => !option.isOther)
      .map(option => option.value);
    return (
      getCountError(options, savedFields.options, MAX_OPTION_COUNT, 'option') ??
      getBlankError(values, 'option') ??
      getDuplicateError(values)
    );
  });
  checkField('gridRows', rows => {
    const titles = rows.map(row => row.title);
    return (
      getCountError(rows, savedFields.gridRows, MAX_GRID_ROW_COUNT, 'row') ??
      getBlankError(titles, 'row')
    );
  });
  checkField('gridColumns', columns => {
    const savedColumns = savedFields.gridColumns;
    return (
      getCountError(columns, savedColumns, MAX_GRID_COLUMN_COUNT, 'column') ??
      getBlankError(columns, 'column') ??
      getDuplicateError(columns)
    );
  });
  checkField('scaleLow', low =>
    getRangeError(low, SCALE_LOW_RANGE, 'The scale’s start'),
  );
  checkField('scaleHigh', high =>
    getRangeError(high, SCALE_HIGH_RANGE, 'The scale’s end'),
  );
  checkField('ratingMax', ratingMax =>
    getRangeError(ratingMax, RATING_MAX_RANGE, 'The highest rating'),
  );
  checkField('points', points => getRangeError(points, POINTS_RANGE, 'Points'));
  checkField('feedbackRight', getFeedbackError);
  checkField('feedbackWrong', getFeedbackError);
  checkField('feedbackGeneral', getFeedbackError);
  return errors;
}

function getLimitedFields(item: Item): Partial<LimitedFields> {
  return {
    title: item.title,
    description: item.description,
    ...(isAnswerableItem(item) ? item.question : {}),
  };
}

function getFeedbackError(feedback: string): string | null {
  return getLengthError(feedback, MAX_TEXT_LENGTH, 'feedback');
}

function getLengthError(
  text: string,
  maxLength: number,
  noun: string,
): string | null {
  return Array.from(text).length > maxLength
    ? `Shorten the ${noun} to ${formatNumber(maxLength)} characters or fewer.`
    : null;
}

function getRangeError(
  value: number,
  { min, max }: Range,
  subject: string,
): string | null {
  return Number.isInteger(value) && value >= min && value <= max
    ? null
    : `${subject} must be a whole number from ${min} to ${formatNumber(max)}.`;
}

/** A saved list that is longer than `maxCount` may keep its length. */
function getCountError(
  list: readonly unknown[],
  savedList: readonly unknown[] | undefined,
  maxCount: number,
  noun: string,
): string | null {
  return list.length > Math.max(maxCount, savedList?.length ?? 0)
    ? `Use ${maxCount} ${noun}s or fewer. There are ${formatNumber(list.length)}.`
    : null;
}

function getBlankError(values: string[], noun: string): string | null {
  if (values.length === 0) {
    return `Add at least one ${noun}.`;
  }
  return values.some(value => value.trim() === '')
    ? `Fill in or remove the empty ${noun}.`
    : null;
}

function getDuplicateError(values: string[]): string | null {
  const seenValues = new Set<string>();
  for (const value of values.map(untrimmedValue => untrimmedValue.trim())) {
    if (seenValues.has(value)) {
      return `“${value}” is listed twice.`;
    }
    seenValues.add(value);
  }
  return null;
}
