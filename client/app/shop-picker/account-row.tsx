import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { useUser } from '@/hooks/data/account';
import { useSheet } from '@/hooks/use-sheet';
import { SignOutSheet } from '../auth/sign-out-sheet';
import { useStyles } from './account-row-styles';

export function AccountRow(): ReactNode {
  const styles = useStyles();
  const { data: user } = useUser();
  const { openSheet } = useSheet();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {user && (
          <>
            <Text variant="caption">Signed in as</Text>
            <Text variant="label" numberOfLines={1}>
              {user.email}
            </Text>
          </>
        )}
      </View>
      <Button
        variant="outline"
        size="small"
        label="Sign out"
        onPress={() => openSheet(<SignOutSheet />)}
      />
    </View>
  );
}
