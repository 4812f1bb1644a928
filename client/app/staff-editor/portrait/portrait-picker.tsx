import type { StaffMember } from '@dayline/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Touchable } from '@/components/controls/touchable';
import { Avatar } from '@/components/display/avatar';
import { Icon } from '@/components/display/icon';
import { IconCircle } from '@/components/display/icon-circle';
import { FieldError } from '@/components/forms/field-frame';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSheet } from '@/hooks/use-sheet';
import { useColors } from '@/theme';
import { PORTRAIT_SIZE, useStyles } from './portrait-picker-styles';
import { RemovePortraitSheet } from './remove-portrait-sheet';
import type { PortraitFlow } from './use-portrait';

interface PortraitPickerProps {
  /** Null for a new person. */
  staffMember: StaffMember | null;
  portrait: PortraitFlow;
  canRemove?: boolean;
  isDisabled?: boolean;
}

export function PortraitPicker({
  staffMember,
  portrait,
  canRemove = false,
  isDisabled = false,
}: PortraitPickerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { openSheet } = useSheet();
  const { unsentUri, isBusy } = portrait;
  const hasPhoto = Boolean(unsentUri ?? staffMember?.photoId);
  const hasFailed = staffMember !== null && unsentUri !== null && !isBusy;

  function removePhoto(): void {
    if (staffMember) {
      openSheet(<RemovePortraitSheet staffMember={staffMember} />);
    } else {
      portrait.discardUnsentPhoto();
    }
  }

  return (
    <View style={styles.picker}>
      <Touchable
        aria-label={hasPhoto ? 'Change photo' : 'Add photo'}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy || !isOnline}
        onPress={portrait.showSourceMenu}
      >
        {staffMember ? (
          <Avatar
            name={staffMember.displayName}
            photoId={staffMember.photoId}
            size={PORTRAIT_SIZE}
          />
        ) : (
          <IconCircle icon="user" tone="violet" size={PORTRAIT_SIZE} />
        )}
        {unsentUri !== null && (
          <Image source={{ uri: unsentUri }} style={styles.overlay} />
        )}
        {isBusy && (
          <View style={[styles.overlay, styles.progress]}>
            <ActivityIndicator color={colors.onMedia} />
          </View>
        )}
        <View style={[styles.badge, !isOnline && styles.disabledBadge]}>
          <Icon
            name="camera"
            size={15}
            color={isOnline ? colors.onPrimary : colors.disabled}
          />
        </View>
      </Touchable>
      {hasFailed && (
        <>
          <FieldError message="This photo isn't saved yet." />
          <View style={styles.actions}>
            <Button
              variant="text"
              size="small"
              label="Retry upload"
              isDisabled={isDisabled}
              requiresNetwork
              onPress={() => portrait.sendUnsentPhoto(staffMember)}
            />
            <Button
              variant="text"
              size="small"
              label="Discard"
              accessibilityLabel="Discard photo"
              isDisabled={isDisabled}
              onPress={portrait.discardUnsentPhoto}
            />
          </View>
        </>
      )}
      {canRemove && hasPhoto && !hasFailed && (
        <View style={styles.actions}>
          <Button
            variant="text"
            size="small"
            label="Remove photo"
            isDisabled={isDisabled || isBusy}
            requiresNetwork
            onPress={removePhoto}
          />
        </View>
      )}
    </View>
  );
}
