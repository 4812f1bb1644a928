import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/icon-button';
import { Text } from '../display/text';
import { useStyles } from './header-styles';

interface StackHeaderProps {
  title: string;
  /** `back` for a pushed screen, `close` for an editor, `none` for the first screen. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces going back, for a screen with steps. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
}: StackHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const onPress = onLeadingPress ?? navigation.goBack;
  return (
    <View style={[styles.stackHeader, { paddingTop: insets.top }]}>
      <View style={styles.side}>
        {leading === 'back' && (
          <IconButton icon="arrow-left" label="Back" onPress={onPress} />
        )}
        {leading === 'close' && (
          <IconButton icon="x" label="Close" onPress={onPress} />
        )}
      </View>
      <Text
        variant="section"
        role="heading"
        numberOfLines={1}
        isDense
        style={styles.stackTitle}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
}

export function TabHeader({
  title,
  subtitle,
  trailing,
}: TabHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.tabHeader, { marginTop: insets.top }]}>
      <View style={styles.tabTitles}>
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          isDense
        >
          {title}
        </Text>
        {subtitle}
      </View>
      {trailing}
    </View>
  );
}
