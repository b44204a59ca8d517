import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  MIN_TOUCH_TARGET,
  spacing,
  type ColorName,
  type TextVariant,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** The name for screen readers, when `label` is ambiguous without its surroundings. */
  accessibleName?: string;
  icon?: IconComponent;
  color?: ColorName;
  variant?: TextVariant;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibleName = label,
  icon,
  color = 'primaryText',
  variant = 'bodyStrong',
  isDisabled,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      {icon && <Icon icon={icon} color={color} />}
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
