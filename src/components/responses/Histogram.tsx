import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { MAX_CONTENT_WIDTH, spacing, useTheme } from '../../theme';
import { formatNumber } from '../../utils/text';
import { AppText } from '../ui';
import { BarButton, type ChartProps } from './BarButton';
import { BarChart } from './BarChart';
import { describeBar } from './labels';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;
const CORNER_RADIUS = 4;
const DIGIT_WIDTH = 8.5;
// The screen's margins and the card's padding.
const HORIZONTAL_INSET = 4 * spacing.lg;

/** Vertical bars, or horizontal ones when the labels do not fit side by side. */
export function Histogram({ bars, totalCount }: ChartProps): ReactNode {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const maxCount = Math.max(1, ...bars.map(bar => bar.count));
  const maxTextLength = Math.max(
    formatNumber(maxCount).length,
    ...bars.map(bar => bar.label.length),
  );
  const requiredWidth =
    bars.length * (maxTextLength * DIGIT_WIDTH * fontScale + spacing.xs);
  if (requiredWidth > Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET) {
    return <BarChart bars={bars} totalCount={totalCount} />;
  }

  return (
    <View style={styles.chart}>
      {bars.map(bar => {
        const height = Math.max(
          Math.round((MAX_BAR_HEIGHT * bar.count) / maxCount),
          MIN_BAR_HEIGHT,
        );
        return (
          <BarButton
            key={bar.filter.key}
            bar={bar}
            description={describeBar(bar, totalCount)}
            style={styles.column}
          >
            <AppText
              variant="caption"
              color="mutedForeground"
              isCentered
              isTabular
            >
              {formatNumber(bar.count)}
            </AppText>
            <Svg width="100%" height={height}>
              {/* The lower corners fall outside the canvas, which leaves the base square. */}
              <Rect
                x="3%"
                width="94%"
                height={height + CORNER_RADIUS}
                rx={CORNER_RADIUS}
                fill={bar.count > 0 ? colors.primary : colors.separator}
              />
            </Svg>
            <AppText variant="caption" color="mutedForeground" isCentered>
              {bar.label}
            </AppText>
          </BarButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs },
});
