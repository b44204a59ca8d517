import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { listCorrectOptions } from '../../editor/buildQuestion';
import { hasAnswerKey } from '../../editor/grading';
import { POINTS_RANGE } from '../../forms/limits';
import { isChoiceType } from '../../forms/types';
import { AppText, Banner, GroupLabel, TextField } from '../ui';
import { EntryList } from './EntryList';
import type { QuestionFieldProps } from './questionFieldProps';
import { StepperRow } from './StepperRow';

const FEEDBACK_FIELD_PROPS = {
  feedbackRight: { label: 'Feedback for a right answer', icon: CircleCheck },
  feedbackWrong: { label: 'Feedback for a wrong answer', icon: CircleX },
  feedbackGeneral: { label: 'Feedback for any answer', icon: MessageCircle },
};

/** The points, accepted answers and feedback of a question. */
export function QuizFields({
  item,
  draft,
  errors,
  scrollRef,
  onChange,
}: QuestionFieldProps): ReactNode {
  if (draft.type === 'grid') {
    return (
      <AppText variant="caption" color="mutedForeground">
        A grid’s points and answer key are set in Google Forms on the web.
      </AppText>
    );
  }
  const isChoice = isChoiceType(draft.type);
  const isKeyMissing = isChoice && listCorrectOptions(draft).length === 0;
  const hasSavedGeneralFeedback =
    item.kind === 'question' && item.question.feedbackGeneral !== '';
  const feedbackFields =
    !isChoice || (isKeyMissing && hasSavedGeneralFeedback)
      ? (['feedbackGeneral'] as const)
      : (['feedbackRight', 'feedbackWrong'] as const);

  return (
    <>
      {draft.type === 'short' && (
        <EntryList
          heading="Correct answers"
          entryName="Correct answer"
          entries={draft.acceptedAnswers}
          scrollRef={scrollRef}
          onChange={acceptedAnswers => onChange({ acceptedAnswers })}
        />
      )}
      <GroupLabel>Quiz</GroupLabel>
      {isKeyMissing && (hasAnswerKey(item) || draft.points > 0) && (
        <Banner
          icon={TriangleAlert}
          message="This question has no correct answer."
          isInset
        />
      )}
      <StepperRow
        label="Points"
        value={draft.points}
        range={POINTS_RANGE}
        error={errors.points}
        onChange={points => onChange({ points })}
      />
      {feedbackFields.map(name => (
        <TextField
          key={name}
          {...FEEDBACK_FIELD_PROPS[name]}
          value={draft[name]}
          error={errors[name]}
          multiline
          onChangeText={text => onChange({ [name]: text })}
        />
      ))}
    </>
  );
}
