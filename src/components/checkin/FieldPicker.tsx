import type { ReactNode } from 'react';
import {
  getDistinctTitle,
  type AnswerField,
} from '../../responses/answerFields';
import { OptionPicker } from '../runner/OptionPicker';

interface Props {
  label: string;
  fields: readonly AnswerField[];
  /** The option that selects no question. Without it, one must be chosen. */
  noneLabel?: string;
  questionId: string | null | undefined;
  onSelect: (field: AnswerField | null) => void;
}

/** Chooses one question of the form. */
export function FieldPicker({
  label,
  fields,
  noneLabel,
  questionId = null,
  onSelect,
}: Props): ReactNode {
  const fieldsByOption = indexByOption(fields, noneLabel);
  const options = [...fieldsByOption.keys()];
  return (
    <OptionPicker
      label={label}
      options={options}
      selectedValues={options.filter(
        option =>
          (fieldsByOption.get(option)?.questionId ?? null) === questionId,
      )}
      isMultiple={false}
      onSelect={option => onSelect(fieldsByOption.get(option) ?? null)}
    />
  );
}

/** Questions that share a title are numbered. */
function indexByOption(
  fields: readonly AnswerField[],
  noneLabel: string | undefined,
): Map<string, AnswerField | null> {
  const fieldsByOption = new Map<string, AnswerField | null>(
    noneLabel ? [[noneLabel, null]] : [],
  );
  for (const field of fields) {
    fieldsByOption.set(getDistinctTitle(field.title, fieldsByOption), field);
  }
  return fieldsByOption;
}
