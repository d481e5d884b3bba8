import 'intl-pluralrules';

import { CodedError, loadLocalizer } from '@farhop/core';

import { ConnectionError } from './backend/connectionError';
import { describeFailure } from './failures';

const FAULT_TEXT = 'Something went wrong on our side. Please try again.';

it.each([
  ['a code with a text', new CodedError('esimExpired', 'expired'), 'This eSIM has expired.'],
  ['a code without a text', new CodedError('conflict', 'conflict'), FAULT_TEXT],
  ['an error without a code', new TypeError('failed'), FAULT_TEXT],
  [
    'a ConnectionError',
    new ConnectionError('timeout'),
    'We couldn’t reach Farhop. Check your connection and try again.',
  ],
])('describes %s', async (_description, error, expectedText) => {
  const { t } = await loadLocalizer({ language: 'en', countryCode: 'IE' });

  expect(describeFailure(t, error)).toBe(expectedText);
});
