/** Recent players come from this many of the caller's latest matches. */
export const RECENT_MATCH_COUNT = 30;

/** Remembered guests come from this many of the latest guest appearances. */
export const GUEST_APPEARANCE_COUNT = 1000;
