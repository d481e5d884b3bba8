import { describe, expect, it } from 'vitest';

import { createTestEsim, createTestStop, TEST_NOW } from '../../test/createTestEsim';
import { loadLocalizer } from '../i18n';
import type { Esim } from '../schemas';
import { DAY_MS, HOUR_MS } from '../units';
import { buildWidgetTimeline, findCurrentWidgetEntry } from './buildWidgetTimeline';

const localizer = await loadLocalizer({ language: 'en', countryCode: 'GB' });

/** The eSIM has 10 GB and 10 days, and connected 7 days and 6 hours ago. */
function buildTimeline(overrides: Partial<Esim> = {}) {
  const firstConnectedAt = TEST_NOW - 7 * DAY_MS - 6 * HOUR_MS;
  return buildWidgetTimeline(
    createTestEsim({ firstConnectedAt, ...overrides }),
    localizer,
    TEST_NOW,
  );
}

describe('buildWidgetTimeline', () => {
  it('has one entry for each change of days left, ending with the expiry', () => {
    const summaries = buildTimeline().map(({ startsAt, status, usage }) => [
      (startsAt - TEST_NOW) / HOUR_MS,
      usage?.days.label,
      status,
    ]);

    expect(summaries).toEqual([
      [0, '3 days left', 'Active'],
      [18, '2 days left', 'Active'],
      [42, '1 day left', 'Active'],
      [66, '0 days left', 'Expired'],
    ]);
  });

  it('shows the first and the last country and the data left out of the total', () => {
    const stops = ['PT', 'ES', 'IT'].map((countryCode) => createTestStop(countryCode));

    expect(buildTimeline({ stops, usedMb: 3600 })[0]).toMatchObject({
      title: 'Portugal – Italy',
      url: 'farhop://my-esim/11111111-1111-4111-8111-111111111111',
      accessibilityLabel: 'Portugal – Italy, Active, 6.4 GB left, 3 days left',
      usage: {
        countryCodes: ['PT', 'IT'],
        data: { figure: '6.4', caption: 'of 10 GB', fraction: 0.64 },
      },
    });
  });

  it('shows one flag for a route with one stop', () => {
    expect(buildTimeline({ stops: [createTestStop('JP')] })[0].usage?.countryCodes).toEqual(['JP']);
  });

  it.each([
    [7999, 'Active', 'success'],
    [8000, 'Low data', 'warning'],
    [9000, 'Low data', 'accent'],
    [10_500, 'Used up', 'accent'],
  ])('describes %i MB used as "%s" with the tone %s', (usedMb, status, tone) => {
    expect(buildTimeline({ usedMb })[0]).toMatchObject({ status, usage: { data: { tone } } });
  });

  it.each([
    ['Not started', '10 days left', { firstConnectedAt: null }],
    ['Expired', '0 days left', { expiresAt: TEST_NOW }],
    ['Cancelled', '0 days left', { cancelledAt: TEST_NOW }],
  ])('has a single entry for the status "%s"', (status, label, overrides) => {
    expect(buildTimeline(overrides)).toMatchObject([{ status, usage: { days: { label } } }]);
  });

  it('links to the shop when there is no eSIM', () => {
    const timeline = buildWidgetTimeline(null, localizer, TEST_NOW);

    expect(timeline).toMatchObject([{ title: 'No eSIM yet', url: 'farhop://shop' }]);
  });

  it('holds no activation code, ICCID or null', () => {
    expect(JSON.stringify(buildTimeline())).not.toMatch(/K2-7QX4|LPA:|8944000|null/);
  });

  it('marks the entries of a right-to-left language', async () => {
    const arabic = await loadLocalizer({ language: 'ar', countryCode: 'AE' });

    const [entry] = buildWidgetTimeline(createTestEsim(), arabic, TEST_NOW);

    expect(entry.isRightToLeft).toBe(true);
  });
});

describe('findCurrentWidgetEntry', () => {
  it.each([
    [-1, '3'],
    [17, '3'],
    [18, '2'],
    [1000, '0'],
  ])('selects the entry that is current %i hours after publication', (hours, figure) => {
    const entry = findCurrentWidgetEntry(buildTimeline(), TEST_NOW + hours * HOUR_MS);

    expect(entry.usage?.days.figure).toBe(figure);
  });
});
