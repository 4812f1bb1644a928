import { hasMinimumRole } from '@dayline/core';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BookingsScreen } from '@/app/bookings/bookings';
import { CustomersScreen } from '@/app/customers/customers';
import { MessagesScreen } from '@/app/messages/messages';
import { MyProfileScreen } from '@/app/my-profile/my-profile';
import { TodayScreen } from '@/app/schedule/today';
import { ShopScreen } from '@/app/shop/shop';
import { Icon, type IconName } from '@/components/display/icon';
import { WithoutBottomInset } from '@/components/layout/without-bottom-inset';
import { hasCachedDays } from '@/hooks/data/bookings/day-bookings';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useColors } from '@/theme';
import { useStyles } from './tab-navigator-styles';
import type { ScreenProps, TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const ICON_BY_TAB: Record<keyof TabParams, IconName> = {
  Today: 'home',
  Bookings: 'calendar',
  Messages: 'message-circle',
  Customers: 'users',
  Shop: 'grid',
  Profile: 'user',
};
const TAB_BAR_HEIGHT = 56;
/** In a narrower window, five tabs would truncate their labels. */
const MIN_REGULAR_LABEL_WIDTH = 375;

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_LABEL_WIDTH;
  const { shop, membership } = useCurrentShop();
  const canManageShop = hasMinimumRole(membership, 'manager');
  const queryClient = useQueryClient();
  // Only on this phone's first visit to the shop. After that, Today links to the checklist.
  const [startsOnChecklist] = useState(
    () =>
      canManageShop &&
      shop.status === 'draft' &&
      !hasCachedDays(queryClient, shop.id),
  );

  useEffect(() => {
    if (startsOnChecklist) navigation.navigate('SetupChecklist');
  }, [startsOnChecklist, navigation]);

  return (
    <Tab.Navigator
      screenLayout={({ children }) => (
        <WithoutBottomInset>{children}</WithoutBottomInset>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondary,
        tabBarStyle: [
          styles.tabBar,
          { height: TAB_BAR_HEIGHT + insets.bottom },
        ],
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [
          styles.label,
          canManageShop && isNarrow && styles.smallLabel,
        ],
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: styles.badge,
        tabBarIcon: ({ color }) => (
          <Icon name={ICON_BY_TAB[route.name]} size={23} color={color} />
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen
        name="Bookings"
        component={BookingsScreen}
        options={{ tabBarBadge: membership.pendingCount || undefined }}
      />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{
          tabBarBadge: membership.unreadConversationCount || undefined,
        }}
      />
      {canManageShop ? (
        <>
          <Tab.Screen name="Customers" component={CustomersScreen} />
          <Tab.Screen name="Shop" component={ShopScreen} />
        </>
      ) : (
        <Tab.Screen name="Profile" component={MyProfileScreen} />
      )}
    </Tab.Navigator>
  );
}
