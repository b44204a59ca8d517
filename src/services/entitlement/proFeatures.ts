export const PRO_FEATURES = [
  'describe',
  'kiosk',
  'offlineFill',
  'checkIn',
  'csvExport',
  'notifications',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

export interface UpgradeRequest {
  /** The feature that was tapped. Settings' Upgrade button names none. */
  feature?: ProFeature;
  /** Runs once the account has Pro and the upgrade sheet has closed. */
  onUpgraded?: () => void;
}
