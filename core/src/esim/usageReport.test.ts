import { describe, expect, it } from 'vitest';

import { createTestEsim, TEST_NOW } from '../../test/createTestEsim';
import { DAY_MS, HOUR_MS } from '../units';
import { applyUsageReport, type UsageReport } from './usageReport';

const ACTIVE_ESIM = createTestEsim({ firstConnectedAt: TEST_NOW });

function createReport(overrides: Partial<UsageReport>) {
  return {
    usedMb: 0,
    installedAt: null,
    installedIccid: null,
    firstConnectedAt: null,
    measuredAt: TEST_NOW,
    currentCountryCode: null,
    ...overrides,
  };
}

function applyReports(reports: Partial<UsageReport>[], esim = ACTIVE_ESIM) {
  return reports.map(createReport).reduce(applyUsageReport, esim);
}

describe('applyUsageReport', () => {
  it('records an installation without starting the days', () => {
    const report = { installedAt: TEST_NOW, installedIccid: '8944000000000000001' };
    expect(applyReports([report], createTestEsim())).toMatchObject({
      installedAt: TEST_NOW,
      isProfileInstalled: true,
      firstConnectedAt: null,
      expiresAt: null,
    });
  });

  it('does not mark a replacement profile as installed on a report about the old one', () => {
    const report = { installedAt: TEST_NOW, installedIccid: '8944000000000000999' };
    expect(applyReports([report], createTestEsim()).isProfileInstalled).toBe(false);
  });

  it("starts the days at the carrier's time of the first connection", () => {
    const report = { firstConnectedAt: TEST_NOW, measuredAt: TEST_NOW + 3 * HOUR_MS };
    expect(applyReports([report], createTestEsim())).toMatchObject({
      installedAt: TEST_NOW,
      firstConnectedAt: TEST_NOW,
      expiresAt: Date.UTC(2027, 0, 15, 12),
    });
  });

  it('activates on usage without a reported connection', () => {
    expect(applyReports([{ usedMb: 5 }], createTestEsim())).toMatchObject({
      firstConnectedAt: TEST_NOW,
      usedMb: 5,
    });
  });

  it('sets firstConnectedAt once', () => {
    expect(applyReports([{ firstConnectedAt: TEST_NOW + DAY_MS }])).toMatchObject({
      firstConnectedAt: TEST_NOW,
      expiresAt: Date.UTC(2027, 0, 15, 12),
    });
  });

  it('ignores a repeated report', () => {
    expect(applyReports([{ usedMb: 300 }, { usedMb: 300 }])).toMatchObject({
      usedMb: 300,
      usageHistory: [{ dayIndex: 0, usedMb: 300 }],
    });
  });

  it('reverts nothing on an older report', () => {
    const newerReport = { usedMb: 900, measuredAt: TEST_NOW + HOUR_MS, currentCountryCode: 'IT' };
    expect(applyReports([newerReport, { usedMb: 300, currentCountryCode: 'PT' }])).toMatchObject({
      ...newerReport,
      installedAt: TEST_NOW,
      isProfileInstalled: true,
    });
  });

  it('adds each increase to the day of its measurement', () => {
    const esim = applyReports([
      { usedMb: 100, measuredAt: TEST_NOW + HOUR_MS },
      { usedMb: 250, measuredAt: TEST_NOW + DAY_MS - 1 },
      { usedMb: 300, measuredAt: TEST_NOW + DAY_MS },
      { usedMb: 300, measuredAt: TEST_NOW + 2 * DAY_MS },
      { usedMb: 700, measuredAt: TEST_NOW + 3 * DAY_MS },
    ]);
    expect(esim.usageHistory).toEqual([
      { dayIndex: 0, usedMb: 250 },
      { dayIndex: 1, usedMb: 50 },
      { dayIndex: 3, usedMb: 400 },
    ]);
  });

  it('adds usage measured after the expiry to the last day', () => {
    const esim = applyReports([{ usedMb: 80, measuredAt: TEST_NOW + 11 * DAY_MS }]);
    expect(esim.usageHistory).toEqual([{ dayIndex: 9, usedMb: 80 }]);
  });
});
