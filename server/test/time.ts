/** Test shops are in New York, which is at UTC-4 on all of these dates. */
export const TIMEZONE = 'America/New_York';

export const YESTERDAY = '2030-06-02';
export const TODAY = '2030-06-03';
export const TOMORROW = '2030-06-04';

/** Converts a wall-clock time of the test shops, such as "10:00", to a timestamp. */
export function toInstant(time, date = TOMORROW) {
  return new Date(`${date}T${time}:00-04:00`).toISOString();
}

/** The server's clock at the start of each test. */
export const NOW = toInstant('08:00', TODAY);
