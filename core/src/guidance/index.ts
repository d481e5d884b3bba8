export * from './estimateData';
export * from './forecastUsage';
export * from './listUsageDays';
export * from './suggestEmailCorrection';
