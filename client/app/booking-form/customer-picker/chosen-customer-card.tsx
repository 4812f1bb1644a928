import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TeamNotes } from '@/app/booking-detail/customer/team-notes';
import { VisitLine } from '@/app/booking-detail/customer/visit-line';
import { IconButton } from '@/components/controls/icon-button';
import { Avatar } from '@/components/display/avatar';
import { Text } from '@/components/display/text';
import { RowGroup } from '@/components/layout/card';
import { useColors } from '@/theme';
import type { ChosenCustomer } from './chosen-customer';
import { useStyles } from './chosen-customer-card-styles';

interface ChosenCustomerCardProps {
  customer: ChosenCustomer;
  onRemove?: () => void;
}

export function ChosenCustomerCard({
  customer: { name, notes, blocked, visitCount, noShowCount = 0 },
  onRemove,
}: ChosenCustomerCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <RowGroup>
      <View style={styles.header}>
        <Avatar name={name} />
        <View style={styles.texts}>
          <Text variant="row" numberOfLines={3} isDense>
            {name}
          </Text>
          <VisitLine
            visitCount={visitCount}
            noShowCount={noShowCount}
            noShowNoun="no-show"
            isBlocked={blocked}
          />
        </View>
        {onRemove && (
          <View style={styles.removeButton}>
            <IconButton
              icon="x"
              label={`Remove ${name} from this booking`}
              color={colors.secondary}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      {notes !== '' && <TeamNotes notes={notes} />}
    </RowGroup>
  );
}
