import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ResponseFilter } from '../../responses/filters';
import {
  cornerRadius,
  iconSize,
  MIN_TOUCH_TARGET,
  spacing,
  useTheme,
} from '../../theme';
import { formatNumber } from '../../utils/text';
import { AppText, Icon, Touchable } from '../ui';

const MAX_CHIP_WIDTH = 220;

interface Props {
  filters: readonly ResponseFilter[];
  matchCount: number;
  totalCount: number;
  onRemove: (key: string) => void;
}

/** The applied filters, each of which a press clears. */
export function FilterChips({
  filters,
  matchCount,
  totalCount,
  onRemove,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      <AppText
        variant="caption"
        color="mutedForeground"
        isTabular
        aria-live="polite"
      >
        {formatNumber(matchCount)} of {formatNumber(totalCount)}
      </AppText>
      {filters.map(({ key, label }) => (
        <Touchable
          key={key}
          aria-label={`Clear filter ${label}`}
          onPress={() => onRemove(key)}
          style={styles.target}
        >
          <View style={[styles.chip, { backgroundColor: colors.primaryTint }]}>
            <AppText
              variant="captionStrong"
              color="primaryText"
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </AppText>
            <Icon icon={X} size={iconSize.small} color="primaryText" />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the side margins, to the edge of the screen.
  scrollView: { marginHorizontal: -spacing.lg, marginBottom: -spacing.xs },
  row: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    maxWidth: MAX_CHIP_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.pill,
  },
  label: { flexShrink: 1 },
});
