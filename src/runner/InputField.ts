import {
  isChoiceQuestion,
  type AnswerableItem,
  type Answers,
  type Option,
} from '../forms/types';
import { Store } from '../utils/Store';
import { allowsMultipleValues, isPossibleValue } from './answerFormats';
import {
  getAnswerError,
  getOtherTextError,
  normalizeText,
  normalizeValue,
} from './answerValidation';
import type { ValidationRule } from './responderRules';

interface FieldState {
  /** The values as entered, without the Other text. A grid has one entry per row. */
  answers: Answers;
  /** Null unless Other is selected. */
  otherText: string | null;
  error: string | null;
}

const BLANK_STATE: FieldState = { answers: {}, otherText: null, error: null };

/** One question's answer. Each is its own store, so that typing notifies one question. */
export class InputField extends Store<FieldState> {
  private displayedOptions: Option[] | undefined;

  constructor(
    readonly item: AnswerableItem,
    readonly rules: readonly ValidationRule[],
    private readonly onChange: () => void,
  ) {
    super(BLANK_STATE);
  }

  /** The options without Other. A shuffled order lasts for the whole response. */
  getDisplayedOptions(): Option[] {
    const { question } = this.item;
    if (!this.displayedOptions && isChoiceQuestion(question)) {
      const options = question.options.filter(option => !option.isOther);
      this.displayedOptions = question.shuffle
        ? shuffleOptions(options)
        : options;
    }
    return this.displayedOptions ?? [];
  }

  /** The chosen option of a multiple choice or dropdown question. */
  getSelectedOption(): Option | undefined {
    const { question } = this.item;
    const { answers, otherText } = this.getState();
    if (!isChoiceQuestion(question)) {
      return undefined;
    }
    const value = answers[question.questionId]?.[0];
    return question.options.find(option =>
      option.isOther ? otherText !== null : option.value === value,
    );
  }

  setValue(questionId: string, value: string): void {
    this.updateAnswer(questionId, value === '' ? [] : [value], null);
  }

  /** Toggles `value` where several are allowed, and otherwise replaces the selection. */
  selectValue(questionId: string, value: string): void {
    if (!allowsMultipleValues(this.item.question)) {
      this.setValue(questionId, value);
      return;
    }
    const { answers, otherText } = this.getState();
    const values = answers[questionId] ?? [];
    this.updateAnswer(
      questionId,
      values.includes(value)
        ? values.filter(selected => selected !== value)
        : [...values, value],
      otherText,
    );
  }

  selectOther(): void {
    const { answers, otherText } = this.getState();
    if (allowsMultipleValues(this.item.question)) {
      this.replaceInput(answers, otherText === null ? '' : null);
    } else {
      this.replaceInput({}, otherText ?? '');
    }
  }

  setOtherText(text: string): void {
    this.replaceInput(this.getState().answers, text);
  }

  clearAnswer(): void {
    this.replaceInput({}, null);
  }

  /** Enters stored `values`, and returns those that the question cannot take. */
  restoreValues(questionId: string, values: string[]): string[] {
    const { question } = this.item;
    const hasOther =
      isChoiceQuestion(question) &&
      question.options.some(option => option.isOther);
    const restoredValues: string[] = [];
    const rejectedValues: string[] = [];
    let otherText: string | null = null;
    for (const value of values) {
      const hasCapacity: boolean =
        allowsMultipleValues(question) ||
        (restoredValues.length === 0 && otherText === null);
      if (hasCapacity && isPossibleValue(question, value)) {
        restoredValues.push(value);
      } else if (hasCapacity && hasOther && otherText === null) {
        otherText = value;
      } else {
        rejectedValues.push(value);
      }
    }
    const answers = {
      ...this.getState().answers,
      [questionId]: restoredValues,
    };
    this.setState({ answers, otherText, error: null });
    return rejectedValues;
  }

  hasInput(): boolean {
    const { answers, otherText } = this.getState();
    return (
      otherText !== null ||
      Object.values(answers).some(values => values.length > 0)
    );
  }

  /** The answer in Google's formats. Unanswered question ids are omitted. */
  getAnswers(): Answers {
    const { question } = this.item;
    const { answers: enteredAnswers, otherText } = this.getState();
    const answers: Answers = {};
    for (const [questionId, enteredValues] of Object.entries(enteredAnswers)) {
      const values = enteredValues
        .map(value => normalizeValue(question, this.rules, value))
        .filter(Boolean);
      if (values.length > 0) {
        answers[questionId] = values;
      }
    }
    const otherValue = normalizeText(otherText ?? '');
    if (otherValue && isChoiceQuestion(question)) {
      (answers[question.questionId] ??= []).push(otherValue);
    }
    return answers;
  }

  /** Shows the answer's error, if it has one. Returns true when the answer is valid. */
  validateAnswer(): boolean {
    const state = this.getState();
    const otherTextError =
      state.otherText === null
        ? null
        : getOtherTextError(this.item.question, normalizeText(state.otherText));
    const error =
      otherTextError ??
      getAnswerError(this.item, this.rules, this.getAnswers());
    if (error !== state.error) {
      this.setState({ ...state, error });
    }
    return error === null;
  }

  private updateAnswer(
    questionId: string,
    values: string[],
    otherText: string | null,
  ): void {
    this.replaceInput(
      { ...this.getState().answers, [questionId]: values },
      otherText,
    );
  }

  private replaceInput(answers: Answers, otherText: string | null): void {
    const { error } = this.getState();
    this.setState({ answers, otherText, error });
    // An error that is on screen follows the input, until the answer is valid.
    if (error !== null) {
      this.validateAnswer();
    }
    this.onChange();
  }
}

function shuffleOptions(options: Option[]): Option[] {
  return options
    .map(option => ({ option, sortKey: Math.random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ option }) => option);
}
