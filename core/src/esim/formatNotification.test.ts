import { describe, expect, it } from 'vitest';

import { createTestEsim } from '../../test/createTestEsim';
import { loadLocalizer } from '../i18n/localizer';
import { formatNotification } from './formatNotification';

const localizer = await loadLocalizer({ language: 'en', countryCode: 'GB' });

const ADD_DATA_BODY = 'Portugal – Italy: add data to the same eSIM to stay online.';

describe('formatNotification', () => {
  it.each([
    ['live', 'Your eSIM is live', 'Portugal – Italy: your days have started. Enjoy your trip.'],
    ['data20', '20% of your data is left', ADD_DATA_BODY],
    ['data10', '10% of your data is left', ADD_DATA_BODY],
    ['depleted', 'Your data is used up', ADD_DATA_BODY],
    [
      'lastDay',
      'Last day of your eSIM',
      'Portugal – Italy: staying longer? Add days to stay online.',
    ],
  ] as const)('formats %s', (kind, title, body) => {
    expect(formatNotification(localizer, kind, createTestEsim())).toEqual({ title, body });
  });
});
