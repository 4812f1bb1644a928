import {
  hasMinimumRole,
  type MembershipSummary,
  type PushData,
} from '@dayline/core';
import {
  useIsFocused,
  usePreventRemoveContext,
  useRoute,
} from '@react-navigation/native';
import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { shallow as isShallowEqual } from 'zustand/shallow';
import { DiscardSheet } from '@/components/sheets/discard-sheet';
import { useMemberships } from '@/hooks/data/account';
import { CurrentShopContext } from '@/hooks/use-current-shop';
import { useRuntime } from '@/hooks/use-runtime';
import { useSession } from '@/hooks/use-session';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import type { StackParams } from './types';

type TargetRoute =
  | ['BookingDetail', StackParams['BookingDetail']]
  | ['Thread', StackParams['Thread']]
  | ['Reviews', undefined];

/** Opens the stored target. Each screen has its own opener, because only a screen can show a sheet. */
export function TargetOpener(): ReactNode {
  const { target } = useStore(useRuntime().targetStore);
  const isFocused = useIsFocused();
  return target && isFocused && <PendingTarget target={target} />;
}

/** Waits in turn for a session, the memberships and the target's shop. */
function PendingTarget({ target }: { target: PushData }): null {
  const { setTarget } = useRuntime().targetStore.getState();
  const { shopId: selectedShopId, selectShop } = useSession();
  const isShopOpen = use(CurrentShopContext) !== null;
  const navigation = useStackNavigation();
  const route = useRoute();
  const { preventedRoutes } = usePreventRemoveContext();
  const { openSheet } = useSheet();
  const showToast = useShowToast();
  const { data: memberships, isFetching } = useMemberships();
  const membership = memberships?.find(
    ({ shopId }) => shopId === target.shopId,
  );
  const areMembershipsSettled = memberships !== undefined && !isFetching;

  function refuseTarget(): void {
    setTarget(null);
    showToast({ kind: 'error', message: "You're not on that shop's team." });
  }

  /** Switching unmounts every screen, and no discard guard sees that. */
  function switchShop({ shopId, shopName }: MembershipSummary): void {
    const hasUnsavedChanges = Object.keys(preventedRoutes).length > 0;
    if (!hasUnsavedChanges) return selectShop(shopId);
    setTarget(null);
    openSheet(
      <DiscardSheet
        wording={{
          title: 'Discard your changes?',
          message: `This opens in ${shopName}. What you entered here hasn't been saved and will be lost.`,
          discardLabel: 'Discard and switch shop',
          cancelLabel: 'Keep editing',
        }}
        onDiscard={() => {
          selectShop(shopId);
          setTarget(target);
        }}
      />,
    );
  }

  /** Pushes, so that a form stays as it is under the new screen. */
  function openRoute(targetRoute: TargetRoute): void {
    setTarget(null);
    const [name, params] = targetRoute;
    if (route.name === name && isShallowEqual(route.params, params)) return;
    Keyboard.dismiss();
    navigation.push(...targetRoute);
  }

  function openSchedule(date: string): void {
    setTarget(null);
    navigation.popTo('Tabs', { screen: 'Today', params: { date } });
  }

  const takeNextStep = useEffectEvent(() => {
    if (!membership) {
      if (areMembershipsSettled) refuseTarget();
    } else if (membership.shopId !== selectedShopId) {
      switchShop(membership);
    } else if (isShopOpen) {
      if (target.subject === 'schedule') openSchedule(target.date);
      else openRoute(getTargetRoute(target, membership));
    }
  });
  useEffect(
    () => takeNextStep(),
    [target, membership, areMembershipsSettled, isShopOpen],
  );
  return null;
}

function getTargetRoute(
  target: Extract<PushData, { bookingId: string }>,
  membership: MembershipSummary,
): TargetRoute {
  const { bookingId } = target;
  if (target.subject === 'message') {
    return ['Thread', { bookingId, conversationId: target.conversationId }];
  }
  return target.subject === 'review' && hasMinimumRole(membership, 'manager')
    ? ['Reviews', undefined]
    : ['BookingDetail', { bookingId }];
}
