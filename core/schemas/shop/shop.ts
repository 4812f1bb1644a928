import { z } from 'zod';
import { LENGTH_BOUNDS } from '../../limits';
import { isValidCurrency } from '../../formats/currencies';
import { isValidCountryCode } from '../../formats/phone';
import { isValidTimezone } from '../../time/timezone';
import {
  clientIdSchema,
  createPrintableTextSchema,
  idSchema,
  lineSchema,
  nullablePhoneSchema,
  paragraphSchema,
  timestampSchema,
} from '../fields';
import { reportRule } from '../validation';

export const SHOP_CATEGORIES = [
  'beauty',
  'wellness',
  'lifestyle',
  'other',
] as const;
export type ShopCategory = (typeof SHOP_CATEGORIES)[number];

export const SHOP_STATUSES = ['draft', 'published', 'suspended'] as const;
export type ShopStatus = (typeof SHOP_STATUSES)[number];

export const SHOP_VISIBILITIES = ['public', 'private'] as const;
export type ShopVisibility = (typeof SHOP_VISIBILITIES)[number];

export const shopSchema = z.object({
  id: idSchema,
  slug: z.string(),
  name: z.string(),
  category: z.enum(SHOP_CATEGORIES),
  description: z.string(),
  addressText: z.string(),
  timezone: z.string(),
  currency: z.string(),
  countryCode: z.string().nullable(),
  phone: z.string().nullable(),
  status: z.enum(SHOP_STATUSES),
  visibility: z.enum(SHOP_VISIBILITIES),
  ownerId: idSchema,
  createdAt: timestampSchema,
});
export type Shop = z.infer<typeof shopSchema>;

export const shopProfileSchema = z.object({
  name: createPrintableTextSchema(LENGTH_BOUNDS.shopName),
  category: z.enum(SHOP_CATEGORIES),
  description: paragraphSchema,
  addressText: lineSchema,
  timezone: z
    .string()
    .refine(isValidTimezone, reportRule('timezone'))
    .describe('UTC or an IANA name, such as Europe/Paris.'),
  currency: z
    .string()
    .refine(isValidCurrency, reportRule('currency'))
    .describe('An upper-case ISO 4217 code.'),
  countryCode: z
    .string()
    .refine(isValidCountryCode, reportRule('country_code'))
    .describe('An upper-case ISO 3166-1 alpha-2 code.')
    .nullish(),
  phone: nullablePhoneSchema.optional(),
});
export type ShopProfile = z.infer<typeof shopProfileSchema>;

export const createShopSchema = shopProfileSchema.extend({
  clientId: clientIdSchema.optional(),
});
export type CreateShopRequest = z.infer<typeof createShopSchema>;

export const updateShopSchema = shopProfileSchema
  .extend({ visibility: z.enum(SHOP_VISIBILITIES) })
  .partial();
export type UpdateShopRequest = z.infer<typeof updateShopSchema>;

export const shopSetupSchema = z.object({
  profile: z.boolean(),
  service: z.boolean(),
  hours: z.boolean(),
  photo: z.boolean(),
});
export type ShopSetup = z.infer<typeof shopSetupSchema>;
