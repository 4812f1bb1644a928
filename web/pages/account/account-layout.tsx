import type { ReactNode } from 'react';
import { Outlet } from 'react-router';
import { useIsSignedIn } from '@/hooks/data/account';
import { SignInPage } from '../sign-in/sign-in';

/** Signing in happens at the requested address, so a link in an email still leads to its page. */
export default function AccountLayout(): ReactNode {
  return useIsSignedIn() ? <Outlet /> : <SignInPage />;
}
