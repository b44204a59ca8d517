import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../theme';

interface Props extends Pick<ViewProps, 'style'> {
  /** A hidden separator keeps its height, so that showing it moves nothing. */
  isVisible?: boolean;
}

export function Separator({ isVisible = true, style }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      testID="separator"
      style={[
        styles.line,
        !isVisible && styles.hidden,
        { backgroundColor: colors.separator },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
  hidden: { opacity: 0 },
});
