import type { ChoiceQuestion, GridItem } from '../forms/types';
import { listAnswerFields, type AnswerField } from './answerFields';
import {
  countAnswers,
  createAnswerFilter,
  createOtherBar,
  createValueBar,
  MAX_COLLAPSED_BAR_COUNT,
  sumCountsByKey,
  type AnswerCounts,
  type Bar,
} from './bars';
import { chooseGrouping } from './timeGroups';
import type { FormResponse } from './types';

const LATEST_ANSWER_COUNT = 5;
// A question that used to take free text has more old values than a chart can show.
const MAX_REMOVED_OPTION_COUNT = 10;
const SCALE_VALUES = Array.from({ length: 11 }, (_, value) => String(value));

interface TextSummary {
  kind: 'text';
  answerCount: number;
  /** Newest first. */
  latestResponses: FormResponse[];
}

export interface ChartSummary {
  kind: 'barChart' | 'histogram';
  answerCount: number;
  bars: Bar[];
  /** The values under the Other bar with their counts, most frequent first. */
  otherValueCounts: [string, number][];
  average?: number;
}

export type FieldSummary = TextSummary | ChartSummary;

export interface GridRowSummary {
  title: string;
  answerCount: number;
  /** Every row has the same labels. */
  bars: Bar[];
}

interface GridSummary {
  answerCount: number;
  rows: GridRowSummary[];
}

type Responses = readonly FormResponse[];
type Chart = Pick<ChartSummary, 'kind' | 'bars' | 'average'> & {
  isOtherValue: (value: string) => boolean;
  offersOther?: boolean;
};

export function summarizeField(
  field: AnswerField,
  responses: Responses,
): FieldSummary {
  const { question } = field;
  const summarizeAs = (
    buildChart: (counts: AnswerCounts) => Chart,
  ): ChartSummary => summarizeChart(field, responses, buildChart);
  switch (question?.type) {
    case 'radio':
    case 'checkbox':
    case 'dropdown':
      return summarizeAs(counts => buildChoiceChart(field, counts, question));
    case 'scale':
      return summarizeAs(counts =>
        buildScaleChart(field, counts, question.scaleLow, question.scaleHigh),
      );
    case 'rating':
      return summarizeAs(counts =>
        buildScaleChart(field, counts, 1, question.ratingMax),
      );
    case 'date':
    case 'time':
      return summarizeAs(counts =>
        buildTimeChart(field, counts, question.type),
      );
    case 'short':
    case 'paragraph':
    case 'grid':
    case undefined:
      return summarizeText(field, responses);
  }
}

/** Summarizes a field when it is first asked for, so that only visible cards cost time, and once. */
export function createSummaryGetter(
  responses: Responses,
): (field: AnswerField) => FieldSummary {
  const summariesByField = new Map<AnswerField, FieldSummary>();
  return field => {
    const summary =
      summariesByField.get(field) ?? summarizeField(field, responses);
    summariesByField.set(field, summary);
    return summary;
  };
}

export function summarizeGrid(
  item: GridItem,
  responses: Responses,
): GridSummary {
  const { gridRows, gridColumns } = item.question;
  const rows = listAnswerFields([item]).map(field => ({
    field,
    counts: countAnswers(field, responses),
  }));
  const totalCounts = sumCountsByKey(
    rows.flatMap(({ counts }) => [...counts.countsByValue]),
  );
  const removedValues = listRemovedValues(totalCounts, gridColumns);
  const shownValues = new Set([...gridColumns, ...removedValues]);
  const isOtherValue = (value: string): boolean => !shownValues.has(value);
  const hasOtherValues = [...totalCounts.keys()].some(isOtherValue);
  const rowSummaries = rows.map(({ field, counts }) => ({
    title: field.rowTitle ?? field.title,
    answerCount: counts.answerCount,
    bars: [
      ...listOptionBars(field, counts, shownValues, removedValues),
      ...(hasOtherValues
        ? [createOtherBar(field, responses, isOtherValue)]
        : []),
    ],
  }));
  const answering = responses.filter(({ answers }) =>
    gridRows.some(row => row.questionId in answers),
  );
  return { answerCount: answering.length, rows: rowSummaries };
}

export function listAnsweringResponses(
  { questionId }: AnswerField,
  responses: Responses,
): FormResponse[] {
  return responses.filter(({ answers }) => questionId in answers);
}

