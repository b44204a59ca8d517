import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme';

// react-native-modal replaces a duration of zero with its default.
const REDUCED_DURATION_MS = 1;

export function useMotionDurationMs(): number {
  return useReducedMotion() ? REDUCED_DURATION_MS : MOTION_DURATION_MS;
}
