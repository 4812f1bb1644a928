import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { TabHeader } from '@/components/layout/header';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useColors } from '@/theme';
import { useStyles } from './today-header-styles';
import { useIsCompact } from './use-is-compact';

export function TodayHeader({ date }: { date: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const isCompact = useIsCompact();
  const { shop } = useCurrentShop();
  return (
    <TabHeader
      title={formatter.formatDate(date, isCompact ? 'medium' : 'heading')}
      subtitle={
        <Touchable
          aria-label={`${shop.name}, switch shop`}
          onPress={() => navigation.navigate('ShopPicker')}
          style={styles.shopButton}
        >
          <Text
            weight="medium"
            color={colors.primary}
            numberOfLines={1}
            isDense
            style={styles.shopName}
          >
            {shop.name}
          </Text>
          <Icon name="chevron-down" size={18} color={colors.primary} />
        </Touchable>
      }
      trailing={
        <IconButton
          icon="plus"
          label="New booking"
          variant="primary"
          requiresNetwork
          onPress={() => navigation.navigate('NewBooking')}
        />
      }
    />
  );
}
