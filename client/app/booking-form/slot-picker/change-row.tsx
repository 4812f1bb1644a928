import type { ReactNode } from 'react';
import type { IconName } from '@/components/display/icon';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { WrappingRow } from '@/components/layout/wrapping-row';
import { useColors } from '@/theme';

interface ChangeRowProps {
  icon: IconName;
  /** Completes "Change …" for screen readers. */
  subject: string;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** Shows something that has been chosen, and offers to change it. */
export function ChangeRow({
  icon,
  subject,
  title,
  subtitle,
  onPress,
}: ChangeRowProps): ReactNode {
  const colors = useColors();
  return (
    <WrappingRow
      leading={<IconCircle icon={icon} />}
      accessory={
        <Text variant="label" color={colors.primary}>
          Change
        </Text>
      }
      accessibilityLabel={`Change ${subject}: ${title}, ${subtitle}`}
      onPress={onPress}
    >
      <Text variant="row" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="detail" numberOfLines={2}>
        {subtitle}
      </Text>
    </WrappingRow>
  );
}
