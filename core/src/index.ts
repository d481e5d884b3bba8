export * from './countries';
export * from './errors';
export * from './esim';
export * from './i18n';
export * from './limits';
export * from './pricing';
export * from './schemas';
export * from './units';
