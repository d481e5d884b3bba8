export * from './activationCode';
export * from './createEsim';
export * from './orderLink';
export * from './status';
export * from './topUp';
