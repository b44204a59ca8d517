import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, IconTile, type IconComponent } from './Icon';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface Props {
  title: string;
  detail?: string;
  /** Drawn in place of `detail`. Screen readers announce it as a hint, not as part of the name. */
  hint?: string;
  icon?: IconComponent;
  iconTone?: Tone;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** `large` stands alone on its card, and `flush` sits on a sheet without one. */
  layout?: 'standard' | 'large' | 'flush';
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListItem({
  title,
  detail,
  hint,
  icon,
  iconTone,
  accessory,
  onPress,
  layout = 'standard',
  isDestructive,
  isDisabled,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const hasChevron = onPress && accessory === undefined && !isDestructive;
  const caption = hint ?? detail;
  const content = (
    <>
      {icon && !isLargeText && (
        <IconTile
          icon={icon}
          tone={isDestructive ? 'error' : iconTone}
          size={layout === 'large' ? 44 : 36}
        />
      )}
      <View style={[styles.text, layout === 'standard' && styles.standardText]}>
        <AppText
          variant="bodyStrong"
          color={isDestructive ? 'errorText' : 'foreground'}
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="mutedForeground">
            {caption}
          </AppText>
        ) : null}
      </View>
      {hasChevron ? (
        <Icon icon={ChevronRight} size={18} color="mutedForeground" />
      ) : (
        accessory
      )}
    </>
  );
  const rowStyle = [styles.row, styles[layout]];
  return onPress ? (
    <Touchable
      aria-label={hint && title}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  standard: { minHeight: 60, paddingHorizontal: spacing.lg },
  large: { padding: spacing.lg },
  flush: { minHeight: 48, paddingVertical: spacing.xs },
  text: { flex: 1, gap: 2 },
  standardText: { paddingVertical: 10 },
  // Keeps a right-to-left title beside its icon.
  title: { textAlign: 'left' },
});