function summarizeText(field: AnswerField, responses: Responses): TextSummary {
  const answering = listAnsweringResponses(field, responses);
  return {
    kind: 'text',
    answerCount: answering.length,
    latestResponses: answering.slice(-LATEST_ANSWER_COUNT).reverse(),
  };
}

/** A value without a bar of its own goes under Other, so that no answer is hidden. */
function summarizeChart(
  field: AnswerField,
  responses: Responses,
  buildChart: (counts: AnswerCounts) => Chart,
): ChartSummary {
  const counts = countAnswers(field, responses);
  const { isOtherValue, offersOther, ...chart } = buildChart(counts);
  const otherValueCounts = listByFrequency(counts.countsByValue, isOtherValue);
  if (offersOther || otherValueCounts.length > 0) {
    chart.bars.push(createOtherBar(field, responses, isOtherValue));
  }
  return { ...chart, answerCount: counts.answerCount, otherValueCounts };
}

function buildChoiceChart(
  field: AnswerField,
  counts: AnswerCounts,
  { options }: ChoiceQuestion,
): Chart {
  const offersOther = options.some(option => option.isOther);
  const optionValues = options
    .filter(option => !option.isOther)
    .map(option => option.value);
  // Google does not mark Other text, so beside Other a removed option cannot be told from it.
  const removedValues = offersOther
    ? []
    : listRemovedValues(counts.countsByValue, optionValues);
  const shownValues = new Set([...optionValues, ...removedValues]);
  const bars = listOptionBars(field, counts, shownValues, removedValues);
  if (bars.length > MAX_COLLAPSED_BAR_COUNT) {
    // A long chart starts collapsed, and must not hide its most chosen options.
    bars.sort((left, right) => right.count - left.count);
  }
  return {
    kind: 'barChart',
    bars,
    isOtherValue: value => !shownValues.has(value),
    offersOther,
  };
}

/** Also charts answers that were given before the range was narrowed. */
function buildScaleChart(
  field: AnswerField,
  counts: AnswerCounts,
  low: number,
  high: number,
): Chart {
  const bars = SCALE_VALUES.map(value =>
    createValueBar(field, value, counts.countsByValue.get(value)),
  ).filter((bar, value) => bar.count > 0 || (value >= low && value <= high));
  const totalCount = bars.reduce((total, bar) => total + bar.count, 0);
  const sum = bars.reduce(
    (total, bar) => total + bar.count * Number(bar.label),
    0,
  );
  return {
    kind: 'histogram',
    bars,
    average: totalCount === 0 ? undefined : sum / totalCount,
    isOtherValue: value => !SCALE_VALUES.includes(value),
  };
}

function buildTimeChart(
  field: AnswerField,
  { countsByValue }: AnswerCounts,
  type: 'date' | 'time',
): Chart {
  const getLabel = chooseGrouping(type, [...countsByValue.keys()]);
  const chronological = [...countsByValue].sort(([left], [right]) =>
    left < right ? -1 : 1,
  );
  const bars = [...sumCountsByKey(chronological, getLabel)].map(
    ([label, count]) => ({
      label,
      count,
      filter: createAnswerFilter(
        field,
        label,
        value => getLabel(value) === label,
      ),
    }),
  );
  return {
    kind: 'barChart',
    bars,
    isOtherValue: value => getLabel(value) === null,
  };
}

function listOptionBars(
  field: AnswerField,
  counts: AnswerCounts,
  values: Iterable<string>,
  removedValues: readonly string[],
): Bar[] {
  return Array.from(values, value => ({
    ...createValueBar(field, value, counts.countsByValue.get(value)),
    isRemoved: removedValues.includes(value),
  }));
}

function listRemovedValues(
  countsByValue: Map<string, number>,
  optionValues: readonly string[],
): string[] {
  const offeredValues = new Set(optionValues);
  return listByFrequency(countsByValue, value => !offeredValues.has(value))
    .slice(0, MAX_REMOVED_OPTION_COUNT)
    .map(([value]) => value);
}

function listByFrequency(
  countsByValue: Map<string, number>,
  includesValue: (value: string) => boolean,
): [string, number][] {
  return [...countsByValue]
    .filter(([value]) => includesValue(value))
    .sort((left, right) => right[1] - left[1]);
}
