import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { useTheme } from '../../theme';
import type { ValueInputProps } from './inputProps';
import { listSteps, StepGrid } from './StepGrid';

const RATING_ICONS = { star: Star, heart: Heart, thumbUp: ThumbsUp };
const ICON_SIZES = { large: 40, small: 34 };
const MAX_LARGE_ICON_COUNT = 5;

export function RatingInput({
  question,
  ...valueProps
}: ValueInputProps<'rating'>): ReactNode {
  const { colors } = useTheme();
  const { ratingMax, ratingIcon } = question;
  const RatingIcon = RATING_ICONS[ratingIcon];
  const size =
    ratingMax > MAX_LARGE_ICON_COUNT ? ICON_SIZES.small : ICON_SIZES.large;
  return (
    <StepGrid
      {...valueProps}
      steps={listSteps(1, ratingMax)}
      getAccessibleName={step => `${step} of ${ratingMax}`}
      renderStep={step => {
        const isFilled = Number(step) <= Number(valueProps.value);
        return (
          <RatingIcon
            size={size}
            strokeWidth={1.75}
            color={isFilled ? colors.primaryText : colors.mutedForeground}
            fill={isFilled ? colors.primary : colors.transparent}
          />
        );
      }}
    />
  );
}
