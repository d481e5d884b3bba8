import { MAX_DATA_GB } from '../limits';
import { MB_PER_GB } from '../units';

export const HABITS = ['maps', 'social', 'video', 'calls', 'hotspot'] as const;
export type Habit = (typeof HABITS)[number];

/** Messages, e-mail and browsing, which every estimate includes. */
export const BASE_MB_PER_DAY = 100;

/** Model-labelled typical values. The app shows them beside the estimate. */
export const HABIT_ASSUMPTIONS: Record<Habit, { minutesPerDay: number; mbPerDay: number }> = {
  maps: { minutesPerDay: 60, mbPerDay: 50 },
  social: { minutesPerDay: 45, mbPerDay: 400 },
  video: { minutesPerDay: 60, mbPerDay: 700 },
  calls: { minutesPerDay: 30, mbPerDay: 250 },
  hotspot: { minutesPerDay: 120, mbPerDay: 1000 },
};

export type DataEstimate = {
  mbPerDay: number;
  /** Rounded up, and at most `MAX_DATA_GB`. */
  dataGb: number;
  exceedsLimit: boolean;
};

export function estimateData(habits: Habit[], days: number): DataEstimate {
  const mbPerDay = habits.reduce(
    (sum, habit) => sum + HABIT_ASSUMPTIONS[habit].mbPerDay,
    BASE_MB_PER_DAY,
  );
  const requiredGb = Math.ceil((mbPerDay * days) / MB_PER_GB);
  return {
    mbPerDay,
    dataGb: Math.min(requiredGb, MAX_DATA_GB),
    exceedsLimit: requiredGb > MAX_DATA_GB,
  };
}
