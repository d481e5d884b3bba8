export type FontRole = 'bold' | 'semiBold' | 'body';

type TextMetrics = { fontRole: FontRole; fontSize: number; lineHeight: number };

export const typography = {
  figure: { fontRole: 'bold', fontSize: 44, lineHeight: 52 },
  hero: { fontRole: 'bold', fontSize: 36, lineHeight: 40 },
  headline: { fontRole: 'bold', fontSize: 28, lineHeight: 34 },
  title: { fontRole: 'bold', fontSize: 22, lineHeight: 28 },
  section: { fontRole: 'semiBold', fontSize: 20, lineHeight: 26 },
  subtitle: { fontRole: 'bold', fontSize: 17, lineHeight: 22 },
  label: { fontRole: 'semiBold', fontSize: 15, lineHeight: 20 },
  chip: { fontRole: 'bold', fontSize: 12, lineHeight: 16 },
  body: { fontRole: 'body', fontSize: 15, lineHeight: 22 },
  caption: { fontRole: 'body', fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof typography;

/** As in the systems' own text styles, text that is already large grows less than body text. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.2,
  hero: 1.2,
  headline: 1.3,
  title: 1.5,
  section: 1.6,
  subtitle: 1.8,
};
