import type { QuestionOfType, QuestionType } from '../../forms/types';

/** The props of an input whose answer is one value. */
export interface ValueInputProps<Type extends QuestionType> {
  question: QuestionOfType<Type>;
  /** The question's title, which names the control for screen readers. */
  label: string;
  /** Empty when unanswered. */
  value: string;
  onChange: (value: string) => void;
}
