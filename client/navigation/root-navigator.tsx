import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ReactNode } from 'react';
import { SignInScreen } from '@/app/auth/sign-in';
import { NewBookingScreen } from '@/app/booking-form/new-booking';
import { RescheduleScreen } from '@/app/booking-form/reschedule';
import { BookingConflictsScreen } from '@/app/bookings/booking-conflicts';
import { BookingCustomerEditorScreen } from '@/app/booking-form/booking-customer-editor';
import { BookingDetailScreen } from '@/app/booking-detail/booking-detail';
import { DayOffEditorScreen } from '@/app/hours/day-off-editor';
import { HoursScreen } from '@/app/hours/hours';
import { PhotosScreen } from '@/app/photos/photos';
import { ClassAttendeesScreen } from '@/app/schedule/class-attendees';
import { ServiceEditorScreen } from '@/app/services/service-editor';
import { ServicesScreen } from '@/app/services/services';
import { OpeningShopScreen } from '@/app/shop-picker/opening-shop';
import { ShopPickerScreen } from '@/app/shop-picker/shop-picker';
import { CreateShopScreen } from '@/app/shop-profile/create-shop';
import { ShopProfileEditorScreen } from '@/app/shop-profile/shop-profile-editor';
import { SetupChecklistScreen } from '@/app/shop/setup-checklist';
import { useMemberships } from '@/hooks/data/account';
import { CurrentShopContext } from '@/hooks/use-current-shop';
import { useSession } from '@/hooks/use-session';
import { renderScreenLayout } from './screen-layout';
import { TabNavigator } from './tab-navigator';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

type Stage =
  'signed-out' | 'no-shops' | 'picking-shop' | 'opening-shop' | 'shop-open';

function useStage(): Stage {
  const { token, shopId } = useSession();
  const { data: memberships } = useMemberships();
  const currentShop = use(CurrentShopContext);
  if (token === null) return 'signed-out';
  if (shopId === null)
    return memberships?.length === 0 ? 'no-shops' : 'picking-shop';
  return currentShop ? 'shop-open' : 'opening-shop';
}

/** The session decides which screens exist, so nothing navigates to sign in, out or between shops. */
export function RootNavigator(): ReactNode {
  const stage = useStage();
  const { shopId } = useSession();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
    >
      {/* A new key drops the open screens, and the stage starts at its first. */}
      <Stack.Group navigationKey={`${stage}:${shopId}`}>
        {stage === 'signed-out' && (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
        {stage === 'no-shops' && (
          <Stack.Screen name="CreateShop" component={CreateShopScreen} />
        )}
        {stage === 'opening-shop' && (
          <Stack.Screen
            name="OpeningShop"
            component={OpeningShopScreen}
            options={{ animation: 'fade' }}
          />
        )}
        {stage === 'shop-open' && (
          <>
            <Stack.Screen
              name="Tabs"
              component={TabNavigator}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen
              name="SetupChecklist"
              component={SetupChecklistScreen}
            />
            <Stack.Screen name="Services" component={ServicesScreen} />
            <Stack.Screen name="Hours" component={HoursScreen} />
            <Stack.Screen name="Photos" component={PhotosScreen} />
            <Stack.Screen
              name="BookingDetail"
              component={BookingDetailScreen}
            />
            <Stack.Screen
              name="BookingConflicts"
              component={BookingConflictsScreen}
            />
            <Stack.Screen
              name="ClassAttendees"
              component={ClassAttendeesScreen}
            />
            <Stack.Group screenOptions={{ presentation: 'modal' }}>
              <Stack.Screen
                name="ShopProfileEditor"
                component={ShopProfileEditorScreen}
              />
              <Stack.Screen
                name="ServiceEditor"
                component={ServiceEditorScreen}
              />
              <Stack.Screen
                name="DayOffEditor"
                component={DayOffEditorScreen}
              />
              <Stack.Screen name="NewBooking" component={NewBookingScreen} />
              <Stack.Screen name="Reschedule" component={RescheduleScreen} />
              <Stack.Screen
                name="BookingCustomerEditor"
                component={BookingCustomerEditorScreen}
              />
            </Stack.Group>
          </>
        )}
        {(stage === 'picking-shop' || stage === 'shop-open') && (
          <>
            <Stack.Screen name="ShopPicker" component={ShopPickerScreen} />
            <Stack.Screen name="CreateShop" component={CreateShopScreen} />
          </>
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
}
