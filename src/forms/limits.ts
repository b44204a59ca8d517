export interface Range {
  min: number;
  max: number;
}

/** In code points. */
export const MAX_TITLE_LENGTH = 300;
/** For descriptions and quiz feedback. */
export const MAX_TEXT_LENGTH = 100_000;
/** "Other" counts as an option. */
export const MAX_OPTION_COUNT = 200;
export const MAX_GRID_ROW_COUNT = 50;
export const MAX_GRID_COLUMN_COUNT = 50;
export const MAX_IMAGE_MEGABYTES = 10;

export const SCALE_LOW_RANGE: Range = { min: 0, max: 1 };
export const SCALE_HIGH_RANGE: Range = { min: 2, max: 10 };
export const RATING_MAX_RANGE: Range = { min: 3, max: 10 };
export const POINTS_RANGE: Range = { min: 0, max: 1_000 };
