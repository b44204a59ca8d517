import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** Defaults to `disabled`. */
  isDimmed?: boolean;
}

/** The base of every control: a button role, and pressed and disabled states. */
export function Touchable({
  style,
  disabled,
  isDimmed = Boolean(disabled),
  onPress,
  ...pressableProps
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDimmed && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  dimmed: { opacity: 0.45 },
});
