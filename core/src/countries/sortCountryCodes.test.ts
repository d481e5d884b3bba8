import { expect, it } from 'vitest';

import { sortCountryCodes } from './sortCountryCodes';

it('sorts by name, with an accented letter beside its base letter', () => {
  expect(sortCountryCodes(['DE', 'AL', 'AX', 'AF'], 'en')).toEqual(['AF', 'AX', 'AL', 'DE']);
});
