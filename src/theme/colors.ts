export const darkColors = {
  background: '#000000',
  card: '#141414',
  floatingCard: '#2C2C2E',
  floatingCardBorder: '#39393D',
  control: '#1C1C1E',
  selectedControl: '#2C2C2E',
  separator: '#2C2C2E',
  neutralFill: '#636366',
  switchTrack: '#39393D',
  switchThumb: '#FFFFFF',
  foreground: '#FFFFFF',
  mutedForeground: '#98989F',
  primary: '#30D158',
  onPrimary: '#04210C',
  primaryText: '#30D158',
  primaryTint: 'rgba(48, 209, 88, 0.14)',
  errorText: '#FF6961',
  errorTint: 'rgba(255, 69, 58, 0.14)',
  warningText: '#FF9F0A',
  warningTint: 'rgba(255, 159, 10, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  // Scanners need dark modules on a light ground in both themes.
  qrBackground: '#FFFFFF',
  qrForeground: '#000000',
  transparent: 'transparent',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  ...darkColors,
  background: '#F5F5F7',
  card: '#FFFFFF',
  floatingCard: '#FFFFFF',
  floatingCardBorder: '#D1D1D6',
  control: '#E8E8ED',
  selectedControl: '#FFFFFF',
  separator: '#E5E5EA',
  neutralFill: '#8E8E93',
  switchTrack: '#D1D1D6',
  foreground: '#1C1C1E',
  mutedForeground: '#636366',
  primaryText: '#16732F',
  errorText: '#C4241B',
  errorTint: 'rgba(255, 69, 58, 0.12)',
  warningText: '#8F5200',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Tone = 'primary' | 'neutral' | 'warning' | 'error';

/** The text and background colors of a tinted element. */
export const toneColors: Record<Tone, { text: ColorName; tint: ColorName }> = {
  primary: { text: 'primaryText', tint: 'primaryTint' },
  neutral: { text: 'mutedForeground', tint: 'control' },
  warning: { text: 'warningText', tint: 'warningTint' },
  error: { text: 'errorText', tint: 'errorTint' },
};
