import type { ComponentType } from 'react';
import {
  createBrowserRouter,
  type DataRouter,
  type RouteObject,
} from 'react-router';
import { CrashPage } from '@/pages/errors/crash';
import { NotFoundPage } from '@/pages/errors/not-found';
import { ShopPage } from '@/pages/shop/shop';
import { ShopLayout } from '@/pages/shop/shop-layout';
import { NavigationProgress } from './navigation-progress';
import { RootLayout } from './root-layout';

/** Most visits start on a shop's page, so every other page is a separate download. */
function loadLazily(
  importPage: () => Promise<{ default: ComponentType }>,
): RouteObject['lazy'] {
  return async () => ({ Component: (await importPage()).default });
}

const shopRoutes: RouteObject[] = [
  { index: true, Component: ShopPage },
  {
    path: 'services',
    lazy: loadLazily(() => import('@/pages/booking/service-step')),
  },
  { path: 'time', lazy: loadLazily(() => import('@/pages/booking/time-step')) },
  {
    path: 'details',
    lazy: loadLazily(() => import('@/pages/booking/details-step')),
  },
];

const accountRoutes: RouteObject[] = [
  { index: true, lazy: loadLazily(() => import('@/pages/account/bookings')) },
  {
    path: 'settings',
    lazy: loadLazily(() => import('@/pages/account/settings')),
  },
  {
    path: 'bookings/:bookingId',
    lazy: loadLazily(() => import('@/pages/account/booking-detail')),
  },
  {
    path: 'bookings/:bookingId/reschedule',
    lazy: loadLazily(() => import('@/pages/booking/reschedule')),
  },
  {
    path: 'bookings/:bookingId/review',
    lazy: loadLazily(() => import('@/pages/account/review')),
  },
  {
    path: 'bookings/:bookingId/messages',
    lazy: loadLazily(() => import('@/pages/chat/chat')),
  },
];

export const router: DataRouter = createBrowserRouter([
  {
    Component: RootLayout,
    ErrorBoundary: CrashPage,
    HydrateFallback: NavigationProgress,
    children: [
      { index: true, lazy: loadLazily(() => import('@/pages/search/search')) },
      { path: 'book/:slug', Component: ShopLayout, children: shopRoutes },
      {
        path: 'account',
        lazy: loadLazily(() => import('@/pages/account/account-layout')),
        children: accountRoutes,
      },
      {
        path: 'unsubscribe/:token',
        lazy: loadLazily(() => import('@/pages/account/unsubscribe')),
      },
      {
        path: 'open',
        lazy: loadLazily(() => import('@/pages/open-app/open-app')),
      },
      { path: '*', Component: NotFoundPage },
    ],
  },
]);
