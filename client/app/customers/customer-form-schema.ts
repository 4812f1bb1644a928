import {
  customerProfileFieldsSchema,
  describeIssue,
  type CreateCustomerProfileRequest,
  type CustomerProfile,
} from '@dayline/core';
import { z } from 'zod';

type CustomerValues = Record<'name' | 'phone' | 'email' | 'notes', string>;

export function getCustomerValues(
  customer: CustomerProfile | undefined,
): CustomerValues {
  return {
    name: customer?.name ?? '',
    phone: customer?.phone ?? '',
    email: customer?.email ?? '',
    notes: customer?.notes ?? '',
  };
}

/** An import can store any text as a phone number, and a merge notes of any length, so neither is checked until it is edited. */
export function createCustomerFormSchema(
  original: CustomerProfile | undefined,
): z.ZodType<CreateCustomerProfileRequest, CustomerValues> {
  const { name, phone, email, notes } = customerProfileFieldsSchema.shape;
  return z.object({
    name,
    phone: acceptStoredText(phone, original?.phone),
    email: acceptStoredText(email, original?.email),
    notes: acceptStoredText(notes, original?.notes),
  });
}

/** A union with a literal would replace the issues of `schema` with its own. */
function acceptStoredText<Output>(
  schema: z.ZodType<Output>,
  storedText: string | null | undefined,
): z.ZodType<Output | string, string> {
  return z.string().transform((text, context) => {
    if (text === storedText) return text;
    const result = schema.safeParse(text, { error: describeIssue });
    if (result.success) return result.data;
    for (const { message } of result.error.issues) context.addIssue(message);
    return z.NEVER;
  });
}
