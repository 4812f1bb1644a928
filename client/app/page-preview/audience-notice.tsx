import type { PageAccess } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useColors, type Tone } from '@/theme';
import { useStyles } from './audience-notice-styles';

type ShownPageAccess = Exclude<PageAccess, 'no_active_code'>;

interface Audience {
  icon: IconName;
  tone: Tone;
  message: string;
}

const AUDIENCE_BY_ACCESS: Record<ShownPageAccess, Audience> = {
  public: {
    icon: 'globe',
    tone: 'primary',
    message: 'Everyone can see this page',
  },
  code_required: {
    icon: 'lock',
    tone: 'indigo',
    message: 'Only people with a code can see this page',
  },
  unpublished: {
    icon: 'eye-off',
    tone: 'warning',
    message: 'Nobody can see this page until you publish',
  },
};

const SUSPENDED_AUDIENCE: Audience = {
  icon: 'alert-triangle',
  tone: 'danger',
  message: 'Nobody can see this page while your shop is suspended',
};

/** Says who can open the page. */
export function AudienceNotice({
  access,
}: {
  access: ShownPageAccess;
}): ReactNode {
  const styles = useStyles();
  const { shop } = useCurrentShop();
  const isSuspended = access === 'unpublished' && shop.status === 'suspended';
  const { icon, tone, message } = isSuspended
    ? SUSPENDED_AUDIENCE
    : AUDIENCE_BY_ACCESS[access];
  const { foreground, background } = useColors().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon} size={14} color={foreground} />
      <Text
        variant="caption"
        weight="medium"
        color={foreground}
        isDense
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}
