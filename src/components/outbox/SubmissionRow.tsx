import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import type { Submission } from '../../outbox/submission';
import {
  describeNextAttempt,
  formatFillTime,
  getFormTitle,
  SOURCE_LABELS,
} from '../../outbox/submissionText';
import { Badge, ListItem } from '../ui';

const APPEARANCES = {
  queued: { icon: Clock, label: 'Queued', tone: 'warning' },
  sending: { icon: Send, label: 'Sending', tone: 'neutral' },
  sent: { icon: Check, label: 'Sent', tone: 'primary' },
} as const;

interface Props {
  submission: Submission;
  isOnline: boolean;
  nowMs: number;
  onOpenSubmission: (localId: string) => void;
  onOpenResponses: (formId: string) => void;
}

/** A waiting or sent submission. A failed one has a FailureCard instead. */
export function SubmissionRow({
  submission,
  isOnline,
  nowMs,
  onOpenSubmission,
  onOpenResponses,
}: Props): ReactNode {
  if (submission.state === 'failed') {
    return null;
  }
  const { icon, label, tone } = APPEARANCES[submission.state];
  const isUnsent = submission.state !== 'sent';
  const detailLines = [
    `${SOURCE_LABELS[submission.source]} · ${formatFillTime(submission, nowMs)}`,
    isUnsent && isOnline && describeNextAttempt(submission),
  ];
  return (
    <ListItem
      icon={icon}
      title={getFormTitle(submission)}
      detail={detailLines.filter(Boolean).join('\n')}
      accessory={<Badge label={label} tone={tone} />}
      onPress={() =>
        isUnsent
          ? onOpenSubmission(submission.localId)
          : onOpenResponses(submission.formId)
      }
    />
  );
}
