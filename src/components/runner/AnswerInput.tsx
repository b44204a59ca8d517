import type { ReactElement } from 'react';
import { useStoreSelector } from '../../hooks/useStore';
import type { InputField } from '../../runner/InputField';
import { ChoiceInput } from './ChoiceInput';
import { DateInput, TimeInput } from './DateTimeInputs';
import { DurationInput } from './DurationInput';
import { GridInput } from './GridInput';
import { RatingInput } from './RatingInput';
import { ScaleInput } from './ScaleInput';
import { TextAnswerInput } from './TextAnswerInput';

interface Props {
  field: InputField;
  label: string;
}

/** The input for the field's question type. */
export function AnswerInput({ field, label }: Props): ReactElement {
  const answers = useStoreSelector(field, state => state.answers);
  const { question } = field.item;
  if (question.type === 'grid') {
    return <GridInput field={field} question={question} />;
  }

  const valueProps = {
    label,
    value: answers[question.questionId]?.[0] ?? '',
    onChange: (value: string) => field.setValue(question.questionId, value),
  };
  switch (question.type) {
    case 'short':
    case 'paragraph':
      return (
        <TextAnswerInput
          {...valueProps}
          question={question}
          rules={field.rules}
        />
      );
    case 'radio':
    case 'checkbox':
    case 'dropdown':
      return <ChoiceInput field={field} question={question} label={label} />;
    case 'scale':
      return <ScaleInput {...valueProps} question={question} />;
    case 'rating':
      return <RatingInput {...valueProps} question={question} />;
    case 'date':
      return <DateInput {...valueProps} question={question} />;
    case 'time':
      return question.isDuration ? (
        <DurationInput {...valueProps} />
      ) : (
        <TimeInput {...valueProps} />
      );
  }
}
