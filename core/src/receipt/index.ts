export * from './describePurchase';
export * from './priceRows';
