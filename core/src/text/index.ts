export * from './parseTypedInteger';
