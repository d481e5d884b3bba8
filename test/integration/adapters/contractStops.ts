import type { Stop } from '@farhop/core';

export const CONTRACT_STOPS: Stop[] = [
  {
    countryCode: 'FR',
    networks: [
      {
        id: 'fr-orange',
        countryCode: 'FR',
        name: 'Orange',
        technology: '5G',
        pricePerGbCents: 120,
        basePerDayCents: 20,
      },
    ],
  },
];
