import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import {
  formatPercentage,
  MAX_COLLAPSED_BAR_COUNT,
  type Bar,
} from '../../responses/bars';
import { iconSize, MIN_TOUCH_TARGET, spacing, useTheme } from '../../theme';
import { formatNumber } from '../../utils/text';
import { AppText, Icon } from '../ui';
import { BarButton, type ChartProps } from './BarButton';
import { ExpandableList } from './ExpandableList';
import { describeBar, formatBarLabel } from './labels';

const BAR_HEIGHT = 8;
const MIN_BAR_PERCENTAGE = 2;

export function BarChart({ bars, totalCount }: ChartProps): ReactNode {
  const hasAnswerKey = bars.some(bar => bar.isCorrect);
  return (
    <View>
      <ExpandableList
        rows={bars}
        initialCount={MAX_COLLAPSED_BAR_COUNT}
        renderRow={bar => (
          <BarRow
            key={bar.filter.key}
            bar={bar}
            totalCount={totalCount}
            hasAnswerKey={hasAnswerKey}
          />
        )}
      />
    </View>
  );
}

interface BarRowProps {
  bar: Bar;
  totalCount: number;
  /** Mutes the bar unless it is correct. */
  hasAnswerKey: boolean;
}

export function BarRow({
  bar,
  totalCount,
  hasAnswerKey,
}: BarRowProps): ReactNode {
  const { colors } = useTheme();
  const isWrong = hasAnswerKey && !bar.isCorrect;
  return (
    <BarButton
      bar={bar}
      description={describeBar(bar, totalCount)}
      style={styles.row}
    >
      <View style={styles.textRow}>
        <AppText numberOfLines={3} style={styles.label}>
          {formatBarLabel(bar)}
        </AppText>
        {bar.isCorrect && (
          <Icon icon={Check} size={iconSize.small} color="primaryText" />
        )}
        <AppText
          variant="caption"
          color="mutedForeground"
          isTabular
          style={styles.count}
        >
          {formatNumber(bar.count)} · {formatPercentage(bar.count, totalCount)}
        </AppText>
      </View>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect
          width="100%"
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={colors.control}
        />
        {bar.count > 0 && (
          <Rect
            width={`${Math.max((100 * bar.count) / totalCount, MIN_BAR_PERCENTAGE)}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={isWrong ? colors.neutralFill : colors.primary}
          />
        )}
      </Svg>
    </BarButton>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, gap: spacing.xs, paddingVertical: 6 },
  textRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  count: { flexShrink: 0, marginLeft: 'auto' },
});
