import type { PageAccess, ShopStatus } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './access-card-styles';
import { useAddAccessCode } from './access-codes/use-add-access-code';
import { describeAccess } from './describe-access';

interface AccessCardProps {
  access: PageAccess;
  shopStatus: ShopStatus;
}

/** Who can reach the public page now, with the fix when nobody can. */
export function AccessCard({ access, shopStatus }: AccessCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const addAccessCode = useAddAccessCode();
  const { tone, icon, title, message } = describeAccess(access, shopStatus);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconCircle icon={icon} tone={tone} size={48} />
        <View style={styles.texts}>
          <Text variant="section" role="heading">
            {title}
          </Text>
          <Text variant="detail">{message}</Text>
        </View>
      </View>
      {shopStatus === 'draft' && (
        <Button
          size="small"
          label="Finish setup to publish"
          onPress={() => navigation.navigate('SetupChecklist')}
        />
      )}
      {access === 'no_active_code' && (
        <Button
          size="small"
          icon="key"
          label="Create a code"
          requiresNetwork
          onPress={addAccessCode}
        />
      )}
      <Button
        variant="tinted"
        size="small"
        icon="eye"
        label="Preview your page"
        onPress={() => navigation.navigate('PagePreview')}
      />
    </Card>
  );
}
