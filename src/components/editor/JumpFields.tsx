import { dequal } from 'dequal';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useState, type ReactNode } from 'react';
import { getItemTitle, getSectionNumbers } from '../../editor/itemNames';
import { NEXT_SECTION_JUMP } from '../../editor/jumps';
import { cleanEntries, updateEntry } from '../../editor/listEntries';
import type { Item, Jump } from '../../forms/types';
import { ListItem } from '../ui';
import type { QuestionFieldProps } from './questionFieldProps';
import { SelectSheet, type Choice } from './SelectSheet';
import { SwitchRow } from './SwitchRow';

const OTHER_KEY = 'other';
const NEXT_SECTION_CHOICE = { value: NEXT_SECTION_JUMP, label: 'Next section' };

/** The section that each option of a question leads to. */
export function JumpFields({
  form,
  draft,
  onChange,
}: QuestionFieldProps): ReactNode {
  const [selectedKey, setSelectedKey] = useState('');
  const [isSelecting, setIsSelecting] = useState(false);
  const { options, otherOption, hasJumps } = draft;
  if (!hasJumps && !form.items.some(item => item.kind === 'section')) {
    return null;
  }

  const choices = listJumpChoices(form.items);
  const otherRows =
    otherOption && draft.type === 'radio'
      ? [{ key: OTHER_KEY, text: 'Other…', jump: otherOption.jump }]
      : [];
  const rows = hasJumps ? [...cleanEntries(options), ...otherRows] : [];

  function findChoice(jump: Jump | null | undefined): Choice<Jump> {
    return (
      choices.find(choice => dequal(choice.value, jump)) ?? NEXT_SECTION_CHOICE
    );
  }

  function selectJump(jump: Jump): void {
    onChange(
      selectedKey === OTHER_KEY && otherOption
        ? { otherOption: { ...otherOption, jump } }
        : { options: updateEntry(options, selectedKey, { jump }) },
    );
  }

  return (
    <>
      <SwitchRow
        label="Go to a section by answer"
        value={hasJumps}
        onChange={isEnabled => onChange({ hasJumps: isEnabled })}
      />
      {rows.map(({ key, text, jump }) => (
        <ListItem
          key={key}
          layout="flush"
          icon={CornerDownRight}
          iconTone="neutral"
          title={text}
          detail={findChoice(jump).label}
          onPress={() => {
            setSelectedKey(key);
            setIsSelecting(true);
          }}
        />
      ))}
      <SelectSheet
        isOpen={isSelecting}
        title="After this answer, go to"
        choices={choices}
        value={
          findChoice(rows.find(row => row.key === selectedKey)?.jump).value
        }
        onSelect={selectJump}
        onClose={() => setIsSelecting(false)}
      />
    </>
  );
}

function listJumpChoices(items: readonly Item[]): Choice<Jump>[] {
  const sectionNumbers = getSectionNumbers(items);
  const sectionChoices = items
    .filter(item => item.kind === 'section')
    .map((section): Choice<Jump> => ({
      value: { action: 'section', sectionId: section.itemId },
      label: `Section ${sectionNumbers.get(section.itemId)}: ${getItemTitle(section)}`,
    }));
  return [
    NEXT_SECTION_CHOICE,
    {
      value: { action: 'restart', sectionId: null },
      label: 'Start of the form',
    },
    ...sectionChoices,
    { value: { action: 'submit', sectionId: null }, label: 'Submit the form' },
  ];
}
