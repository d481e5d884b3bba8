export { getTextDirection, type TextDirection } from './bidi';
export * from './formatter';
export * from './languages';
export * from './localizer';
export * from './resolveLocale';
export * from './typefaces';
