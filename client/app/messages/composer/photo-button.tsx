import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Keyboard } from 'react-native';
import { usePhotoPicker } from '@/app/photos/use-photo-picker';
import { IconButton } from '@/components/controls/icon-button';
import type { ChatThread } from '@/hooks/data/chat-thread';
import { useRuntime } from '@/hooks/use-runtime';
import { useShowToast } from '@/hooks/use-show-toast';
import type { LocalPhoto } from '@/services/dependencies';
import { useColors } from '@/theme';

const MAX_PHOTO_COUNT = 5;

interface PhotoButtonProps {
  thread: ChatThread;
  isDisabled: boolean;
}

/** Takes or picks photos, and sends each as its own message. */
export function PhotoButton({
  thread,
  isDisabled,
}: PhotoButtonProps): ReactNode {
  const colors = useColors();
  const { photoEncoder } = useRuntime();
  const showToast = useShowToast();
  const [isEncoding, setIsEncoding] = useState(false);
  const { showSourceMenu, isReadingLibrary } = usePhotoPicker({
    maxCount: MAX_PHOTO_COUNT,
    onPick: (photos) => void sendPhotos(photos),
  });

  async function sendPhotos(photos: LocalPhoto[]): Promise<void> {
    setIsEncoding(true);
    for (const photo of photos) await sendPhoto(photo);
    setIsEncoding(false);
  }

  async function sendPhoto(photo: LocalPhoto): Promise<void> {
    try {
      const file = await photoEncoder.encodePhoto(photo);
      thread.outbox.sendMessage({
        text: '',
        photo: { previewUri: photo.uri, file },
      });
    } catch {
      showToast({
        kind: 'error',
        message: "Couldn't read that photo. Choose another one.",
      });
    }
  }

  if (isReadingLibrary || isEncoding) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Preparing photo"
        color={colors.primary}
      />
    );
  }
  return (
    <IconButton
      icon="image"
      label="Send a photo"
      color={colors.secondary}
      isDisabled={isDisabled}
      requiresNetwork
      onPress={() => {
        Keyboard.dismiss();
        showSourceMenu();
      }}
    />
  );
}
