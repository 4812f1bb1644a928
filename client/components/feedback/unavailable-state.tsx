import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { IconName } from '../display/icon';
import { EmptyState } from './empty-state';

interface UnavailableStateProps {
  icon: IconName;
  title: string;
  message: string;
}

/** For a screen whose entity is missing or cannot be edited. It offers to go back. */
export function UnavailableState(props: UnavailableStateProps): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      tone="neutral"
      action={{
        label: 'Go back',
        variant: 'tinted',
        onPress: navigation.goBack,
      }}
    />
  );
}
