import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

interface BookAgainButtonProps {
  bookingId: string;
  customerProfileId: string;
}

export function BookAgainButton({
  bookingId,
  customerProfileId,
}: BookAgainButtonProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Button
      label="Book again"
      icon="plus"
      requiresNetwork
      onPress={() =>
        navigation.navigate('NewBooking', { customerProfileId, bookingId })
      }
    />
  );
}
