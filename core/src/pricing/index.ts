export * from './calculatePrice';
export * from './findCheapestNetwork';
export * from './resolveStops';
