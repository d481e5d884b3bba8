import type { DataLevel } from '@farhop/core';

export const DATA_TONES: Record<DataLevel, 'success' | 'warning' | 'accent'> = {
  normal: 'success',
  low: 'warning',
  critical: 'accent',
};
