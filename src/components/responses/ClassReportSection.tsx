import { useMemo, type ReactNode } from 'react';
import { useResponseView } from '../../hooks/useResponseView';
import { getFieldLabel } from '../../responses/answerFields';
import { formatPercentage } from '../../responses/bars';
import { buildClassReport } from '../../responses/classReport';
import type { CorrectnessCounts } from '../../responses/grades';
import type { Tone } from '../../theme';
import { formatCount, formatNumber } from '../../utils/text';
import { Badge, GroupLabel, ListGroup, ListItem, StatisticRow } from '../ui';
import { Histogram } from './Histogram';
import { formatAverage, formatCorrectCount } from './labels';
import { SummaryCard } from './SummaryCard';

function getCorrectnessTone(counts: CorrectnessCounts): Tone {
  const correctRatio = counts.correctCount / counts.gradedCount;
  if (correctRatio < 0.4) {
    return 'error';
  }
  return correctRatio < 0.7 ? 'warning' : 'neutral';
}

export function ClassReportSection(): ReactNode {
  const { fields, responses, totalPoints, openQuestion } = useResponseView();
  const { average, median, ungradedCount, scoreBars, mostMissed } = useMemo(
    () => buildClassReport(fields, responses, totalPoints),
    [fields, responses, totalPoints],
  );
  const gradedCount = responses.length - ungradedCount;
  const totalText = `Out of ${formatCount(totalPoints, 'point')}`;
  return (
    <>
      <StatisticRow
        statistics={[
          { label: 'Responses', value: formatNumber(responses.length) },
          { label: 'Average', value: formatAverage(average) },
          { label: 'Median', value: formatAverage(median) },
        ]}
      />
      <SummaryCard
        title="Scores"
        detail={
          ungradedCount > 0
            ? `${totalText} · ${formatNumber(ungradedCount)} not graded`
            : totalText
        }
      >
        {gradedCount > 0 && (
          <Histogram bars={scoreBars} totalCount={gradedCount} />
        )}
      </SummaryCard>
      {mostMissed.length > 0 && (
        <>
          <GroupLabel>Most missed</GroupLabel>
          <ListGroup>
            {mostMissed.map(({ field, ...counts }) => (
              <ListItem
                key={field.questionId}
                title={getFieldLabel(field)}
                detail={formatCorrectCount(counts)}
                onPress={() => openQuestion(field)}
                accessory={
                  <Badge
                    label={formatPercentage(
                      counts.correctCount,
                      counts.gradedCount,
                    )}
                    tone={getCorrectnessTone(counts)}
                  />
                }
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
