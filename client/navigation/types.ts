import type { PhotoKind, TimeBlock } from '@dayline/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  /** `date` is the day to show; today by default. The timeline scrolls to `bookingId`. */
  Today: { date?: string; bookingId?: string } | undefined;
  /** `requests` lists every pending booking, overdue ones included. */
  Bookings: { preset?: 'requests' } | undefined;
  Messages: undefined;
  Customers: undefined;
  Shop: undefined;
  Profile: undefined;
};

export type StackParams = {
  SignIn: undefined;
  ShopPicker: undefined;
  CreateShop: undefined;
  JoinShop: undefined;
  MyProfile: undefined;
  OpeningShop: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SetupChecklist: undefined;
  ShopProfileEditor: undefined;
  Services: undefined;
  ServiceEditor: {
    serviceId?: string;
    /** Saving opens Hours, the next step of the setup, instead of going back. */
    continuesToHours?: boolean;
  };
  Hours: undefined;
  /** `staffId` makes a new day off that person's instead of the shop's. */
  DayOffEditor: { dayOffId?: string; staffId?: string; date?: string };
  Staff: undefined;
  StaffEditor: { staffId?: string };
  StaffHours: { staffId: string };
  Photos: { kind: PhotoKind } | undefined;
  WorkPhotos: { staffId: string };
  PhotoOrder: { kind: PhotoKind; targetId?: string };
  BookingSettings: undefined;
  PublicContent: undefined;
  PagePreview: undefined;
  BookingLink: undefined;
  Reviews: undefined;
  ManageShop: undefined;
  /** With no id, lists the whole shop's. */
  UpcomingBookings: {
    serviceId?: string;
    staffId?: string;
    customerProfileId?: string;
  };
  BookingDetail: { bookingId: string };
  Thread: { conversationId: string; bookingId: string };
  BookingCustomerEditor: { bookingId: string };
  /** Null lists the whole shop's. */
  BookingConflicts: { staffId: string | null };
  ClassAttendees: { serviceId: string; staffId: string; startAt: string };
  NewBooking:
    | {
        /** Books that customer again: like their booking `bookingId`, or else like their last visit. */
        customerProfileId?: string;
        bookingId?: string;
        /** What the form starts with. `startAt` takes the place of `date`. */
        serviceId?: string;
        staffId?: string;
        date?: string;
        startAt?: string;
      }
    | undefined;
  WalkIn: undefined;
  /** Edits `timeBlock`, or else starts a new one from the other values. */
  TimeBlockEditor: {
    timeBlock?: TimeBlock;
    staffId?: string;
    date?: string;
    startAt?: string;
  };
  /** Null is the shop. Without `date` the user picks one. */
  DateHoursEditor: { staffId: string | null; date?: string };
  /** The user picks what is left out. */
  Cover: { staffId?: string; from?: string; to?: string };
  CalendarFeed: undefined;
  Reschedule: { bookingId: string };
  CustomerProfile: { profileId: string };
  CustomerEditor: { profileId?: string; focusesNotes?: boolean };
  ImportAndExport: undefined;
  Import: { kind: 'customers' | 'bookings' };
  Insights: undefined;
  UnmarkedBookings: { from: string; to: string };
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;
