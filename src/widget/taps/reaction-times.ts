/** Longer than a slow double tap, and about what it takes for a picture to be shown, seen and aimed at. */
export const SETTLE_MS = 800;

/** Android may hold a tap's task back for any length of time, and a door must not open an hour later. */
export const OLDEST_TAP_MS = 10_000;
