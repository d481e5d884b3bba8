export * from './colors';
export * from './fonts';
export * from './fontSets';
export * from './languageContext';
export * from './metrics';
export * from './typography';
export * from './useTheme';
