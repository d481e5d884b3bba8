export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = {
  sheet: 24,
  card: 24,
  button: 24,
  row: 20,
  group: 16,
  field: 14,
  tile: 12,
  pill: 999,
};

export const sizes = {
  button: 56,
  field: 52,
  touchTarget: 48,
  iconTile: 40,
  topBar: 64,
  /** The narrowest tile that fits a flag and the longest word of a country's name. */
  countryTile: 150,
};

export const durationsMs = { short: 200, medium: 300, pulse: 800 };
