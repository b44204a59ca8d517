import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EntryAction, ListEntry } from '../../editor/listEntries';
import { splitListText } from '../../editor/typedText';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { IconButton, SelectionMark, TextField, Touchable } from '../ui';
import { DragHandle } from './DragHandle';

export type MarkRole = 'radio' | 'checkbox';

interface Props {
  entry: ListEntry;
  label: string;
  /** Adds a control that marks the entry as correct. */
  markRole: MarkRole | undefined;
  hasAutoFocus: boolean;
  isReadOnly: boolean;
  /** Must keep its identity, so that a keystroke re-renders only its own row. */
  onAction: (key: string, action: EntryAction) => void;
}

function EntryRowView({
  entry,
  label,
  markRole,
  hasAutoFocus,
  isReadOnly,
  onAction,
}: Props): ReactNode {
  const { key, isCorrect } = entry;
  // The sortable list passes `entry` on one render late, which would move the cursor.
  const [text, setText] = useState(entry.text);

  function handleChangeText(typedText: string): void {
    const [firstLine = '', ...otherLines] = splitListText(typedText);
    setText(firstLine);
    onAction(key, { type: 'setText', text: firstLine, nextTexts: otherLines });
  }

  const dragHandle = (
    <View style={styles.handle}>
      <DragHandle
        label={label}
        isDisabled={isReadOnly}
        onMoveBy={offset => onAction(key, { type: 'move', offset })}
      />
    </View>
  );
  return (
    <View style={styles.row}>
      {markRole && (
        <Touchable
          role={markRole}
          aria-label={`${text || label} is correct`}
          aria-checked={isCorrect}
          onPress={() =>
            onAction(key, {
              type: 'toggleCorrect',
              isExclusive: markRole === 'radio',
            })
          }
          style={styles.mark}
        >
          <SelectionMark
            isSelected={isCorrect}
            shape={markRole === 'radio' ? 'circle' : 'square'}
          />
        </Touchable>
      )}
      <View style={styles.field}>
        {/* A single-line field would join pasted lines. */}
        <TextField
          label={label}
          value={text}
          editable={!isReadOnly}
          autoFocus={hasAutoFocus}
          multiline
          returnKeyType="next"
          submitBehavior="submit"
          accessory={dragHandle}
          onChangeText={handleChangeText}
          onSubmitEditing={() => onAction(key, { type: 'submit' })}
        />
      </View>
      {!isReadOnly && (
        <View style={styles.removeButton}>
          <IconButton
            icon={X}
            label={`Remove ${text || label}`}
            color="mutedForeground"
            onPress={() => onAction(key, { type: 'remove' })}
          />
        </View>
      )}
    </View>
  );
}

export const EntryRow = memo(EntryRowView);

// The negative margins align each icon, not its touch target, with the content's edge.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  mark: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    marginLeft: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  field: { flex: 1 },
  handle: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  removeButton: { marginRight: -spacing.md },
});
