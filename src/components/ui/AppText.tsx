import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Equal-width digits, for counts. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  isCentered,
  isTabular,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
