import { useState, type ReactNode } from 'react';
import { formatNumber } from '../../utils/text';
import { TextButton } from '../ui';

const EXPANSION_STEP = 50;

interface Props<Row> {
  rows: readonly Row[];
  initialCount: number;
  renderRow: (row: Row, index: number) => ReactNode;
}

/** Rows inside a card, which cannot be virtualized and so are revealed in steps. */
export function ExpandableList<Row>({
  rows,
  initialCount,
  renderRow,
}: Props<Row>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(rows.length - visibleCount, EXPANSION_STEP);
  return (
    <>
      {rows.slice(0, visibleCount).map(renderRow)}
      {nextCount > 0 && (
        <TextButton
          label={`Show ${formatNumber(nextCount)} more`}
          variant="captionStrong"
          onPress={() => setVisibleCount(visibleCount + EXPANSION_STEP)}
        />
      )}
    </>
  );
}
