import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { QuestionType } from '../../forms/types';
import { cornerRadius, MIN_TOUCH_TARGET, spacing, useTheme } from '../../theme';
import { AppText, Icon, IconTile, Touchable } from '../ui';
import { TYPE_LABELS, type LayoutType } from './itemLabels';

// Above this, a label such as "Checkboxes" no longer fits half of a phone's width.
const MAX_MULTI_COLUMN_FONT_SCALE = 1.25;
const NARROW_WINDOW_WIDTH = 360;

interface Props<Type> {
  types: readonly Type[];
  onSelect: (type: Type) => void;
  selectedType?: Type;
  /** Puts all types in one row, with plain icons. */
  isCompact?: boolean;
}

export function TypeGrid<Type extends QuestionType | LayoutType>({
  types,
  onSelect,
  selectedType,
  isCompact,
}: Props<Type>): ReactNode {
  const { colors } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  return (
    <View style={styles.grid}>
      {types.map(type => {
        const { label, icon } = TYPE_LABELS[type];
        const isSelected = type === selectedType;
        return (
          <Touchable
            key={type}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(type)}
            style={[
              styles.tile,
              isCompact && styles.compactTile,
              fontScale > MAX_MULTI_COLUMN_FONT_SCALE && styles.fullWidthTile,
              {
                backgroundColor: colors.control,
                borderColor: isSelected ? colors.primary : colors.transparent,
              },
            ]}
          >
            {isCompact ? (
              <Icon icon={icon} size={18} color="primaryText" />
            ) : (
              <IconTile icon={icon} size={isNarrow ? 28 : 32} />
            )}
            <AppText
              variant={isNarrow ? 'captionStrong' : 'bodyStrong'}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    borderWidth: 1,
    borderRadius: cornerRadius.field,
  },
  compactTile: { flexBasis: '30%', minHeight: MIN_TOUCH_TARGET },
  fullWidthTile: { flexBasis: '100%' },
  label: { flexShrink: 1 },
});
