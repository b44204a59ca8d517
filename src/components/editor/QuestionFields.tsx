import type { ComponentType, ReactNode } from 'react';
import { hasReadOnlyStructure, isGradedGrid } from '../../editor/restrictions';
import { isChoiceType, type QuestionType } from '../../forms/types';
import { ChoiceFields, ChoiceSettingFields } from './ChoiceFields';
import { GridFields } from './GridFields';
import type { QuestionFieldProps } from './questionFieldProps';
import { QuizFields } from './QuizFields';
import { SwitchRow } from './SwitchRow';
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

interface Props extends QuestionFieldProps {
  isRequired: boolean;
  onRequiredChange: (isRequired: boolean) => void;
}

export function QuestionFields({
  isRequired,
  onRequiredChange,
  ...props
}: Props): ReactNode {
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
      <SwitchRow
        label="Required"
        value={isRequired}
        isDisabled={isGradedGrid(item)}
        onChange={onRequiredChange}
      />
      {form.isQuiz && <QuizFields {...props} />}
      {isChoiceType(draft.type) && <ChoiceSettingFields {...props} />}
    </>
  );
}
