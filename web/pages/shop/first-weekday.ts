/** The shop page lists a week from Monday. */
export const FIRST_WEEKDAY = 1;
