import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { createTestEsim, TEST_NOW } from '../../test/createTestEsim';
import { type Esim, EsimSchema } from '../schemas/esim';
import type { NotificationEvent } from '../schemas/notification';
import { DAY_MS, HOUR_MS, MB_PER_GB } from '../units';
import { calculateRemainingDays, calculateRemainingMb, hasEsimEnded } from './status';
import { fireThresholds } from './thresholds';
import { applyTopUp, findTopUpErrorCode } from './topUp';
import { applyUsageReport } from './usageReport';

const actionArbitrary = fc.oneof(
  fc.record({ type: fc.constant('advanceClock'), durationMs: fc.nat(3 * DAY_MS) }),
  fc.record({ type: fc.constant('topUp'), addGb: fc.nat(20), addDays: fc.nat(5) }),
  fc.record({
    type: fc.constant('report'),
    usedPercent: fc.nat(110),
    lagMs: fc.nat(3 * HOUR_MS),
    hasConnectionTime: fc.boolean(),
  }),
);
const scenarioArbitrary = fc.record({
  dataGb: fc.integer({ min: 1, max: 100 }),
  days: fc.integer({ min: 1, max: 15 }),
  actions: fc.array(actionArbitrary, { maxLength: 40, size: 'max' }),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = { previous: Esim; esim: Esim; events: NotificationEvent[]; now: number };

function applyAction(esim: Esim, action: Action, now: number) {
  switch (action.type) {
    case 'advanceClock':
      return esim;
    case 'topUp': {
      const additions = { ...action, addStops: [] };
      return findTopUpErrorCode(esim, additions, now) ? esim : applyTopUp(esim, additions, now);
    }
    case 'report':
      return applyUsageReport(esim, {
        usedMb: (esim.totalMb * action.usedPercent) / 100,
        installedAt: null,
        installedIccid: null,
        firstConnectedAt: action.hasConnectionTime ? now - action.lagMs : null,
        measuredAt: now - action.lagMs,
        currentCountryCode: null,
      });
  }
}

function assertProperty(assertSteps: (steps: Step[]) => void) {
  const property = fc.property(scenarioArbitrary, ({ dataGb, days, actions }) => {
    let esim = createTestEsim({ totalMb: dataGb * MB_PER_GB, days });
    let now = TEST_NOW;
    const steps = actions.map((action) => {
      if (action.type === 'advanceClock') now += action.durationMs;
      const previous = esim;
      const result = fireThresholds(applyAction(previous, action, now), now);
      esim = result.esim;
      return { previous, now, ...result };
    });
    assertSteps(steps);
  });
  fc.assert(property, { seed: 20270105, numRuns: 300 });
}

describe('any sequence of usage reports, elapsed time and top-ups', () => {
  it('gives no duplicate event id', () => {
    assertProperty((steps) => {
      const eventIds = steps.flatMap(({ events }) => events.map(({ id }) => id));
      expect(eventIds).toEqual([...new Set(eventIds)]);
    });
  });

  it('fires each kind at most once per plan revision, and live at most once', () => {
    assertProperty((steps) => {
      const keys = steps.flatMap(({ esim, events }) =>
        events.map(({ kind }) => (kind === 'live' ? kind : `${kind}/${esim.planRevision}`)),
      );
      expect(keys).toEqual([...new Set(keys)]);
    });
  });

  it('alerts once per update with events, unless the eSIM has ended', () => {
    assertProperty((steps) => {
      for (const { esim, events, now } of steps.filter((step) => step.events.length > 0)) {
        const alerts = events.filter(({ shouldAlert }) => shouldAlert);
        expect(alerts).toHaveLength(hasEsimEnded(esim, now) ? 0 : 1);
      }
    });
  });

  it('gives no negative, fractional or over-limit value', () => {
    assertProperty((steps) => {
      for (const { esim, now } of steps) {
        expect(v.is(EsimSchema, esim)).toBe(true);
        expect(calculateRemainingMb(esim)).toBeGreaterThanOrEqual(0);
        expect(calculateRemainingDays(esim, now)).toBeGreaterThanOrEqual(0);
        expect(esim.totalMb).toBeLessThanOrEqual(100_000);
        expect(esim.days).toBeLessThanOrEqual(90);
      }
    });
  });

  it('never changes the ICCID or firstConnectedAt, and never decreases usedMb', () => {
    assertProperty((steps) => {
      for (const { previous, esim } of steps) {
        expect(esim.iccid).toBe('8944000000000000001');
        expect(previous.firstConnectedAt).toBeOneOf([null, esim.firstConnectedAt]);
        expect(esim.usedMb).toBeGreaterThanOrEqual(previous.usedMb);
      }
    });
  });

  it('keeps the sum of usageHistory equal to usedMb', () => {
    assertProperty((steps) => {
      for (const { esim } of steps) {
        expect(esim.usageHistory.reduce((sum, day) => sum + day.usedMb, 0)).toBe(esim.usedMb);
      }
    });
  });
});
