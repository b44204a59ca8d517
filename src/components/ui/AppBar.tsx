import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  contentColumn,
  MIN_TOUCH_TARGET,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_TITLE_FONT_SCALE = 1.4;

interface Props {
  title: string;
  /** At most two IconButtons. */
  children?: ReactNode;
}

export function AppBar({
  title,
  onBack,
  children,
}: Props & { onBack: () => void }): ReactNode {
  const { colors } = useTheme();
  const sideStyle = children ? styles.wideSide : styles.narrowSide;
  return (
    <View
      style={[
        styles.bar,
        styles.standardBar,
        { borderBottomColor: colors.separator },
      ]}
    >
      <View style={sideStyle}>
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      </View>
      <AppText
        role="heading"
        variant="barTitle"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[sideStyle, styles.actions]}>{children}</View>
    </View>
  );
}

export function LargeAppBar({ title, children }: Props): ReactNode {
  return (
    <View style={[styles.bar, styles.largeBar]}>
      <AppText
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center' },
  standardBar: {
    paddingHorizontal: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  largeBar: { ...contentColumn, paddingRight: spacing.sm },
  title: { flex: 1 },
  narrowSide: { width: MIN_TOUCH_TARGET },
  wideSide: { width: MIN_TOUCH_TARGET * 2 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
