import Check from 'lucide-react-native/icons/check';
import { useMemo, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { getItemTitle } from '../../editor/itemNames';
import type { GridItem } from '../../forms/types';
import { useResponseView } from '../../hooks/useResponseView';
import { formatPercentage, type Bar } from '../../responses/bars';
import { summarizeGrid, type GridRowSummary } from '../../responses/summaries';
import { cornerRadius, MIN_TOUCH_TARGET, spacing, useTheme } from '../../theme';
import { formatCount, formatNumber } from '../../utils/text';
import { AppText, Icon } from '../ui';
import { BarButton } from './BarButton';
import { ExpandableList } from './ExpandableList';
import { describeBar, formatBarLabel } from './labels';
import { SummaryCard } from './SummaryCard';

const MIN_COLUMN_WIDTH = MIN_TOUCH_TARGET + spacing.xs;
const MAX_COLUMN_WIDTH = 96;
const LABEL_CHARACTER_WIDTH = 7;
const INITIAL_ROW_COUNT = 8;
// Keeps the text on the fullest cell above a contrast of 4.5:1.
const MAX_FILL_OPACITY = 0.55;

/** A heat map: the more of a row's respondents chose a column, the greener its cell. */
export function GridSummaryCard({ item }: { item: GridItem }): ReactNode {
  const { colors } = useTheme();
  const { responses } = useResponseView();
  const { fontScale } = useWindowDimensions();
  const { answerCount, rows } = useMemo(
    () => summarizeGrid(item, responses),
    [item, responses],
  );
  const columns = rows[0]?.bars ?? [];
  const width = columns.length * computeColumnWidth(columns) * fontScale;
  return (
    <SummaryCard
      title={getItemTitle(item)}
      detail={formatCount(answerCount, 'answer')}
    >
      <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
        <View style={[styles.table, { width }]}>
          <View
            aria-hidden
            style={[
              styles.cells,
              styles.header,
              { borderBottomColor: colors.separator },
            ]}
          >
            {columns.map(bar => (
              <AppText
                key={bar.filter.key}
                variant="footnote"
                color="mutedForeground"
                isCentered
                numberOfLines={3}
                style={styles.columnLabel}
              >
                {formatBarLabel(bar)}
              </AppText>
            ))}
          </View>
          <ExpandableList
            rows={rows}
            initialCount={INITIAL_ROW_COUNT}
            renderRow={renderRow}
          />
        </View>
      </ScrollView>
    </SummaryCard>
  );
}

/** Returns the narrowest width at which no word of a label breaks. */
function computeColumnWidth(columns: readonly Bar[]): number {
  const wordWidths = columns
    .flatMap(bar => formatBarLabel(bar).split(' '))
    .map(word => word.length * LABEL_CHARACTER_WIDTH);
  return Math.min(Math.max(MIN_COLUMN_WIDTH, ...wordWidths), MAX_COLUMN_WIDTH);
}

function renderRow(row: GridRowSummary, index: number): ReactNode {
  return (
    <View key={index} style={styles.row}>
      <AppText numberOfLines={3}>{row.title}</AppText>
      <View style={styles.cells}>
        {row.bars.map(bar => (
          <GridCell key={bar.filter.key} row={row} bar={bar} />
        ))}
      </View>
    </View>
  );
}

function GridCell({ row, bar }: { row: GridRowSummary; bar: Bar }): ReactNode {
  const { colors } = useTheme();
  return (
    <BarButton
      bar={bar}
      description={`${row.title}, ${describeBar(bar, row.answerCount)}`}
      style={[styles.cell, { backgroundColor: colors.control }]}
    >
      {bar.count > 0 && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Rect
            width="100%"
            height="100%"
            rx={cornerRadius.field}
            fill={colors.primary}
            fillOpacity={(MAX_FILL_OPACITY * bar.count) / row.answerCount}
          />
        </Svg>
      )}
      <View style={styles.count}>
        <AppText variant="captionStrong" isTabular>
          {formatNumber(bar.count)}
        </AppText>
        {bar.isCorrect && <Icon icon={Check} size={14} />}
      </View>
      <AppText variant="footnote" isTabular>
        {formatPercentage(bar.count, row.answerCount)}
      </AppText>
    </BarButton>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  table: { flexGrow: 1, gap: spacing.sm },
  header: {
    alignItems: 'flex-end',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  columnLabel: { flex: 1 },
  row: { gap: spacing.xs },
  cells: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.field,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
