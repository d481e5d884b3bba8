import { randomInt } from 'node:crypto';

/** Omits 0, 1, I, L, O and U, which people misread or mishear. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 5;

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** Such as `FH-7K2MA-9QXD4`. It is random, because a counter would be a hot document. */
export function generateOrderNumber(): string {
  return `FH-${generateGroup()}-${generateGroup()}`;
}
