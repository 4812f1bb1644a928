import { hasMinimumRole } from '@dayline/core';
import { use, type ReactNode } from 'react';
import { SignInScreen } from '@/app/auth/sign-in';
import { MyProfileScreen } from '@/app/my-profile/my-profile';
import { JoinShopScreen } from '@/app/shop-picker/join-shop';
import { OpeningShopScreen } from '@/app/shop-picker/opening-shop';
import { ShopPickerScreen } from '@/app/shop-picker/shop-picker';
import { CreateShopScreen } from '@/app/shop-profile/create-shop';
import { useMemberships } from '@/hooks/data/account';
import { CurrentShopContext } from '@/hooks/use-current-shop';
import { useSession } from '@/hooks/use-session';
import { renderScreenLayout } from './screen-layout';
import { managerScreens, memberScreens } from './shop-screens';
import { Stack } from './stack';

type Stage =
  | 'signed-out'
  | 'no-shops'
  | 'picking-shop'
  | 'opening-shop'
  | 'staff-shop'
  | 'managed-shop';

function useStage(): Stage {
  const { token, shopId } = useSession();
  const { data: memberships } = useMemberships();
  const currentShop = use(CurrentShopContext);
  if (token === null) return 'signed-out';
  if (shopId === null)
    return memberships?.length === 0 ? 'no-shops' : 'picking-shop';
  if (!currentShop) return 'opening-shop';
  return hasMinimumRole(currentShop.membership, 'manager')
    ? 'managed-shop'
    : 'staff-shop';
}

/** The session decides which screens exist, so nothing navigates to sign in, out or between shops. */
export function RootNavigator(): ReactNode {
  const stage = useStage();
  const { shopId } = useSession();
  const isShopOpen = stage === 'staff-shop' || stage === 'managed-shop';
  const hasShops = isShopOpen || stage === 'picking-shop';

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
        {stage === 'opening-shop' && (
          <Stack.Screen
            name="OpeningShop"
            component={OpeningShopScreen}
            options={{ animation: 'fade' }}
          />
        )}
        {isShopOpen && memberScreens}
        {stage === 'managed-shop' && managerScreens}
        {hasShops && (
          <Stack.Screen name="ShopPicker" component={ShopPickerScreen} />
        )}
        {(hasShops || stage === 'no-shops') && (
          <>
            <Stack.Screen name="CreateShop" component={CreateShopScreen} />
            <Stack.Screen name="JoinShop" component={JoinShopScreen} />
            <Stack.Screen name="MyProfile" component={MyProfileScreen} />
          </>
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
}
