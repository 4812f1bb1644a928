import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Touchable } from '@/components/controls/touchable';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { useUser } from '@/hooks/data/account';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { SignOutSheet } from '../auth/sign-out-sheet';
import { useStyles } from './account-row-styles';

export function AccountRow(): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { data: user } = useUser();
  const { openSheet } = useSheet();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label="My profile"
        onPress={() => navigation.navigate('MyProfile')}
        style={[styles.row, styles.profile]}
      >
        <IconCircle icon="user" tone="violet" />
        <View style={styles.texts}>
          <Text variant="label" isDense>
            My profile
          </Text>
          {user && (
            <Text variant="caption" numberOfLines={1} isDense>
              {user.email}
            </Text>
          )}
        </View>
      </Touchable>
      <Button
        variant="outline"
        size="small"
        label="Sign out"
        onPress={() => openSheet(<SignOutSheet />)}
      />
    </View>
  );
}
