import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme';
import { BottomInsetContext } from './BottomInset';

interface Props {
  /** Lets content scroll under the home indicator. End each list with a BottomInset. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, safe areas and keyboard avoidance. */
export function Screen({ isEdgeToEdge, children }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const contentInset = isEdgeToEdge ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom - contentInset,
            paddingLeft: insets.left,
          },
        ]}
      >
        <BottomInsetContext value={contentInset}>{children}</BottomInsetContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
