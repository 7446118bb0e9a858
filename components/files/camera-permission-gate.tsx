import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useDevice } from '@/hooks/use-device';

/** Asks for the camera, and shows `children` only once it is granted. */
export function CameraPermissionGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });

  // The user may have granted the permission in the system settings.
  useEffect(
    () => system.onAppStateChange(() => void refreshPermission()),
    [system, refreshPermission],
  );

  if (!permission) return null;
  if (permission.status === PermissionStatus.GRANTED) return children;
  return (
    <EmptyState
      icon="camera-outline"
      title={t('files.camera.deniedTitle')}
      message={t('files.camera.deniedMessage')}
      action={{ label: t('common.openSettings'), onPress: () => void system.openSettings() }}
    >
      {permission.canAskAgain && (
        <Button
          variant="ghost"
          label={t('common.retry')}
          onPress={() => void requestPermission()}
        />
      )}
    </EmptyState>
  );
}
