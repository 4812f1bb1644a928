import {
  createServiceSchema,
  formatPriceInput,
  getDecimalCount,
  MAX_START_TIME_COUNT,
  parsePrice,
  serviceSchema,
  type CreateServiceRequest,
  type Service,
  type StaffMember,
  type StartTime,
} from '@dayline/core';
import { z } from 'zod';
import { hasChangedFields } from '@/hooks/saving/changed-fields';

const DEFAULT_DURATION_MIN = 60;
const EXAMPLE_PRICE_MINOR = 1250;

export interface ServiceFormValues {
  name: string;
  /** As typed, in major units. */
  price: string;
  durationMin: number;
  bufferMin: number;
  capacity: number;
  staffIds: string[];
  hasTimetable: boolean;
  /** Kept while `hasTimetable` is false, so that switching back loses nothing. */
  startTimes: StartTime[];
  description?: string;
}

/** Core's schema, with the typed `price` in place of `priceMinor`. `storedStartTimes` are those of the service being edited. */
export function createServiceFormSchema(
  currency: string,
  storedStartTimes: StartTime[] = [],
): z.ZodType<CreateServiceRequest, ServiceFormValues> {
  const priceSchema = z
    .string()
    .trim()
    .min(1, "Enter a price, or 0 if it's free.")
    .transform((text) => parsePrice(text, currency))
    .pipe(z.number(describePriceFormat(currency)))
    .pipe(createServiceSchema.shape.priceMinor);
  return createServiceSchema
    .omit({ priceMinor: true })
    .extend({
      price: priceSchema,
      hasTimetable: z.boolean(),
      startTimes: z.array(serviceSchema.shape.startTimes.element),
    })
    .superRefine((values, context) => {
      const message = describeTimetableError(values, storedStartTimes);
      if (message)
        context.addIssue({ code: 'custom', path: ['startTimes'], message });
    })
    .transform(({ price, hasTimetable, startTimes, ...fields }) => ({
      ...fields,
      priceMinor: price,
      startTimes: hasTimetable ? startTimes : [],
    }));
}

function describeTimetableError(
  {
    hasTimetable,
    startTimes,
    staffIds,
  }: Pick<ServiceFormValues, 'hasTimetable' | 'startTimes' | 'staffIds'>,
  storedStartTimes: StartTime[],
): string | null {
  if (!hasTimetable) return null;
  if (startTimes.length === 0)
    return 'Add a class time, or choose Any free time.';
  if (startTimes.length > MAX_START_TIME_COUNT) {
    return `A timetable can have up to ${MAX_START_TIME_COUNT} classes a week.`;
  }
  // An unchanged timetable is not sent, so it may keep a former teacher.
  const isChanged = hasChangedFields({ startTimes }, [
    { startTimes: storedStartTimes },
  ]);
  return isChanged &&
    startTimes.some(({ staffId }) => !staffIds.includes(staffId))
    ? 'Give each class time a teacher who performs this service, or remove it.'
    : null;
}

export function getNewServiceValues(staff: StaffMember[]): ServiceFormValues {
  return {
    name: '',
    price: '',
    durationMin: DEFAULT_DURATION_MIN,
    bufferMin: 0,
    capacity: 1,
    staffIds: staff.filter(({ active }) => active).map(({ id }) => id),
    hasTimetable: false,
    startTimes: [],
    description: '',
  };
}

export function getServiceValues(
  service: Service,
  currency: string,
): ServiceFormValues {
  const { name, durationMin, bufferMin, capacity, staffIds, description } =
    service;
  const price = formatPriceInput(service.priceMinor, currency);
  return {
    name,
    price,
    durationMin,
    bufferMin,
    capacity,
    staffIds,
    hasTimetable: service.startTimes.length > 0,
    startTimes: service.startTimes,
    description,
  };
}

function describePriceFormat(currency: string): string {
  const decimalCount = getDecimalCount(currency);
  const example = formatPriceInput(EXAMPLE_PRICE_MINOR, currency);
  return decimalCount === 0
    ? `Enter a price with no decimals, like ${example}.`
    : `Enter a price with up to ${decimalCount} decimals, like ${example}.`;
}
