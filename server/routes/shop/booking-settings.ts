import {
  bookingSettingsSchema,
  updateBookingSettingsSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import {
  editBookingSettings,
  getBookingSettings,
} from '../../services/schedule/booking-settings';

export const bookingSettingsRoutes: Route[] = [
  defineShopRoute('staff', {
    method: 'get',
    path: '/booking-settings',
    summary: 'Get the booking settings',
    response: bookingSettingsSchema,
    handle: getBookingSettings,
  }),
  defineShopRoute('manager', {
    method: 'patch',
    path: '/booking-settings',
    summary: 'Change booking settings',
    body: updateBookingSettingsSchema,
    response: bookingSettingsSchema,
    handle: (context, { body }) => editBookingSettings(context, body),
  }),
];
