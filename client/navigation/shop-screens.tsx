import type { ReactElement } from 'react';
import { BookingDetailScreen } from '@/app/booking-detail/booking-detail';
import { BookingCustomerEditorScreen } from '@/app/booking-form/booking-customer-editor';
import { NewBookingScreen } from '@/app/booking-form/new-booking';
import { RescheduleScreen } from '@/app/booking-form/reschedule';
import { WalkInScreen } from '@/app/booking-form/walk-in/walk-in';
import { BookingSettingsScreen } from '@/app/booking-settings/booking-settings';
import { BookingConflictsScreen } from '@/app/bookings/booking-conflicts';
import { UpcomingBookingsScreen } from '@/app/bookings/upcoming-bookings';
import { CalendarFeedScreen } from '@/app/calendar-feed/calendar-feed';
import { ClassAttendeesScreen } from '@/app/classes/class-attendees';
import { CoverScreen } from '@/app/cover/cover';
import { CustomerEditorScreen } from '@/app/customers/customer-editor';
import { CustomerProfileScreen } from '@/app/customers/customer-profile';
import { DateHoursEditorScreen } from '@/app/hours/date-hours-editor';
import { DayOffEditorScreen } from '@/app/hours/day-off-editor';
import { HoursScreen } from '@/app/hours/hours';
import { StaffHoursScreen } from '@/app/hours/staff-hours';
import { ImportScreen } from '@/app/import-export/import';
import { ImportAndExportScreen } from '@/app/import-export/import-and-export';
import { InsightsScreen } from '@/app/insights/insights';
import { UnmarkedBookingsScreen } from '@/app/insights/unmarked-bookings';
import { ManageShopScreen } from '@/app/manage-shop/manage-shop';
import { ThreadScreen } from '@/app/messages/thread';
import { PagePreviewScreen } from '@/app/page-preview/page-preview';
import { PhotoOrderScreen } from '@/app/photos/photo-order';
import { PhotosScreen } from '@/app/photos/photos';
import { WorkPhotosScreen } from '@/app/photos/work-photos';
import { BookingLinkScreen } from '@/app/public-content/booking-link';
import { PublicContentScreen } from '@/app/public-content/public-content';
import { ReviewsScreen } from '@/app/reviews/reviews';
import { ServiceEditorScreen } from '@/app/services/service-editor';
import { ServicesScreen } from '@/app/services/services';
import { ShopProfileEditorScreen } from '@/app/shop-profile/shop-profile-editor';
import { SetupChecklistScreen } from '@/app/shop/setup-checklist';
import { StaffEditorScreen } from '@/app/staff-editor/staff-editor';
import { StaffScreen } from '@/app/team/staff';
import { TimeBlockEditorScreen } from '@/app/time-blocks/time-block-editor';
import { Stack } from './stack';
import { TabNavigator } from './tab-navigator';

/** The screens of an open shop that every role has. */
export const memberScreens: ReactElement = (
  <>
    <Stack.Screen
      name="Tabs"
      component={TabNavigator}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="BookingConflicts" component={BookingConflictsScreen} />
    <Stack.Screen name="UpcomingBookings" component={UpcomingBookingsScreen} />
    <Stack.Screen name="ClassAttendees" component={ClassAttendeesScreen} />
    <Stack.Screen name="StaffEditor" component={StaffEditorScreen} />
    <Stack.Screen name="StaffHours" component={StaffHoursScreen} />
    <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
    <Stack.Screen name="WorkPhotos" component={WorkPhotosScreen} />
    <Stack.Screen
      name="PhotoOrder"
      component={PhotoOrderScreen}
      // Above the modal Service editor, iOS would show a sheet that a downward drag dismisses.
      options={({ route }) =>
        route.params.kind === 'service'
          ? { presentation: 'fullScreenModal' }
          : {}
      }
    />
    <Stack.Group screenOptions={{ presentation: 'modal' }}>
      <Stack.Screen name="NewBooking" component={NewBookingScreen} />
      <Stack.Screen name="WalkIn" component={WalkInScreen} />
      <Stack.Screen name="TimeBlockEditor" component={TimeBlockEditorScreen} />
      <Stack.Screen name="Reschedule" component={RescheduleScreen} />
      <Stack.Screen
        name="BookingCustomerEditor"
        component={BookingCustomerEditorScreen}
      />
    </Stack.Group>
  </>
);

/** The further screens of an owner or a manager. */
export const managerScreens: ReactElement = (
  <>
    <Stack.Screen name="SetupChecklist" component={SetupChecklistScreen} />
    <Stack.Screen name="Services" component={ServicesScreen} />
    <Stack.Screen name="Staff" component={StaffScreen} />
    <Stack.Screen name="Hours" component={HoursScreen} />
    <Stack.Screen name="Cover" component={CoverScreen} />
    <Stack.Screen name="Photos" component={PhotosScreen} />
    <Stack.Screen name="Reviews" component={ReviewsScreen} />
    <Stack.Screen name="PublicContent" component={PublicContentScreen} />
    <Stack.Screen name="PagePreview" component={PagePreviewScreen} />
    <Stack.Screen name="BookingLink" component={BookingLinkScreen} />
    <Stack.Screen name="BookingSettings" component={BookingSettingsScreen} />
    <Stack.Screen name="ManageShop" component={ManageShopScreen} />
    <Stack.Screen name="CustomerProfile" component={CustomerProfileScreen} />
    <Stack.Screen name="ImportAndExport" component={ImportAndExportScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Insights" component={InsightsScreen} />
    <Stack.Screen name="UnmarkedBookings" component={UnmarkedBookingsScreen} />
    <Stack.Group screenOptions={{ presentation: 'modal' }}>
      <Stack.Screen
        name="ShopProfileEditor"
        component={ShopProfileEditorScreen}
      />
      <Stack.Screen name="ServiceEditor" component={ServiceEditorScreen} />
      <Stack.Screen name="DayOffEditor" component={DayOffEditorScreen} />
      <Stack.Screen name="DateHoursEditor" component={DateHoursEditorScreen} />
      <Stack.Screen name="CustomerEditor" component={CustomerEditorScreen} />
    </Stack.Group>
  </>
);
