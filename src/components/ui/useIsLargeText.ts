import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.5;

/** True when text needs the width of the icons beside it, or words would break. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
