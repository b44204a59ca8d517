import type { ReactNode } from 'react';
import { isGradedGrid } from '../../editor/restrictions';
import { EntryList } from './EntryList';
import type { QuestionFieldProps } from './questionFieldProps';
import { SwitchRow } from './SwitchRow';

export function GridFields({
  item,
  draft,
  errors,
  scrollRef,
  onChange,
}: QuestionFieldProps): ReactNode {
  const isReadOnly = isGradedGrid(item);
  return (
    <>
      <EntryList
        heading="Rows"
        entryName="Row"
        entries={draft.rows}
        error={errors.gridRows}
        isReadOnly={isReadOnly}
        scrollRef={scrollRef}
        onChange={rows => onChange({ rows })}
      />
      <EntryList
        heading="Columns"
        entryName="Column"
        entries={draft.options}
        error={errors.gridColumns}
        isReadOnly={isReadOnly}
        scrollRef={scrollRef}
        onChange={options => onChange({ options })}
      />
      <SwitchRow
        label="Allow several answers per row"
        value={draft.gridMultiple}
        isDisabled={isReadOnly}
        onChange={gridMultiple => onChange({ gridMultiple })}
      />
    </>
  );
}
