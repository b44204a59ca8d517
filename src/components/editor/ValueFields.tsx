import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import {
  RATING_MAX_RANGE,
  SCALE_HIGH_RANGE,
  SCALE_LOW_RANGE,
} from '../../forms/limits';
import { GroupLabel, SegmentedControl, TextField } from '../ui';
import type { QuestionFieldProps } from './questionFieldProps';
import { StepperRow } from './StepperRow';
import { SwitchRow } from './SwitchRow';

const RATING_ICON_SEGMENTS = [
  { value: 'star', label: 'Stars' },
  { value: 'heart', label: 'Hearts' },
  { value: 'thumbUp', label: 'Thumbs up' },
] as const;

export function ScaleFields({
  draft,
  errors,
  onChange,
}: QuestionFieldProps): ReactNode {
  return (
    <>
      <GroupLabel>Scale</GroupLabel>
      <StepperRow
        label="Lowest value"
        value={draft.scaleLow}
        range={SCALE_LOW_RANGE}
        error={errors.scaleLow}
        onChange={scaleLow => onChange({ scaleLow })}
      />
      <TextField
        label="Label for the lowest value"
        icon={Tag}
        value={draft.lowLabel}
        returnKeyType="done"
        onChangeText={lowLabel => onChange({ lowLabel })}
      />
      <StepperRow
        label="Highest value"
        value={draft.scaleHigh}
        range={SCALE_HIGH_RANGE}
        error={errors.scaleHigh}
        onChange={scaleHigh => onChange({ scaleHigh })}
      />
      <TextField
        label="Label for the highest value"
        icon={Tag}
        value={draft.highLabel}
        returnKeyType="done"
        onChangeText={highLabel => onChange({ highLabel })}
      />
    </>
  );
}

export function RatingFields({
  draft,
  errors,
  onChange,
}: QuestionFieldProps): ReactNode {
  return (
    <>
      <GroupLabel>Rating</GroupLabel>
      <SegmentedControl
        segments={RATING_ICON_SEGMENTS}
        value={draft.ratingIcon}
        onChange={ratingIcon => onChange({ ratingIcon })}
      />
      <StepperRow
        label="Highest rating"
        value={draft.ratingMax}
        range={RATING_MAX_RANGE}
        error={errors.ratingMax}
        onChange={ratingMax => onChange({ ratingMax })}
      />
    </>
  );
}

export function DateFields({ draft, onChange }: QuestionFieldProps): ReactNode {
  return (
    <>
      <SwitchRow
        label="Ask for the year"
        value={draft.includeYear}
        onChange={includeYear => onChange({ includeYear })}
      />
      <SwitchRow
        label="Ask for the time"
        value={draft.includeTime}
        onChange={includeTime => onChange({ includeTime })}
      />
    </>
  );
}

export function TimeFields({ draft, onChange }: QuestionFieldProps): ReactNode {
  return (
    <SwitchRow
      label="Ask for a duration"
      value={draft.isDuration}
      onChange={isDuration => onChange({ isDuration })}
    />
  );
}
