import type { ComponentType, ReactNode } from 'react';
import { hasReadOnlyStructure } from '../../editor/restrictions';
import { isChoiceType, type QuestionType } from '../../forms/types';
import { ChoiceFields, ChoiceSettingFields } from './ChoiceFields';
import { GridFields } from './GridFields';
import type { QuestionFieldProps } from './questionFieldProps';
import { QuizFields } from './QuizFields';
import { TypeSelect } from './TypeSelect';
import {
  DateFields,
  RatingFields,
  ScaleFields,
  TimeFields,
} from './ValueFields';

const FIELDS_BY_TYPE: Record<
  QuestionType,
  ComponentType<QuestionFieldProps> | null
> = {
  short: null,
  paragraph: null,
  radio: ChoiceFields,
  checkbox: ChoiceFields,
  dropdown: ChoiceFields,
  scale: ScaleFields,
  rating: RatingFields,
  date: DateFields,
  time: TimeFields,
  grid: GridFields,
};

export function QuestionFields(props: QuestionFieldProps): ReactNode {
  const { item, form, draft, onChange } = props;
  const TypeFields = FIELDS_BY_TYPE[draft.type];
  return (
    <>
      <TypeSelect
        type={draft.type}
        isDisabled={hasReadOnlyStructure(item)}
        onChange={type => onChange({ type })}
      />
      {TypeFields && <TypeFields {...props} />}
      {form.isQuiz && <QuizFields {...props} />}
      {isChoiceType(draft.type) && <ChoiceSettingFields {...props} />}
    </>
  );
}
