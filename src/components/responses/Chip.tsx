import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  cornerRadius,
  iconSize,
  MIN_TOUCH_TARGET,
  spacing,
  useTheme,
} from '../../theme';
import { AppText, Icon, Touchable, type IconComponent } from '../ui';

const MAX_CHIP_WIDTH = 240;

interface Props {
  label: string;
  onPress: () => void;
}

/** One of several exclusive choices. */
export function Chip({
  label,
  isSelected,
  onPress,
}: Props & { isSelected: boolean }): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <ChipContent label={label} icon={isSelected ? Check : undefined} />
    </Touchable>
  );
}

/** Wraps, so that the selected chip is never scrolled out of view. */
export function ChipGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

/** An applied filter, which a press clears. */
export function FilterChip({ label, onPress }: Props): ReactNode {
  return (
    <Touchable
      aria-label={`Clear filter ${label}`}
      onPress={onPress}
      style={styles.target}
    >
      <ChipContent label={label} icon={X} />
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** A chip with an icon is active, and tinted. */
function ChipContent({
  label,
  icon,
}: {
  label: string;
  icon?: IconComponent;
}): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = icon ? colors.primaryTint : colors.control;
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <AppText
        variant="captionStrong"
        color={icon ? 'primaryText' : 'foreground'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {icon && <Icon icon={icon} size={iconSize.small} color="primaryText" />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  row: { gap: spacing.sm },
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    maxWidth: MAX_CHIP_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.pill,
  },
  label: { flexShrink: 1 },
});
