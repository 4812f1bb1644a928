/** Decides whose each generated booking is, so that most customers return at a steady interval. */
import { MS_PER_DAY } from '@dayline/core';
import { faker } from '@faker-js/faker/locale/base';
import type { BookingPlan } from './booking-plan';
import { generateUnusedName } from './customer-names';

const INTERVAL_DAYS = { min: 14, max: 38 };
const SINGLE_VISIT_PROBABILITY = 0.08;
const FIRST_VISIT_PROBABILITY = 0.03;

type Visit = Pick<BookingPlan, 'service' | 'teamMember' | 'startMs'>;

interface Regular extends Omit<Visit, 'startMs'> {
  name: string;
  intervalMs: number;
  /** The latest start of the visit before their earliest one so far. */
  previousVisitMs: number;
}

/**
 * Returns a function that names a visit's customer. It takes the visits latest
 * first, so that each history leads up to its booking in `scriptedPlans`.
 */
export function createCustomerPicker(
  scriptedPlans: BookingPlan[],
): (visit: Visit) => string {
  const usedNames = new Set<string>();
  const regulars = new Set(
    scriptedPlans.map((plan) => createRegular(plan.customerName, plan)),
  );

  function addName({ service }: Visit): string {
    const name = generateUnusedName(service.name, usedNames);
    usedNames.add(name);
    return name;
  }

  return (visit) => {
    if (faker.datatype.boolean(SINGLE_VISIT_PROBABILITY)) return addName(visit);

    const regular =
      findRegular([...regulars], visit) ?? createRegular(addName(visit), visit);
    regular.previousVisitMs = visit.startMs - regular.intervalMs;
    if (faker.datatype.boolean(FIRST_VISIT_PROBABILITY)) {
      regulars.delete(regular);
    } else {
      regulars.add(regular);
    }
    return regular.name;
  };
}

function createRegular(
  name: string,
  { service, teamMember, startMs }: Visit,
): Regular {
  const intervalMs = faker.number.int(INTERVAL_DAYS) * MS_PER_DAY;
  const previousVisitMs = startMs - intervalMs;
  return { name, service, teamMember, intervalMs, previousVisitMs };
}

/** Finds the regular of that service and staff member who is furthest beyond their interval. */
function findRegular(regulars: Regular[], visit: Visit): Regular | undefined {
  return regulars
    .filter(
      ({ service, teamMember, previousVisitMs }) =>
        service === visit.service &&
        teamMember === visit.teamMember &&
        previousVisitMs >= visit.startMs,
    )
    .sort((first, second) => second.previousVisitMs - first.previousVisitMs)[0];
}
