import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Today: undefined;
  /** `requests` lists every pending booking, overdue ones included. */
  Bookings: { preset?: 'requests' } | undefined;
  Shop: undefined;
};

export type StackParams = {
  SignIn: undefined;
  ShopPicker: undefined;
  CreateShop: undefined;
  OpeningShop: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SetupChecklist: undefined;
  ShopProfileEditor: undefined;
  Services: undefined;
  ServiceEditor: { serviceId?: string };
  Hours: undefined;
  DayOffEditor: { dayOffId?: string };
  Photos: undefined;
  BookingDetail: { bookingId: string };
  BookingCustomerEditor: { bookingId: string };
  BookingConflicts: undefined;
  ClassAttendees: { serviceId: string; staffId: string; startAt: string };
  NewBooking: undefined;
  Reschedule: { bookingId: string };
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;
