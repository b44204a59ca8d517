import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRetrySubmission } from '../../hooks/useOutboxActions';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStore';
import { isAmbiguous, type UnsentSubmission } from '../../outbox/submission';
import { listSubmissionFields } from '../../outbox/submissionFields';
import {
  describeDelayCause,
  describeFailure,
  describeNextAttempt,
  getFormTitle,
  SOURCE_LABELS,
} from '../../outbox/submissionText';
import { formatAnswer } from '../../responses/answerText';
import { spacing } from '../../theme';
import { runInBackground } from '../../utils/logging';
import { formatDayAndTime } from '../../utils/time';
import { AppText, Banner, Button, ButtonRow, ListGroup, Sheet } from '../ui';

interface Props {
  submission: UnsentSubmission;
  isOpen: boolean;
  onClose: () => void;
  onDelete: () => void;
}

/** The answers of an unsent submission, with Retry and Delete. */
export function SubmissionSheet({
  submission,
  isOpen,
  onClose,
  onDelete,
}: Props): ReactNode {
  const isOnline = useIsOnline();
  const retry = useRetrySubmission(submission);
  const nextAttemptText = isOnline && describeNextAttempt(submission);
  const footer = (
    <ButtonRow>
      <Button
        isFlexible
        variant="destructive"
        label="Delete"
        onPress={onDelete}
      />
      {!isAmbiguous(submission) && (
        <Button
          isFlexible
          label="Retry"
          isDisabled={!isOnline}
          onPress={() => {
            retry.runAction();
            onClose();
          }}
        />
      )}
    </ButtonRow>
  );
  return (
    <Sheet
      isOpen={isOpen}
      title={getFormTitle(submission)}
      onClose={onClose}
      footer={footer}
    >
      <AppText variant="caption" color="mutedForeground">
        {`${SOURCE_LABELS[submission.source]} · ${formatDayAndTime(submission.createdAtMs)}`}
      </AppText>
      {submission.state === 'failed' && (
        <Banner
          isInset
          tone="error"
          icon={CircleAlert}
          message={describeFailure(submission).summary}
        />
      )}
      {nextAttemptText && (
        <Banner
          isInset
          icon={Clock}
          message={`${describeDelayCause(submission)}. ${nextAttemptText}.`}
        />
      )}
      <AnswerList submission={submission} />
    </Sheet>
  );
}

function AnswerList({ submission }: Pick<Props, 'submission'>): ReactNode {
  const { formCache } = useServices();
  const { formId, answers, email } = submission;
  const form = useStoreSelector(formCache, forms => forms.get(formId));
  useEffect(
    () => runInBackground('loadForm', formCache.loadForm(formId)),
    [formCache, formId],
  );

  const rows = listSubmissionFields(form, [submission]).flatMap(field => {
    const text = formatAnswer(field, answers[field.questionId] ?? []);
    return text ? [{ key: field.questionId, title: field.title, text }] : [];
  });
  if (email) {
    rows.unshift({ key: 'email', title: 'Email', text: email });
  }
  if (rows.length === 0) {
    return <AppText>No question was answered.</AppText>;
  }
  return (
    <ListGroup>
      {rows.map(({ key, title, text }) => (
        <View key={key} style={styles.answer}>
          <AppText variant="caption" color="mutedForeground">
            {title}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 2, paddingVertical: spacing.md },
});
