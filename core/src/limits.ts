export const MAX_STOP_COUNT = 8;
export const MAX_NETWORKS_PER_COUNTRY = 20;
export const MIN_DATA_GB = 1;
export const MAX_DATA_GB = 100;
export const MIN_DAYS = 1;
export const MAX_DAYS = 90;
export const DEFAULT_DATA_GB = 5;
export const DEFAULT_DAYS = 10;

/** Custom claims hold 1,000 bytes, which fits 20 UUIDs. */
export const MAX_CLAIMED_ESIM_COUNT = 20;
export const MAX_PROFILE_REPLACEMENT_COUNT = 3;
