import { useState } from 'react';
import { useActionMenu } from '@/components/sheets/use-action-menu';
import { useRuntime } from '@/hooks/use-runtime';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import type { LocalPhoto } from '@/services/dependencies';
import { CameraOverlay } from './camera-overlay';
import { PermissionSheet } from './permission-sheet';

interface PhotoPickerOptions {
  /** How many photos the library lets the user select. At least 1. */
  maxCount: number;
  /** Receives at least one photo, in the order of selection. */
  onPick: (photos: LocalPhoto[]) => void;
}

interface PhotoPicker {
  /** Offers the camera and the library, and asks for the permission of the one chosen. */
  showSourceMenu: () => void;
  /** Outlasts the system's picker while the photo downloads from the cloud. */
  isReadingLibrary: boolean;
}

export function usePhotoPicker({
  maxCount,
  onPick,
}: PhotoPickerOptions): PhotoPicker {
  const { camera, photoLibrary } = useRuntime();
  const { openSheet } = useSheet();
  const showActionMenu = useActionMenu();
  const showToast = useShowToast();
  const [isReadingLibrary, setIsReadingLibrary] = useState(false);

  async function openCamera(): Promise<void> {
    if (await camera.requestPermission()) {
      openSheet(<CameraOverlay onCapture={(photo) => onPick([photo])} />);
    } else {
      openSheet(<PermissionSheet permission="camera" />);
    }
  }

  async function openLibrary(): Promise<void> {
    if (!(await photoLibrary.requestPermission())) {
      openSheet(<PermissionSheet permission="library" />);
      return;
    }
    setIsReadingLibrary(true);
    try {
      const photos = await photoLibrary.pickPhotos(maxCount);
      if (photos.length > 0) onPick(photos);
    } catch {
      showToast({
        kind: 'error',
        message: "Couldn't open that photo. Try again, or choose another one.",
      });
    }
    setIsReadingLibrary(false);
  }

  function showSourceMenu(): void {
    showActionMenu([
      { label: 'Take photo', icon: 'camera', onPress: () => void openCamera() },
      {
        label: 'Choose from library',
        icon: 'image',
        onPress: () => void openLibrary(),
      },
    ]);
  }

  return { showSourceMenu, isReadingLibrary };
}
