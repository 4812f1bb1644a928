/** The bookings that are the same in every seed, so that tests and screenshots can name them. */
import { addDays, resolveZonedDay, toInstantMs } from '@dayline/core';
import { getByName } from '../get-by-name';
import { DUPLICATE } from '../profile-data';
import type { Salon } from '../salon';
import type { StaffName } from '../salon-data';
import { addOpenDays, parseTime } from '../schedule';
import { isWalkIn, type BookingPlan } from './booking-plan';

/** Without `overrides`, the customer books online and attends. */
type ScriptRow = [
  time: string,
  staffName: StaffName,
  serviceName: string,
  customerName: string,
  overrides?: Partial<BookingPlan>,
];

const TODAY_SCRIPT: ScriptRow[] = [
  ['09:00', 'Maya', 'Cut and finish', 'Ava Chen'],
  ['10:00', 'Maya', 'Fringe trim', 'Sam Ortiz', { source: 'shop' }],
  [
    '11:00',
    'Maya',
    'Balayage',
    'Nora Whitfield',
    { note: 'A shade warmer than last time, please.' },
  ],
  ['13:45', 'Maya', 'Cut and finish', 'Jo Marsh', { source: 'shop' }],
  ['15:30', 'Maya', 'Balayage', 'Ida Novak'],

  ['09:15', 'Theo', 'Skin fade', 'Eli Brooks', { outcome: 'no_show' }],
  ['10:00', 'Theo', 'Cut and beard', 'Omar Haddad'],
  ['11:30', 'Theo', 'Skin fade', 'Leo Park', { outcome: 'pending' }],
  ['13:00', 'Theo', 'Cut and finish', 'Ben Adler', { isRescheduled: true }],
  ['16:30', 'Theo', 'Cut and beard', 'Marcus Reed', { source: 'shop' }],

  ['11:00', 'Imani', 'Braiding class', 'Tessa Moore'],
  ['11:00', 'Imani', 'Braiding class', 'Yuki Tanaka'],
  ['11:00', 'Imani', 'Braiding class', 'Zara Okafor', { source: 'shop' }],
  [
    '11:00',
    'Imani',
    'Braiding class',
    'Paul Lindgren',
    { note: 'Total beginner. I want to braid my daughter’s hair.' },
  ],
  ['12:30', 'Imani', 'Gel manicure', 'Rosa Diaz', { outcome: 'pending' }],
  [
    '15:00',
    'Imani',
    'Gel manicure',
    'Kit Lowe',
    { outcome: 'cancelled_by_customer' },
  ],
  ['16:15', 'Imani', 'Gel manicure', 'Amara Singh'],

  ['09:30', 'Priya', 'Cut and finish', 'Hana Kim'],
  ['12:00', 'Priya', 'Cut and finish', 'Grace Bell'],
  ['14:15', 'Priya', 'Balayage', 'Lucia Romano'],
];

/** A walk-in, who started off the grid. */
const PREVIOUS_OPEN_DAY_SCRIPT: ScriptRow[] = [
  ['12:20', 'Theo', 'Skin fade', '', { source: 'shop' }],
];

const NEXT_OPEN_DAY_SCRIPT: ScriptRow[] = [
  [
    '10:00',
    'Maya',
    'Balayage',
    'Clara Voss',
    { outcome: 'pending', note: 'It’s my first time coloring my hair.' },
  ],
  [
    '17:00',
    'Theo',
    'Cut and beard',
    'Felix Grant',
    { outcome: 'declined', reason: 'Theo has to leave early that day.' },
  ],
];

const SECOND_OPEN_DAY_SCRIPT: ScriptRow[] = [
  ['14:00', 'Priya', 'Cut and finish', 'Dana Frost', { outcome: 'pending' }],
  [
    '15:00',
    'Maya',
    'Balayage',
    'Mina Patel',
    { outcome: 'cancelled_by_shop', reason: 'Your toner is on back order.' },
  ],
];

/** Each row repeats on today's weekday, so that it falls on open days. */
const PAST_SCRIPT: [weeksAgo: number[], ...ScriptRow][] = [
  [[5, 25], '11:00', 'Maya', 'Cut and finish', 'Nora Whitfield'],
  [[10, 15, 20, 30, 35, 40], '11:00', 'Maya', 'Balayage', 'Nora Whitfield'],
  [[6, 12, 18], '13:45', 'Maya', 'Cut and finish', DUPLICATE.originalName],
  [[9, 24], '13:45', 'Maya', 'Fringe trim', DUPLICATE.name, { source: 'shop' }],
  [[4, 12, 16, 24], '11:30', 'Theo', 'Skin fade', 'Leo Park'],
  [[8, 20], '11:30', 'Theo', 'Skin fade', 'Leo Park', { outcome: 'no_show' }],
  [[14], '15:00', 'Theo', 'Skin fade', 'Dex Harlow'],
  [
    [3, 5, 9],
    '15:00',
    'Theo',
    'Skin fade',
    'Dex Harlow',
    { outcome: 'no_show' },
  ],
  [[6, 10, 14, 18, 22], '16:00', 'Priya', 'Cut and finish', 'Helen Okoye'],
];

const FIRST_TIME_CUSTOMER_NAMES = ['Clara Voss', 'Paul Lindgren'];

/** Tells whether the scripts hold all of a customer's bookings. */
export function isFullyScripted(plan: BookingPlan): boolean {
  const { customerName } = plan;
  return (
    isWalkIn(plan) ||
    FIRST_TIME_CUSTOMER_NAMES.includes(customerName) ||
    PAST_SCRIPT.some((row) => row.includes(customerName))
  );
}

export function listScriptedPlans(salon: Salon): BookingPlan[] {
  const { schedule, today } = salon;
  return [
    ...resolveScript(salon, today, TODAY_SCRIPT),
    ...resolveScript(
      salon,
      addOpenDays(schedule, today, 1),
      NEXT_OPEN_DAY_SCRIPT,
    ),
    ...resolveScript(
      salon,
      addOpenDays(schedule, today, 2),
      SECOND_OPEN_DAY_SCRIPT,
    ),
    ...resolveScript(
      salon,
      addOpenDays(schedule, today, -1),
      PREVIOUS_OPEN_DAY_SCRIPT,
    ),
    ...resolvePastScript(salon),
  ];
}

function resolvePastScript(salon: Salon): BookingPlan[] {
  return PAST_SCRIPT.flatMap(([weeksAgo, ...row]) =>
    weeksAgo
      .map((weekCount) => addDays(salon.today, -7 * weekCount))
      .filter((date) => date >= salon.firstDate)
      .flatMap((date) => resolveScript(salon, date, [row])),
  );
}

function resolveScript(
  { shop, services, team }: Salon,
  date: string,
  rows: ScriptRow[],
): BookingPlan[] {
  const day = resolveZonedDay(date, shop.timezone);
  return rows.map(
    ([time, staffName, serviceName, customerName, overrides]) => ({
      service: getByName(services, serviceName),
      teamMember: getByName(team, staffName),
      date,
      startMs: toInstantMs(day, parseTime(time)),
      customerName,
      source: 'customer',
      outcome: 'completed',
      ...overrides,
    }),
  );
}
