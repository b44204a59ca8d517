import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, useTheme } from '../../theme';
import { Touchable } from '../ui';
import type { ValueInputProps } from './inputProps';
import { useInputWidth } from './useInputWidth';

const RATING_ICONS = { star: Star, heart: Heart, thumbUp: ThumbsUp };

export function RatingInput({
  question,
  label,
  value,
  onChange,
}: ValueInputProps<'rating'>): ReactNode {
  const { colors } = useTheme();
  const { ratingMax, ratingIcon } = question;
  const RatingIcon = RATING_ICONS[ratingIcon];
  const maxColumnCount = Math.max(
    Math.floor(useInputWidth() / MIN_TOUCH_TARGET),
    1,
  );
  const rowCount = Math.ceil(ratingMax / maxColumnCount);
  const widthPercentage = Math.floor(100 / Math.ceil(ratingMax / rowCount));
  const ratings = Array.from({ length: ratingMax }, (_, index) => index + 1);
  return (
    <View role="radiogroup" aria-label={label} style={styles.ratings}>
      {ratings.map(rating => {
        const isFilled = rating <= Number(value);
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-label={`${rating} of ${ratingMax}`}
            aria-checked={rating === Number(value)}
            onPress={() => onChange(String(rating))}
            style={[styles.rating, { width: `${widthPercentage}%` }]}
          >
            <RatingIcon
              size={40}
              strokeWidth={1.75}
              color={isFilled ? colors.primaryText : colors.mutedForeground}
              fill={isFilled ? colors.primary : colors.transparent}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ratings: { flexDirection: 'row', flexWrap: 'wrap' },
  rating: { height: 52, alignItems: 'center', justifyContent: 'center' },
});
