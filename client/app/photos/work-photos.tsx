import { canActForStaff } from '@dayline/core';
import type { ReactNode } from 'react';
import { UnavailableState } from '@/components/feedback/unavailable-state';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useStaff } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';
import type { ScreenProps } from '@/navigation/types';
import { GalleryScreen } from './gallery/gallery-screen';

const TITLE = 'Work photos';

export function WorkPhotosScreen({
  route,
}: ScreenProps<'WorkPhotos'>): ReactNode {
  const { staffId } = route.params;
  const { membership } = useCurrentShop();
  const { data: staff } = useStaff();
  const member = staff?.find(({ id }) => id === staffId);

  if ((staff && !member) || !canActForStaff(membership, staffId)) {
    return (
      <Screen header={<StackHeader title={TITLE} />}>
        <UnavailableState
          icon="image"
          title="These photos aren't available"
          message="This person was removed from the team, or your role has changed."
        />
      </Screen>
    );
  }
  return (
    <GalleryScreen
      title={TITLE}
      heading={
        member && staffId !== membership.staffId
          ? `Work by ${member.displayName}`
          : 'Your work'
      }
      target={{ kind: 'work', targetId: staffId }}
    />
  );
}
