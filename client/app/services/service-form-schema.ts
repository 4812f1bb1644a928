import {
  createServiceSchema,
  formatPriceInput,
  getDecimalCount,
  parsePrice,
  type CreateServiceRequest,
  type Service,
  type StaffMember,
} from '@dayline/core';
import { z } from 'zod';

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
  description?: string;
}

/** Core's schema, with the typed `price` in place of `priceMinor`. */
export function createServiceFormSchema(
  currency: string,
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
    .extend({ price: priceSchema })
    .transform(({ price, ...fields }) => ({ ...fields, priceMinor: price }));
}

export function getNewServiceValues(staff: StaffMember[]): ServiceFormValues {
  return {
    name: '',
    price: '',
    durationMin: DEFAULT_DURATION_MIN,
    bufferMin: 0,
    capacity: 1,
    staffIds: staff.filter(({ active }) => active).map(({ id }) => id),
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
