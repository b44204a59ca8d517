export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const cornerRadius = { field: 8, card: 12, sheet: 16, pill: 999 };

export const iconSize = { small: 16, medium: 20, large: 22 };

export const MIN_TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 200;

/** Centers content on wide screens, inside the side margins. */
export const contentColumn = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  paddingHorizontal: spacing.lg,
} as const;
