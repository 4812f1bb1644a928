import { formatCount } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useStyles } from './visit-line-styles';

interface VisitLineProps {
  visitCount: number;
  noShowCount: number;
  noShowNoun: string;
  isBlocked: boolean;
}

/** A customer's visits, with badges for no-shows and a block. The staff role's counts cover their own bookings. */
export function VisitLine({
  visitCount,
  noShowCount,
  noShowNoun,
  isBlocked,
}: VisitLineProps): ReactNode {
  const styles = useStyles();
  const { membership } = useCurrentShop();
  const suffix = membership.role === 'staff' ? ' with you' : '';
  return (
    <View accessible style={styles.line}>
      <Text variant="label" weight="medium">
        {visitCount === 0
          ? `No visits${suffix} yet`
          : `${formatCount(visitCount, 'visit')}${suffix}`}
      </Text>
      {noShowCount > 0 && (
        <Badge
          tone="danger"
          label={`${formatCount(noShowCount, noShowNoun)}${suffix}`}
        />
      )}
      {isBlocked && <Badge tone="danger" label="Blocked online" />}
    </View>
  );
}
