import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { PullToRefresh } from '../PullToRefresh';
import { Button, ScrollColumn, StatusView } from '../ui';

interface Props {
  onRefresh: () => Promise<unknown>;
  onShare: () => void;
}

export function EmptyResponses({ onRefresh, onShare }: Props): ReactNode {
  return (
    <ScrollColumn refreshControl={<PullToRefresh onRefresh={onRefresh} />}>
      <StatusView
        icon={ChartColumn}
        title="No responses yet."
        message="Share the form to start collecting answers."
      >
        <Button label="Share form" icon={Share} onPress={onShare} />
      </StatusView>
    </ScrollColumn>
  );
}
