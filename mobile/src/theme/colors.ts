const sharedColors = {
  primary: '#E60000',
  onPrimary: '#FFFFFF',
  onHeader: '#FFFFFF',
  headerFill: 'rgba(255, 255, 255, 0.2)',
  headerTrack: 'rgba(255, 255, 255, 0.35)',
  /** Text on an `onHeader` surface, such as a stop marker or the selected eSIM. */
  onHeaderInverse: '#111111',
  headerAccent: '#D10A0A',
  unreadDot: '#FFD23F',
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.05)',
};

export const lightColors = {
  ...sharedColors,
  headerStart: '#D5201F',
  headerEnd: '#9C1012',
  /** Behind text in the header, which would have too little contrast on `headerFill`. */
  headerShade: '#8F0E10',
  accent: '#D10A0A',
  accentTint: '#FFF1F1',
  background: '#FFFFFF',
  card: '#FFFFFF',
  fill: '#F3F3F5',
  subtleFill: '#F8F8F9',
  border: '#ECECEF',
  text: '#111111',
  mutedText: '#5F6673',
  success: '#17753A',
  successTint: '#EAF7EE',
  warning: '#B45309',
  warningTint: '#FFF8EB',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  headerStart: '#9C1517',
  headerEnd: '#560A0C',
  headerShade: '#4D090B',
  accent: '#FF7A73',
  accentTint: '#341A1C',
  background: '#111114',
  card: '#1C1C21',
  fill: '#2A2A31',
  subtleFill: '#232329',
  border: '#2E2E36',
  text: '#F5F5F7',
  mutedText: '#A1A6B0',
  success: '#4CD080',
  successTint: '#14301F',
  warning: '#FBBF24',
  warningTint: '#33280F',
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'text', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
};
