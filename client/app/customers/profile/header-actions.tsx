import type { CustomerProfile } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import {
  useActionMenu,
  type MenuAction,
} from '@/components/sheets/use-action-menu';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { BlockSheet } from '../manage/block-sheet';
import { DuplicateSheet } from '../manage/duplicate-sheet';
import { EraseSheet } from '../manage/erase-sheet';

export function HeaderActions({
  profile,
}: {
  profile: CustomerProfile;
}): ReactNode {
  const navigation = useStackNavigation();
  const showActionMenu = useActionMenu();
  const { openSheet } = useSheet();
  const actions: MenuAction[] = [
    {
      label: 'Merge with a duplicate',
      icon: 'git-merge',
      onPress: () => openSheet(<DuplicateSheet customer={profile} />),
    },
    {
      label: profile.blocked
        ? 'Unblock online booking'
        : 'Block online booking',
      icon: profile.blocked ? 'unlock' : 'slash',
      onPress: () => openSheet(<BlockSheet customer={profile} />),
    },
    {
      label: 'Erase customer',
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => openSheet(<EraseSheet customer={profile} />),
    },
  ];

  return (
    <>
      <Button
        variant="text"
        size="small"
        label="Edit"
        requiresNetwork
        isDense
        onPress={() =>
          navigation.navigate('CustomerEditor', { profileId: profile.id })
        }
      />
      <IconButton
        icon="more-horizontal"
        label="More actions"
        requiresNetwork
        onPress={() => showActionMenu(actions)}
      />
    </>
  );
}
