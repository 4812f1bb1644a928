import type { PublicPage } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/display/avatar';
import { FoldedText } from '@/components/display/folded-text';
import { Text } from '@/components/display/text';
import { EmptyState } from '@/components/feedback/empty-state';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './section-styles';

export function TeamSection({ page }: { page: PublicPage }): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();

  if (page.staff.length === 0) {
    return (
      <EmptyState
        icon="users"
        tone="blue"
        title="No team to show yet"
        message="Staff members show here while they take bookings."
        action={{
          label: 'Go to Staff',
          variant: 'outline',
          onPress: () => navigation.navigate('Staff'),
        }}
      />
    );
  }
  return page.staff.map(({ id, displayName, title, bio, photoId }, index) => (
    <View key={id} style={[styles.item, index > 0 && styles.divided]}>
      <View style={styles.person}>
        <Avatar name={displayName} photoId={photoId} size={52} />
        <View style={styles.texts}>
          <Text variant="row">{displayName}</Text>
          {title !== '' && <Text variant="detail">{title}</Text>}
        </View>
      </View>
      <FoldedText text={bio} />
    </View>
  ));
}
