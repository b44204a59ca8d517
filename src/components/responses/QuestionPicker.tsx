import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useResponseView } from '../../hooks/useResponseView';
import { getFieldLabel, type AnswerField } from '../../responses/answerFields';
import {
  contentColumn,
  cornerRadius,
  MIN_TOUCH_TARGET,
  spacing,
  useTheme,
} from '../../theme';
import { AppText, Icon, SelectionMark, Sheet, Touchable } from '../ui';

const OPTION_HEIGHT = 56;

export function QuestionPicker({
  selectedField,
}: {
  selectedField: AnswerField;
}): ReactNode {
  const { colors } = useTheme();
  const { fields, openQuestion } = useResponseView();
  const [isOpen, setIsOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const optionHeight = OPTION_HEIGHT * Math.max(fontScale, 1);

  function renderOption({ item: field }: { item: AnswerField }): ReactElement {
    const isSelected = field === selectedField;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          openQuestion(field);
          setIsOpen(false);
        }}
        style={[styles.row, styles.option]}
      >
        <AppText numberOfLines={2} style={styles.title}>
          {getFieldLabel(field)}
        </AppText>
        <SelectionMark isSelected={isSelected} />
      </Touchable>
    );
  }

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`Choose a question: ${getFieldLabel(selectedField)}`}
        onPress={() => setIsOpen(true)}
        style={[styles.row, styles.button, { backgroundColor: colors.control }]}
      >
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {getFieldLabel(selectedField)}
        </AppText>
        <Icon icon={ChevronDown} color="mutedForeground" />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title="Choose a question"
        isScrollable={false}
        onClose={() => setIsOpen(false)}
      >
        <View
          style={[
            styles.list,
            { height: fields.length * optionHeight + spacing.md },
          ]}
        >
          <FlashList
            data={fields}
            renderItem={renderOption}
            keyExtractor={field => field.questionId}
          />
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  button: { minHeight: MIN_TOUCH_TARGET, borderRadius: cornerRadius.field },
  option: { minHeight: OPTION_HEIGHT },
  title: { flex: 1 },
  list: { flexShrink: 1 },
});
