import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '../dependencies';

function Viewfinder({
  ref,
  facing,
  onReady,
  onError,
}: ViewfinderProps): ReactNode {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraViewRef.current) throw new Error('CameraView is not mounted');
      return cameraViewRef.current.takePictureAsync();
    },
  }));
  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      // Otherwise iOS stores a landscape photo sideways while rotation is locked.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  async requestPermission() {
    const permission = await ExpoCamera.requestCameraPermissionsAsync();
    return permission.granted;
  },
  Viewfinder,
};
