import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Icon } from '@/components/display/icon';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useColors } from '@/theme';

const LABEL = 'Book again';

interface BookAgainProps {
  bookingId: string;
  customerProfileId: string;
}

export function BookAgainButton(props: BookAgainProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Button
      label={LABEL}
      icon="plus"
      requiresNetwork
      onPress={() => navigation.navigate('NewBooking', props)}
    />
  );
}

/** For a booking whose footer holds its status changes. */
export function BookAgainRow(props: BookAgainProps): ReactNode {
  const navigation = useStackNavigation();
  const colors = useColors();
  return (
    <RowGroup>
      <Row
        leading={<Icon name="plus" color={colors.primary} />}
        title={LABEL}
        requiresNetwork
        onPress={() => navigation.navigate('NewBooking', props)}
      />
    </RowGroup>
  );
}
