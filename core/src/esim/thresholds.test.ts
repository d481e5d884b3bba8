import { describe, expect, it } from 'vitest';

import { createTestEsim, TEST_NOW } from '../../test/createTestEsim';
import type { Esim } from '../schemas/esim';
import { DAY_MS } from '../units';
import { fireThresholds, getNextLastDayEvent } from './thresholds';
import { applyTopUp } from './topUp';

const LIVE_ESIM = fireThresholds(createTestEsim({ firstConnectedAt: TEST_NOW }), TEST_NOW).esim;
const LAST_DAY_START = Date.UTC(2027, 0, 14, 12);

function getEvents(esim: Esim, now = TEST_NOW) {
  return fireThresholds(esim, now).events.map(({ id, shouldAlert }) => [
    id.replace(`${esim.id}_`, ''),
    shouldAlert,
  ]);
}

function fireAndTopUp(esim: Esim, { addGb = 0, addDays = 0 }, now = TEST_NOW) {
  return applyTopUp(fireThresholds(esim, now).esim, { addGb, addDays, addStops: [] }, now);
}

describe('fireThresholds', () => {
  it('fires nothing before the first connection, even for a 1-day plan', () => {
    expect(getEvents(createTestEsim({ days: 1 }))).toEqual([]);
  });

  it('fires live at the first connection', () => {
    expect(fireThresholds(createTestEsim({ firstConnectedAt: TEST_NOW }), TEST_NOW).events).toEqual(
      [
        {
          id: '11111111-1111-4111-8111-111111111111_live_0',
          esimId: '11111111-1111-4111-8111-111111111111',
          kind: 'live',
          shouldAlert: true,
          createdAt: TEST_NOW,
        },
      ],
    );
  });

  it('fires data20 at exactly 20 % remaining and not before', () => {
    expect(getEvents({ ...LIVE_ESIM, usedMb: 7999 })).toEqual([]);
    expect(getEvents({ ...LIVE_ESIM, usedMb: 8000 })).toEqual([['data20_0', true]]);
  });

  it('fires data10 at exactly 10 % remaining and not before', () => {
    const { esim } = fireThresholds({ ...LIVE_ESIM, usedMb: 8000 }, TEST_NOW);
    expect(getEvents({ ...esim, usedMb: 8999 })).toEqual([]);
    expect(getEvents({ ...esim, usedMb: 9000 })).toEqual([['data10_0', true]]);
  });

  it('fires lastDay 24 hours before the expiry and not before', () => {
    expect(getEvents(LIVE_ESIM, LAST_DAY_START - 1)).toEqual([]);
    expect(getEvents(LIVE_ESIM, LAST_DAY_START)).toEqual([['lastDay_0', true]]);
  });

  it('alerts only for the first of several crossed thresholds', () => {
    const esim = createTestEsim({ firstConnectedAt: TEST_NOW, days: 1, usedMb: 10_000 });
    expect(getEvents(esim)).toEqual([
      ['depleted_0', true],
      ['data10_0', false],
      ['data20_0', false],
      ['live_0', false],
      ['lastDay_0', false],
    ]);
  });

  it('does not alert for an expired eSIM', () => {
    expect(getEvents(LIVE_ESIM, TEST_NOW + 10 * DAY_MS)).toEqual([['lastDay_0', false]]);
  });

  it('does not alert for a cancelled eSIM', () => {
    const esim = { ...LIVE_ESIM, usedMb: 8000, cancelledAt: TEST_NOW };
    expect(getEvents(esim)).toEqual([['data20_0', false]]);
  });

  it('does not fire lastDay again after an evaluation with a slower clock', () => {
    const firedEsim = fireThresholds(LIVE_ESIM, LAST_DAY_START).esim;
    const { esim } = fireThresholds(firedEsim, LAST_DAY_START - 1);
    expect(getEvents(esim, LAST_DAY_START)).toEqual([]);
  });
});

describe('re-arming', () => {
  it('re-arms only the data thresholds that the top-up lifts the balance above', () => {
    const esim = fireAndTopUp({ ...LIVE_ESIM, usedMb: 10_000 }, { addGb: 2 });
    expect(getEvents(esim)).toEqual([]);
    expect(getEvents({ ...esim, usedMb: 12_000 })).toEqual([
      ['depleted_1', true],
      ['data10_1', false],
    ]);
  });

  it('re-arms lastDay when days are added', () => {
    const esim = fireAndTopUp(LIVE_ESIM, { addDays: 2 }, LAST_DAY_START);
    expect(getEvents(esim, LAST_DAY_START + 2 * DAY_MS)).toEqual([['lastDay_1', true]]);
  });

  it('does not re-arm lastDay when an expired eSIM gets 1 day', () => {
    const now = TEST_NOW + 20 * DAY_MS;
    expect(getEvents(fireAndTopUp(LIVE_ESIM, { addDays: 1 }, now), now)).toEqual([]);
  });
});

describe('getNextLastDayEvent', () => {
  it('returns the id and time of the event that the server will write', () => {
    expect(getNextLastDayEvent(LIVE_ESIM, TEST_NOW)).toEqual({
      id: '11111111-1111-4111-8111-111111111111_lastDay_0',
      dueAt: LAST_DAY_START,
    });
  });

  it('returns the next id after a top-up has re-armed lastDay', () => {
    const esim = fireAndTopUp(LIVE_ESIM, { addDays: 2 }, LAST_DAY_START);
    expect(getNextLastDayEvent(esim, LAST_DAY_START)).toEqual({
      id: '11111111-1111-4111-8111-111111111111_lastDay_1',
      dueAt: Date.UTC(2027, 0, 16, 12),
    });
  });

  it.each([
    ['has not started', createTestEsim(), TEST_NOW],
    ['is on its last day', LIVE_ESIM, LAST_DAY_START],
    ['is cancelled', { ...LIVE_ESIM, cancelledAt: TEST_NOW }, TEST_NOW],
    ['has fired lastDay', fireThresholds(LIVE_ESIM, LAST_DAY_START).esim, TEST_NOW],
  ])('returns null if the eSIM %s', (_description, esim, now) => {
    expect(getNextLastDayEvent(esim, now)).toBeNull();
  });
});
