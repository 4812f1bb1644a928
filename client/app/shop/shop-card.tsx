import type { ShopStatus, ShopVisibility } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Badge } from '@/components/display/badge';
import type { StatusAppearance } from '@/components/display/status-badge';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './shop-card-styles';
import { ShopCover } from './shop-cover';

const APPEARANCE_BY_STATUS: Record<ShopStatus, StatusAppearance> = {
  draft: { label: 'Draft', tone: 'warning' },
  published: { label: 'Published', tone: 'primary' },
  suspended: { label: 'Suspended', tone: 'danger' },
};

const LABEL_BY_VISIBILITY: Record<ShopVisibility, string> = {
  public: 'Public',
  private: 'Private',
};

export function ShopCard(): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { shop } = useCurrentShop();
  return (
    <Card style={styles.card}>
      <View style={styles.cover}>
        <ShopCover />
      </View>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text variant="section" role="heading">
            {shop.name}
          </Text>
          <View style={styles.badges}>
            <Badge {...APPEARANCE_BY_STATUS[shop.status]} hasDot />
            <Badge
              tone="neutral"
              label={LABEL_BY_VISIBILITY[shop.visibility]}
            />
          </View>
        </View>
        <Button
          variant="tinted"
          size="small"
          icon="share"
          label="Share"
          accessibilityLabel="Share your booking link"
          onPress={() => navigation.navigate('BookingLink')}
          style={styles.shareButton}
        />
      </View>
    </Card>
  );
}
