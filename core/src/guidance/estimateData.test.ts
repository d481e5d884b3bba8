import { describe, expect, it } from 'vitest';

import { estimateData, type Habit } from './estimateData';

describe('estimateData', () => {
  it.each<[Habit[], number, number]>([
    [[], 1, 1],
    [['maps'], 20, 3],
    [['maps', 'social'], 10, 6],
    [['maps', 'social', 'video', 'calls', 'hotspot'], 14, 35],
  ])('estimates %j over %i days at %i GB', (habits, days, expectedGb) => {
    expect(estimateData(habits, days)).toMatchObject({ dataGb: expectedGb, exceedsLimit: false });
  });

  it('caps the estimate at 100 GB and reports it', () => {
    expect(estimateData(['video', 'hotspot'], 90)).toEqual({
      mbPerDay: 1800,
      dataGb: 100,
      exceedsLimit: true,
    });
  });
});
