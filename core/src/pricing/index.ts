export * from './calculatePrice';
export * from './explainPrice';
export * from './findCheapestNetwork';
export * from './resolveStops';
