import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { supportsJumps, supportsOther } from '../../editor/buildQuestion';
import { hasOptionImages } from '../../editor/restrictions';
import { createOtherOption } from '../../forms/itemDefaults';
import { cornerRadius, spacing, useTheme } from '../../theme';
import { AppText, IconButton, TextButton } from '../ui';
import { EntryList } from './EntryList';
import { JumpFields } from './JumpFields';
import type { QuestionFieldProps } from './questionFieldProps';
import { SwitchRow } from './SwitchRow';

export function ChoiceFields({
  item,
  form,
  draft,
  errors,
  scrollRef,
  onChange,
}: QuestionFieldProps): ReactNode {
  const { colors } = useTheme();
  const isReadOnly = hasOptionImages(item);
  const hasOther = supportsOther(draft) && draft.otherOption !== null;
  const markRole = draft.type === 'checkbox' ? 'checkbox' : 'radio';

  const otherRow = (
    <View style={[styles.otherRow, form.isQuiz && styles.indentedRow]}>
      <View style={[styles.otherField, { borderColor: colors.switchTrack }]}>
        <AppText color="mutedForeground">Other…</AppText>
      </View>
      <IconButton
        icon={X}
        label="Remove “Other”"
        color="mutedForeground"
        isDisabled={isReadOnly}
        onPress={() => onChange({ otherOption: null })}
      />
    </View>
  );
  const addOtherButton = (
    <TextButton
      label="Add “Other”"
      onPress={() => onChange({ otherOption: createOtherOption() })}
    />
  );

  return (
    <EntryList
      heading={form.isQuiz ? 'Options · Tick the correct answer' : 'Options'}
      entryName="Option"
      entries={draft.options}
      error={errors.options}
      markRole={form.isQuiz ? markRole : undefined}
      isReadOnly={isReadOnly}
      scrollRef={scrollRef}
      lastRow={hasOther && otherRow}
      secondaryAction={supportsOther(draft) && !hasOther && addOtherButton}
      onChange={options => onChange({ options })}
    />
  );
}

/** The order of the options, and the section that each leads to. */
export function ChoiceSettingFields(props: QuestionFieldProps): ReactNode {
  const { item, draft, onChange } = props;
  return (
    <View>
      <SwitchRow
        label="Shuffle options"
        value={draft.shuffle}
        onChange={shuffle => onChange({ shuffle })}
      />
      {supportsJumps(draft) && !hasOptionImages(item) && (
        <JumpFields {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  otherRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  // Aligns with options that have a correct mark.
  indentedRow: { marginLeft: 34 },
  otherField: {
    flex: 1,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: cornerRadius.field,
  },
});
