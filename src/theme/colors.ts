export const lightColors = {
  primary: '#2457E6',
  onPrimary: '#FFFFFF',
  danger: '#BE2323',
  header: '#2457E6',
  headerInset: '#1D47BD',
  headerHighlight: '#FFFFFF26',
  screen: '#F6F7FB',
  card: '#FFFFFF',
  inset: '#EFF1F6',
  toast: '#FFFFFF',
  text: '#121829',
  secondaryText: '#5B6478',
  border: '#E3E6EE',
  controlOutline: '#8A93A8',
  selectedSegment: '#FFFFFF',
  onSelectedSegment: '#2457E6',
  inverse: '#121829',
  onInverse: '#FFFFFF',
  backdrop: '#0F142280',
  link: '#2457E6',
  linkTint: '#E9EFFE',
  success: '#13753A',
  successTint: '#DFF6E7',
  warning: '#96500A',
  warningTint: '#FDF0D5',
  error: '#BE2323',
  errorTint: '#FDE6E6',
  ai: '#6D35D9',
  aiTint: '#F0E9FE',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  primary: '#3566F0',
  onPrimary: '#FFFFFF',
  danger: '#C93434',
  header: '#18275C',
  headerInset: '#131F4B',
  headerHighlight: '#FFFFFF1F',
  screen: '#0F1422',
  card: '#1A2133',
  inset: '#252D42',
  toast: '#2C3550',
  text: '#F3F5FA',
  secondaryText: '#A3ACC0',
  border: '#2C3550',
  controlOutline: '#6B7691',
  selectedSegment: '#3566F0',
  onSelectedSegment: '#FFFFFF',
  inverse: '#333D59',
  onInverse: '#FFFFFF',
  backdrop: '#000000A6',
  link: '#93B0FF',
  linkTint: '#1D2B55',
  success: '#6BDB95',
  successTint: '#15341F',
  warning: '#F6C165',
  warningTint: '#3B2C10',
  error: '#FF9A9A',
  errorTint: '#431C1F',
  ai: '#C3A6FF',
  aiTint: '#2E2250',
};

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const tones = {
  neutral: { foreground: 'secondaryText', background: 'inset' },
  primary: { foreground: 'link', background: 'linkTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  ai: { foreground: 'ai', background: 'aiTint' },
  header: { foreground: 'onPrimary', background: 'headerInset' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;
