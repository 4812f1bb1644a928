import type { ReactNode } from 'react';
import { StackHeader } from '@/components/layout/header';

export function MyProfileScreen(): ReactNode {
  return <StackHeader title="MyProfile" />;
}
