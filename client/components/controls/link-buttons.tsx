import type { ReactNode } from 'react';
import { useSharing } from '@/hooks/device/use-sharing';
import type { ButtonProps } from './button';
import { ButtonPair } from './button-pair';

const SHARED_PROPS = { variant: 'tinted', requiresNetwork: false } as const;

interface LinkButtonsProps {
  url: string;
  trailing: Pick<ButtonProps, 'icon' | 'label' | 'isLoading' | 'onPress'>;
}

/** Copy link, beside one more action on `url`. Both work offline. */
export function LinkButtons({ url, trailing }: LinkButtonsProps): ReactNode {
  const { copyText } = useSharing();
  return (
    <ButtonPair
      size="small"
      leading={{
        ...SHARED_PROPS,
        icon: 'copy',
        label: 'Copy link',
        onPress: () => copyText(url, 'Link'),
      }}
      trailing={{ ...SHARED_PROPS, ...trailing }}
    />
  );
}
