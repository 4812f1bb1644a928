import { useEffect, useRef, type ReactNode } from 'react';
import {
  Outlet,
  ScrollRestoration,
  useLocation,
  useNavigation,
} from 'react-router';
import { OfflineBanner } from '@/components/feedback/offline-banner';
import { NavigationProgress } from './navigation-progress';

export function RootLayout(): ReactNode {
  const navigation = useNavigation();
  const { pathname } = useLocation();
  const previousPathnameRef = useRef(pathname);

  // The focused link leaves with its page, so the keyboard and screen readers continue in the new one.
  useEffect(() => {
    if (pathname === previousPathnameRef.current) return;
    previousPathnameRef.current = pathname;
    const main = document.querySelector('main');
    if (!main?.contains(document.activeElement))
      main?.focus({ preventScroll: true });
  }, [pathname]);

  return (
    <>
      {navigation.state === 'loading' && <NavigationProgress />}
      <OfflineBanner />
      <Outlet />
      <ScrollRestoration />
    </>
  );
}
