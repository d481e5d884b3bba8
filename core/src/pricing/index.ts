export * from './calculatePrice';
export * from './explainPrice';
export * from './findCheapestNetwork';
export * from './previewPlan';
export * from './resolveStops';
