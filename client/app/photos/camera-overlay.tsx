import { Image } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { Touchable } from '@/components/controls/touchable';
import { useRuntime } from '@/hooks/use-runtime';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import type { LocalPhoto, ViewfinderHandle } from '@/services/dependencies';
import { playSelectionHaptic } from '@/services/haptics';
import { useColors } from '@/theme';
import { useStyles } from './camera-overlay-styles';
import { MediaOverlay } from './media-overlay';

interface CameraOverlayProps {
  /** Called after the overlay has closed, with the photo that the user kept. */
  onCapture: (photo: LocalPhoto) => void;
}

export function CameraOverlay({ onCapture }: CameraOverlayProps): ReactNode {
  const styles = useStyles();
  const { camera } = useRuntime();
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isFacingFront, setIsFacingFront] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);

  async function takePhoto(): Promise<void> {
    if (!viewfinderRef.current) return;
    playSelectionHaptic();
    setIsCapturing(true);
    try {
      setPhoto(await viewfinderRef.current.takePhoto());
    } catch {
      showToast({
        kind: 'error',
        message: "Couldn't take the photo. Try again.",
      });
    }
    setIsCapturing(false);
  }

  function reportUnavailableCamera(): void {
    closeSheet();
    showToast({
      kind: 'error',
      message:
        "Couldn't start the camera. Try again, or choose from your library.",
    });
  }

  return (
    <MediaOverlay
      title={photo ? 'Use this photo?' : 'Camera'}
      footer={
        photo ? (
          <ReviewControls
            onRetake={() => setPhoto(null)}
            onAccept={() => {
              closeSheet();
              onCapture(photo);
            }}
          />
        ) : (
          <CaptureControls
            isDisabled={!isReady || isCapturing}
            onShutterPress={() => void takePhoto()}
            onFlip={() => setIsFacingFront(!isFacingFront)}
          />
        )
      }
    >
      <View style={styles.viewfinder}>
        {/* It stays mounted under the photo, so that Retake does not restart the camera. */}
        <camera.Viewfinder
          ref={viewfinderRef}
          facing={isFacingFront ? 'front' : 'back'}
          onReady={() => setIsReady(true)}
          onError={reportUnavailableCamera}
        />
        {photo && (
          <Image
            source={photo.uri}
            accessible
            accessibilityLabel="The photo you took"
            contentFit="contain"
            style={styles.preview}
          />
        )}
      </View>
    </MediaOverlay>
  );
}

interface CaptureControlsProps {
  isDisabled: boolean;
  onShutterPress: () => void;
  onFlip: () => void;
}

function CaptureControls({
  isDisabled,
  onShutterPress,
  onFlip,
}: CaptureControlsProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.controls}>
      <View style={styles.spacer} />
      <Touchable
        aria-label="Shutter"
        disabled={isDisabled}
        onPress={onShutterPress}
        style={[styles.shutter, isDisabled && styles.disabled]}
      >
        <View style={styles.shutterFill} />
      </Touchable>
      <IconButton
        icon="refresh-cw"
        label="Flip camera"
        color={colors.onMedia}
        isDisabled={isDisabled}
        onPress={onFlip}
      />
    </View>
  );
}

interface ReviewControlsProps {
  onRetake: () => void;
  onAccept: () => void;
}

function ReviewControls({
  onRetake,
  onAccept,
}: ReviewControlsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <Button
        variant="outline"
        label="Retake"
        onPress={onRetake}
        style={styles.reviewButton}
      />
      <Button
        label="Use photo"
        onPress={onAccept}
        style={styles.reviewButton}
      />
    </View>
  );
}
