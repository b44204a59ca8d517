import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyEntryAction,
  createEntry,
  type EntryAction,
  type ListEntry,
} from '../../editor/listEntries';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { spacing } from '../../theme';
import { FieldError, GroupLabel, TextButton } from '../ui';
import { EntryRow, type MarkRole } from './EntryRow';
import { SortableList, type ScrollRef } from './SortableList';

interface Props {
  heading: string;
  /** The name of one entry, such as "Option". */
  entryName: string;
  entries: ListEntry[];
  onChange: (entries: ListEntry[]) => void;
  scrollRef: ScrollRef;
  error?: string;
  markRole?: MarkRole;
  isReadOnly?: boolean;
  /** A fixed row after the entries. */
  lastRow?: ReactNode;
  /** A button beside the one that adds an entry. */
  secondaryAction?: ReactNode;
}

/** A list of texts that are typed, pasted, reordered and removed. */
export function EntryList({
  heading,
  entryName,
  entries,
  onChange,
  scrollRef,
  error,
  markRole,
  isReadOnly = false,
  lastRow,
  secondaryAction,
}: Props): ReactNode {
  const [addedKey, setAddedKey] = useState<string>();

  /** Typing continues in the last entry that the change adds. */
  function changeEntries(updatedEntries: ListEntry[]): void {
    const keys = new Set(entries.map(getEntryKey));
    setAddedKey(
      updatedEntries.filter(entry => !keys.has(entry.key)).at(-1)?.key,
    );
    onChange(updatedEntries);
  }

  const handleAction = useLatestCallback((key: string, action: EntryAction) =>
    changeEntries(applyEntryAction(entries, key, action)),
  );

  function moveEntry(key: string, toIndex: number): void {
    const offset = toIndex - entries.map(getEntryKey).indexOf(key);
    handleAction(key, { type: 'move', offset });
  }

  return (
    <>
      <GroupLabel>{heading}</GroupLabel>
      <SortableList
        rows={entries}
        getKey={getEntryKey}
        scrollRef={scrollRef}
        onMove={moveEntry}
        renderRow={(entry, index) => (
          <EntryRow
            entry={entry}
            label={`${entryName} ${index + 1}`}
            markRole={markRole}
            hasAutoFocus={entry.key === addedKey}
            isReadOnly={isReadOnly}
            onAction={handleAction}
          />
        )}
      />
      {lastRow}
      <FieldError message={error} />
      {!isReadOnly && (
        <View style={styles.actions}>
          <TextButton
            label={`Add ${entryName.toLowerCase()}`}
            icon={Plus}
            onPress={() => changeEntries([...entries, createEntry()])}
          />
          {secondaryAction}
        </View>
      )}
    </>
  );
}

function getEntryKey(entry: ListEntry): string {
  return entry.key;
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
  },
});
