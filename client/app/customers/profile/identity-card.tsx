import { formatPhone, type CustomerProfileDetail } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/display/avatar';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { CustomerActions } from '../customer-actions';
import { AVATAR_SIZE, useStyles } from './identity-card-styles';

export function IdentityCard({
  profile,
}: {
  profile: CustomerProfileDetail;
}): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { countryCode } = useCurrentShop().shop;
  const { today } = useNow();
  const { name, phone, email, createdAt, dueSince, lastServiceId } = profile;
  const firstMonth = formatter.formatDate(
    formatter.getDate(createdAt),
    'month',
  );
  const dueDate = dueSince && formatter.getDate(dueSince);

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={name} size={AVATAR_SIZE} />
        <Text
          variant="section"
          role="heading"
          align="center"
          isDense
          selectable
          style={styles.name}
        >
          {name}
        </Text>
        <Text variant="detail" align="center" isDense selectable>
          {phone
            ? `${formatPhone(phone, countryCode)} · since ${firstMonth}`
            : `Customer since ${firstMonth}`}
        </Text>
        {email !== null && (
          <Text
            variant="detail"
            align="center"
            isDense
            selectable
            style={styles.email}
          >
            {email}
          </Text>
        )}
        {dueDate !== null && (
          <View style={styles.due}>
            <Badge
              tone="warning"
              label={`Due for a visit since ${formatter.formatDateRange(dueDate, dueDate, today)}`}
            />
          </View>
        )}
      </View>
      <CustomerActions
        customer={profile}
        hasBookings={lastServiceId !== null}
      />
    </Card>
  );
}
