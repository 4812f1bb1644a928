/** Timezone conversions by exhaustive search of `Intl`. No code is shared with core/time. */

const SAMPLE_STEP_MIN = 5;

/** Each date has an offset transition in it or at its boundary. */
export const TRANSITION_DAYS = [
  { timezone: 'America/New_York', date: '2027-03-14' },
  { timezone: 'America/New_York', date: '2027-11-07' },
  { timezone: 'Europe/Berlin', date: '2027-03-28' },
  { timezone: 'Europe/Berlin', date: '2027-10-31' },
  // A 30-minute shift.
  { timezone: 'Australia/Lord_Howe', date: '2027-04-04' },
  { timezone: 'Australia/Lord_Howe', date: '2027-10-03' },
  // A 2-hour shift.
  { timezone: 'Antarctica/Troll', date: '2027-03-28' },
  { timezone: 'Antarctica/Troll', date: '2027-10-31' },
  // Offsets that are not whole hours.
  { timezone: 'Pacific/Chatham', date: '2027-09-26' },
  { timezone: 'America/St_Johns', date: '2027-11-07' },
  // The first hour of the date is skipped, or repeated.
  { timezone: 'America/Santiago', date: '2027-09-05' },
  { timezone: 'America/Havana', date: '2027-11-07' },
  // The last hour of the date is skipped, or repeated.
  { timezone: 'America/Nuuk', date: '2027-03-27' },
  { timezone: 'America/Santiago', date: '2027-04-03' },
];

const formatByTimezone = new Map();
const samplesByDay = new Map();
const firstInstantByTime = new Map();

export function readWallClock(instantMs: number, timezone: string) {
  if (!formatByTimezone.has(timezone)) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
    formatByTimezone.set(timezone, format);
  }
  const parts = formatByTimezone.get(timezone).formatToParts(instantMs);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return {
    date: `${year}-${month}-${day}`,
    minuteOfDay: Number(hour) * 60 + Number(minute),
  };
}

/** Lists every fifth minute of a span that encloses `date` in every timezone. */
export function listInstantsAround(date: string) {
  const instants = [];
  for (let minute = -15 * 60; minute <= 37 * 60; minute += SAMPLE_STEP_MIN) {
    instants.push(Date.parse(date) + minute * 60_000);
  }
  return instants;
}

/**
 * Finds the first instant at which the wall clock reads `minuteOfDay` or later.
 * `minuteOfDay` must be a multiple of 5.
 */
export function findFirstInstant(
  timezone: string,
  date: string,
  minuteOfDay: number,
) {
  const timeKey = `${timezone} ${date} ${minuteOfDay}`;
  if (!firstInstantByTime.has(timeKey)) {
    firstInstantByTime.set(timeKey, searchSamples(timezone, date, minuteOfDay));
  }
  return firstInstantByTime.get(timeKey);
}

function searchSamples(timezone: string, date: string, minuteOfDay: number) {
  const sample = listSamples(timezone, date).find(
    ({ wallClock }) =>
      wallClock.date > date ||
      (wallClock.date === date && wallClock.minuteOfDay >= minuteOfDay),
  );
  return {
    instantMs: sample.instantMs,
    isSkipped: sample.wallClock.minuteOfDay !== minuteOfDay % 1440,
  };
}

function listSamples(timezone: string, date: string) {
  const dayKey = `${timezone} ${date}`;
  if (!samplesByDay.has(dayKey)) {
    const samples = listInstantsAround(date).map((instantMs) => ({
      instantMs,
      wallClock: readWallClock(instantMs, timezone),
    }));
    samplesByDay.set(dayKey, samples);
  }
  return samplesByDay.get(dayKey);
}
