export * from './cart';
export * from './editRoute';
export * from './repairRoute';
