import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  cornerRadius,
  MIN_TOUCH_TARGET,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

type Variant = 'primary' | 'secondary' | 'destructive';

interface ButtonColors {
  fill: ColorName;
  text: ColorName;
}

const BUTTON_COLORS: Record<Variant | 'disabled', ButtonColors> = {
  primary: { fill: 'primary', text: 'onPrimary' },
  secondary: { fill: 'control', text: 'foreground' },
  destructive: { fill: 'control', text: 'errorText' },
  disabled: { fill: 'control', text: 'mutedForeground' },
};

const COMPACT_HEIGHT = 36;

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconComponent;
  isCompact?: boolean;
  /** Shares the width of a ButtonRow. */
  isFlexible?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isBusy,
  isDisabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { fill, text } =
    BUTTON_COLORS[isDisabled && !isBusy ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isDimmed={false}
      onPress={onPress}
      hitSlop={isCompact ? (MIN_TOUCH_TARGET - COMPACT_HEIGHT) / 2 : 0}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        { backgroundColor: colors[fill] },
      ]}
    >
      {isBusy ? (
        <Spinner label="Working" color={text} />
      ) : (
        icon && !isLargeText && <Icon icon={icon} size={18} color={text} />
      )}
      <AppText
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons side by side. They wrap when large text leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.pill,
  },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: spacing.lg },
  flexible: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
