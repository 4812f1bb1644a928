import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams } from '@/navigation/types';

/** For a component inside a screen; the screen itself has the `navigation` prop. */
export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
