import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { useAction } from '@/hooks/use-action';
import { compressPhoto } from '@/lib/files/compress-photo';
import type { LocalFile } from '@/lib/files/local-file';
import { buildPhotoName } from '@/lib/files/pickers';

import { captureStyles } from './capture-styles';

const SHUTTER_SIZE = 72;

export function Viewfinder({ onCapture }: { onCapture: (photo: LocalFile) => void }) {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isFrontFacing, setIsFrontFacing] = useState(false);

  async function takePhoto() {
    const picture = await cameraRef.current?.takePictureAsync();
    if (picture) onCapture(await compressPhoto({ uri: picture.uri, name: buildPhotoName() }));
  }

  return (
    <>
      <View style={captureStyles.frame}>
        <CameraView
          ref={cameraRef}
          facing={isFrontFacing ? 'front' : 'back'}
          flash={isFlashOn ? 'on' : 'off'}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setIsReady(true)}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Row justify="center" gap="xxl">
        <IconButton
          icon={isFlashOn ? 'flash' : 'flash-off-outline'}
          label={t(isFlashOn ? 'files.camera.turnFlashOff' : 'files.camera.turnFlashOn')}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
        <IconButton
          icon="camera"
          variant="primary"
          size={SHUTTER_SIZE}
          label={t('files.takePhoto')}
          disabled={!isReady || isPending}
          onPress={() => void runAction(takePhoto)}
        />
        <IconButton
          icon="camera-reverse-outline"
          label={t('files.camera.flip')}
          onPress={() => setIsFrontFacing(!isFrontFacing)}
        />
      </Row>
    </>
  );
}
