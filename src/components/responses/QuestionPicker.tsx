import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResponseView } from '../../hooks/useResponseView';
import { getFieldLabel, type AnswerField } from '../../responses/answerFields';
import {
  contentColumn,
  cornerRadius,
  MIN_TOUCH_TARGET,
  spacing,
  useTheme,
} from '../../theme';
import { AppText, Icon, Touchable } from '../ui';
import { ChoiceSheet } from './ChoiceSheet';

export function QuestionPicker({
  selectedField,
}: {
  selectedField: AnswerField;
}): ReactNode {
  const { colors } = useTheme();
  const { fields, openQuestion } = useResponseView();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`Choose a question: ${getFieldLabel(selectedField)}`}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: colors.control }]}
      >
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {getFieldLabel(selectedField)}
        </AppText>
        <Icon icon={ChevronDown} color="mutedForeground" />
      </Touchable>
      <ChoiceSheet
        isOpen={isOpen}
        title="Choose a question"
        options={fields}
        selectedOption={selectedField}
        getLabel={getFieldLabel}
        onSelect={openQuestion}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingBottom: spacing.sm },
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.field,
  },
  title: { flex: 1 },
});
