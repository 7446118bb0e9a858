import type { Banner } from '@traklin/domain/notifications/banner';
import { router, usePathname, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/hooks/use-device';
import { useSocketEvent } from '@/hooks/use-socket';
import { useToast } from '@/hooks/use-toast';

function openNotification({ path }: Banner): void {
  router.navigate(path as Href);
}

/** Shows the server's notifications as banners, and through the push interface if there is one. */
export function NotificationListener() {
  const { push, system } = useDevice();
  const { showBanner } = useToast();
  const pathname = usePathname();

  useEffect(() => {
    void push?.register();
    return push?.onMessage(openNotification);
  }, [push]);

  useSocketEvent('notification', (banner) => {
    const isAlreadyOnScreen = banner.path === pathname && system.getAppState() === 'active';
    if (isAlreadyOnScreen) return;
    showBanner({
      title: banner.title,
      message: banner.body,
      onPress: () => openNotification(banner),
    });
    void push?.show({ ...banner, id: banner.path });
  });

  return null;
}
