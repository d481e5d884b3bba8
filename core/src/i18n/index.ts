export * from './formatter';
export * from './languages';
export * from './localizer';
export * from './resolveLocale';
