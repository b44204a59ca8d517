import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme';

// The screen's margins and the card's padding.
const HORIZONTAL_INSET = 4 * spacing.lg;

/** The width that a question's card leaves for its input, known before layout. */
export function useInputWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET;
}
