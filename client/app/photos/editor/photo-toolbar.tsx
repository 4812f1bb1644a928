import type { PublicPhoto } from '@dayline/core';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Icon, type IconName } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { useSetCoverPhoto, useSetProfilePhoto } from '@/hooks/data/photos';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { useColors } from '@/theme';
import { useDescribePhoto } from '../use-describe-photo';
import { CaptionSheet } from './caption-sheet';
import { DeletePhotoSheet } from './delete-photo-sheet';
import { ICON_SIZE, useStyles } from './photo-toolbar-styles';

export function PhotoToolbar({ photo }: { photo: PublicPhoto }): ReactNode {
  const { id: photoId, kind, targetId } = photo;
  const styles = useStyles();
  const { openSheet, closeSheet: closeViewer } = useSheet();
  const showToast = useShowToast();
  const setCoverPhoto = useSetCoverPhoto();
  const setProfilePhoto = useSetProfilePhoto();
  const describePhoto = useDescribePhoto();
  const { isCover, isProfilePhoto } = describePhoto(photo);

  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon="edit-3"
        label={photo.caption ? 'Edit caption' : 'Add caption'}
        onPress={() => openSheet(<CaptionSheet photo={photo} />)}
      />
      {kind === 'shop' && (
        <ToolbarButton
          icon="star"
          label="Make cover"
          isDisabled={isCover}
          isLoading={setCoverPhoto.isSaving}
          onPress={() =>
            setCoverPhoto.save(photoId, {
              onSuccess: () =>
                showToast({ kind: 'success', message: 'Cover changed' }),
              failureMessage: "Couldn't change the cover.",
            })
          }
        />
      )}
      {kind === 'staff' && targetId && (
        <ToolbarButton
          icon="user"
          label="Use as profile"
          isDisabled={isProfilePhoto}
          isLoading={setProfilePhoto.isSaving}
          onPress={() =>
            setProfilePhoto.save(
              { staffId: targetId, photoId },
              {
                onSuccess: () =>
                  showToast({
                    kind: 'success',
                    message: 'Profile photo changed',
                  }),
                failureMessage: "Couldn't change the profile photo.",
              },
            )
          }
        />
      )}
      <ToolbarButton
        icon="trash-2"
        label="Delete"
        onPress={() =>
          openSheet(<DeletePhotoSheet photo={photo} onDeleted={closeViewer} />)
        }
      />
    </View>
  );
}

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

function ToolbarButton({
  icon,
  label,
  isDisabled = false,
  isLoading = false,
  onPress,
}: ToolbarButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isUnavailable = !useIsOnline() || isDisabled;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={onPress}
      style={[styles.button, isUnavailable && styles.disabled]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.onMedia} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={colors.onMedia} />
      )}
      <Text
        variant="caption"
        weight="medium"
        color={colors.onMedia}
        align="center"
        isDense
      >
        {label}
      </Text>
    </Touchable>
  );
}
