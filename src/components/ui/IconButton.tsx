import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  cornerRadius,
  iconSize,
  MIN_TOUCH_TARGET,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface Props {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Shown on the icon's corner when above zero. Include it in `label` too. */
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  badgeCount = 0,
  isDisabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={icon} size={iconSize.large} color={color} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <AppText
            variant="badge"
            color="onPrimary"
            isTabular
            maxFontSizeMultiplier={1.3}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: 0,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: cornerRadius.pill,
  },
});
