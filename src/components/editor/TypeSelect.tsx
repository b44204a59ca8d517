import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { QuestionType } from '../../forms/types';
import { cornerRadius, MIN_TOUCH_TARGET, spacing, useTheme } from '../../theme';
import { AppText, Icon, Sheet, Touchable } from '../ui';
import { QUESTION_TYPES, TYPE_LABELS } from './itemLabels';
import { TypeGrid } from './TypeGrid';

interface Props {
  type: QuestionType;
  isDisabled: boolean;
  onChange: (type: QuestionType) => void;
}

export function TypeSelect({ type, isDisabled, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { label, icon } = TYPE_LABELS[type];
  return (
    <>
      <Touchable
        aria-label={`Question type: ${label}`}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.field, { backgroundColor: colors.control }]}
      >
        <Icon icon={icon} size={18} color="primaryText" />
        <AppText style={styles.label}>{label}</AppText>
        <Icon icon={ChevronDown} size={18} color="mutedForeground" />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title="Question type"
        onClose={() => setIsOpen(false)}
      >
        <TypeGrid
          types={QUESTION_TYPES}
          selectedType={type}
          onSelect={selectedType => {
            onChange(selectedType);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: cornerRadius.field,
  },
  label: { flex: 1 },
});
