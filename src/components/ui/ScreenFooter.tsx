import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { contentColumn, spacing } from '../../theme';
import { BottomInset } from './BottomInset';
import { Separator } from './Separator';
import { useFooterMeasurement } from './useFooterMeasurement';

interface Props {
  contentStyle?: ViewProps['style'];
  children: ReactNode;
}

/** The screen's main actions, fixed below its content and above the keyboard. */
export function ScreenFooter({ contentStyle, children }: Props): ReactNode {
  const handleLayout = useFooterMeasurement();
  return (
    <View>
      <Separator />
      <View onLayout={handleLayout} style={[styles.content, contentStyle]}>
        {children}
      </View>
      <BottomInset />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.sm, paddingVertical: spacing.md },
});
