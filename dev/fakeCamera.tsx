import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CameraFacing } from '@/domain/tilt';
import type { CameraPreviewProps, CameraService } from '@/services/types';

import type { ControlStore } from './controls';

export interface FakeScene {
  getPreviewUri: (facing: CameraFacing) => string;
  takePhoto: (facing: CameraFacing) => Promise<string>;
}

export function createFakeCameraService(controls: ControlStore, scene: FakeScene): CameraService {
  function FakePreview({ ref, facing, onReady, onError }: CameraPreviewProps) {
    const reportStart = useEffectEvent(() => {
      if (controls.getState().camera === 'broken') onError('Another app is using the camera.');
      else onReady();
    });
    useEffect(() => reportStart(), []);
    useImperativeHandle(ref, () => ({ takePhoto: () => scene.takePhoto(facing) }));
    return <Image source={{ uri: scene.getPreviewUri(facing) }} style={StyleSheet.absoluteFill} />;
  }

  const hasPermission = () => Promise.resolve(controls.getState().camera !== 'denied');
  return { hasPermission, requestPermission: hasPermission, Preview: FakePreview };
}
