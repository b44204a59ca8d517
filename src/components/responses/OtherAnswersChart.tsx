import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasAnswerKey, type AnswerField } from '../../responses/answerFields';
import { createValueBar } from '../../responses/bars';
import type { ChartSummary } from '../../responses/summaries';
import { spacing, useTheme } from '../../theme';
import { BarRow } from './BarChart';
import { ExpandableList } from './ExpandableList';

const INITIAL_BAR_COUNT = 5;

interface Props {
  field: AnswerField;
  summary: ChartSummary;
}

/**
 * Charts each value under the Other bar. Google does not mark typed text, so on a question that
 * offers Other this is also where a removed option has its bar.
 */
export function OtherAnswersChart({
  field,
  summary: { otherValueCounts, answerCount },
}: Props): ReactNode {
  const { colors } = useTheme();
  if (otherValueCounts.length === 0) {
    return null;
  }
  return (
    <View style={[styles.chart, { borderColor: colors.separator }]}>
      <ExpandableList
        rows={otherValueCounts}
        initialCount={INITIAL_BAR_COUNT}
        renderRow={([value, count]) => (
          <BarRow
            key={value}
            bar={createValueBar(field, value, count)}
            totalCount={answerCount}
            hasAnswerKey={hasAnswerKey(field)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingStart: spacing.md, borderStartWidth: 2 },
});
