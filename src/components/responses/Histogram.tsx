import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Bar } from '../../responses/bars';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  spacing,
  useTheme,
} from '../../theme';
import { formatNumber } from '../../utils/text';
import { AppText, TextButton } from '../ui';
import { BarButton, type ChartProps } from './BarButton';
import { BarChart } from './BarChart';
import { describeBar } from './labels';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;
const CORNER_RADIUS = 4;
const DIGIT_WIDTH = 8.5;
// The screen's margins and the card's padding.
const HORIZONTAL_INSET = 4 * spacing.lg;

interface Props extends ChartProps {
  legend?: ReactNode;
}

/**
 * Columns, or rows when the labels do not fit side by side. Columns narrower than a touch target
 * are not buttons, so the chart then offers its rows for filtering.
 */
export function Histogram({ bars, totalCount, legend }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const maxCount = Math.max(1, ...bars.map(bar => bar.count));
  const maxTextLength = Math.max(
    formatNumber(maxCount).length,
    ...bars.map(bar => bar.label.length),
  );
  const columnWidth =
    (Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET) / bars.length;
  const hasPressableColumns = columnWidth >= MIN_TOUCH_TARGET;
  const hasRoomForText =
    columnWidth >= maxTextLength * DIGIT_WIDTH * fontScale + spacing.xs;
  const isExpandable = hasRoomForText && !hasPressableColumns;

  return (
    <>
      {!hasRoomForText || (isExpandable && isExpanded) ? (
        <BarChart bars={bars} totalCount={totalCount} />
      ) : (
        <View style={styles.chart}>
          {bars.map(bar => (
            <BarButton
              key={bar.filter.key}
              bar={bar}
              description={describeBar(bar, totalCount)}
              isPressable={hasPressableColumns}
              style={styles.column}
            >
              <ColumnContent bar={bar} maxCount={maxCount} />
            </BarButton>
          ))}
        </View>
      )}
      {legend}
      {isExpandable && (
        <View style={styles.toggle}>
          <TextButton
            label={isExpanded ? 'Hide breakdown' : 'Show breakdown'}
            variant="captionStrong"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </>
  );
}

interface ColumnProps {
  bar: Bar;
  maxCount: number;
}

function ColumnContent({ bar, maxCount }: ColumnProps): ReactNode {
  const { colors } = useTheme();
  const height = Math.max(
    Math.round((MAX_BAR_HEIGHT * bar.count) / maxCount),
    MIN_BAR_HEIGHT,
  );
  return (
    <>
      <AppText variant="caption" color="mutedForeground" isCentered isTabular>
        {formatNumber(bar.count)}
      </AppText>
      <Svg width="100%" height={height}>
        {/* The lower corners fall outside the canvas, which leaves the base square. */}
        <Rect
          x="6%"
          width="88%"
          height={height + CORNER_RADIUS}
          rx={CORNER_RADIUS}
          fill={bar.count > 0 ? colors.primary : colors.separator}
        />
      </Svg>
      <AppText variant="caption" color="mutedForeground" isCentered>
        {bar.label}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs },
  // The touch target extends into the card's gap and padding.
  toggle: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
