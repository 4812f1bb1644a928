import {
  addDays,
  MS_PER_MINUTE,
  resolveZonedDay,
  toInstantMs,
  toTimestamp,
  toWallClock,
  type BookingEvent,
} from '@dayline/core';
import { faker } from '@faker-js/faker/locale/base';
import type { Salon } from '../salon';
import { addOpenDays, parseTime } from '../schedule';
import { isWalkIn, type BookingPlan } from './booking-plan';

const MORNING = { min: parseTime('09:00'), max: parseTime('12:00') };
const AFTERNOON = { min: parseTime('13:00'), max: parseTime('17:00') };
const EVENING = { min: parseTime('18:00'), max: parseTime('22:00') };

/** Early enough for a customer to cancel before the cutoff. */
const OPEN_DAYS_FROM_CHANGE = 2;
const OPEN_DAYS_FROM_DECISION = { min: OPEN_DAYS_FROM_CHANGE, max: 7 };

/** The same weekday, and later than every other booking, so the old start was free. */
const RESCHEDULED_BY_DAYS = 21;

const NO_SHOW_DELAY_MIN = 15;

export type HistoryEvent = Pick<
  BookingEvent,
  'fromStatus' | 'toStatus' | 'actorId' | 'at'
> & { fromStartAt?: string; toStartAt?: string };

/** Returns the events of `plan` that have happened by `salon.nowMs`, oldest first. */
export function generateHistory(
  salon: Salon,
  plan: BookingPlan,
  customerId: string | null,
): HistoryEvent[] {
  const events = [
    ...listCreationEvents(salon, plan, customerId),
    ...(plan.isRescheduled ? [createRescheduleEvent(salon, plan)] : []),
    ...listOutcomeEvents(salon, plan, customerId),
  ];
  return events.filter((event) => Date.parse(event.at) <= salon.nowMs);
}

/** The shop enters a booking, or a customer asks in the evening and hears back the next morning. */
function listCreationEvents(
  salon: Salon,
  plan: BookingPlan,
  customerId: string | null,
): HistoryEvent[] {
  const createRequestBefore = (date: string): HistoryEvent => ({
    fromStatus: null,
    toStatus: 'pending',
    actorId: customerId,
    at: pickTimestamp(salon, addDays(date, -1), EVENING),
  });
  if (plan.outcome === 'pending') return [createRequestBefore(salon.today)];

  const { actorId } = plan.teamMember;
  const entry = { fromStatus: null, toStatus: 'confirmed', actorId } as const;
  if (isWalkIn(plan)) return [{ ...entry, at: toTimestamp(plan.startMs) }];

  const date = getPastDate(
    salon,
    plan,
    faker.number.int(OPEN_DAYS_FROM_DECISION),
  );
  const at = pickTimestamp(salon, date, MORNING);
  if (plan.source === 'shop') return [{ ...entry, at }];
  const toStatus = plan.outcome === 'declined' ? 'declined' : 'confirmed';
  return [
    createRequestBefore(date),
    { fromStatus: 'pending', toStatus, actorId, at },
  ];
}

function createRescheduleEvent(salon: Salon, plan: BookingPlan): HistoryEvent {
  const { timezone } = salon.shop;
  const oldDay = resolveZonedDay(
    addDays(plan.date, RESCHEDULED_BY_DAYS),
    timezone,
  );
  const { minuteOfDay } = toWallClock(plan.startMs, timezone);
  return {
    fromStatus: 'confirmed',
    toStatus: 'confirmed',
    fromStartAt: toTimestamp(toInstantMs(oldDay, minuteOfDay)),
    toStartAt: toTimestamp(plan.startMs),
    actorId: plan.teamMember.actorId,
    at: pickChangeTimestamp(salon, plan),
  };
}

/** The move that ends a confirmed booking. It may lie in the future. */
function listOutcomeEvents(
  salon: Salon,
  plan: BookingPlan,
  customerId: string | null,
): HistoryEvent[] {
  const { outcome, startMs, service, teamMember } = plan;
  const move = {
    fromStatus: 'confirmed',
    toStatus: outcome,
    actorId: teamMember.actorId,
  } as const;
  switch (outcome) {
    case 'pending':
    case 'declined':
      return [];
    case 'cancelled_by_shop':
      return [{ ...move, at: pickChangeTimestamp(salon, plan) }];
    case 'cancelled_by_customer':
      return [
        { ...move, actorId: customerId, at: pickChangeTimestamp(salon, plan) },
      ];
    case 'no_show':
      return [{ ...move, at: getTimestampAfter(startMs, NO_SHOW_DELAY_MIN) }];
    case 'completed':
      return [{ ...move, at: getTimestampAfter(startMs, service.durationMin) }];
  }
}

/** Counts open days back from the booking's date, or from today if that is earlier. */
function getPastDate(
  { schedule, today }: Salon,
  { date }: BookingPlan,
  openDayCount: number,
): string {
  return addOpenDays(schedule, date < today ? date : today, -openDayCount);
}

function pickChangeTimestamp(salon: Salon, plan: BookingPlan): string {
  const date = getPastDate(salon, plan, OPEN_DAYS_FROM_CHANGE);
  return pickTimestamp(salon, date, AFTERNOON);
}

function pickTimestamp(
  { shop }: Salon,
  date: string,
  minuteRange: { min: number; max: number },
): string {
  const day = resolveZonedDay(date, shop.timezone);
  return toTimestamp(toInstantMs(day, faker.number.int(minuteRange)));
}

function getTimestampAfter(startMs: number, delayMin: number): string {
  return toTimestamp(startMs + delayMin * MS_PER_MINUTE);
}
