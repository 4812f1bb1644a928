import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams } from './types';

export const Stack = createNativeStackNavigator<StackParams>();
