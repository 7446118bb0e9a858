import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { use, useEffectEvent, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useToast } from '@/hooks/use-toast';

import { OverlayHostContext } from './overlay-host';

/**
 * Renders `children` in the OverlayHost. They keep their screen's navigation contexts; any other
 * context must be provided above the host or inside `children`.
 */
export function Overlay({ children }: { children: ReactNode }) {
  const id = useId();
  const updateLayers = use(OverlayHostContext);
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const isScreenFocused = useIsFocused();
  const dismissToast = useEffectEvent(useToast().dismissToast);
  if (!updateLayers) throw new Error('Overlay requires an OverlayHost ancestor');

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    const nextLayer = { id, content, status: isScreenFocused ? 'open' : 'hidden' } as const;
    updateLayers((layers) =>
      layers.some((layer) => layer.id === id)
        ? layers.map((layer) => (layer.id === id ? nextLayer : layer))
        : [...layers, nextLayer],
    );
  }, [id, children, navigation, route, isScreenFocused, updateLayers]);

  useLayoutEffect(() => {
    // An earlier action's toast would cover this overlay's content.
    dismissToast();
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      updateLayers((layers) =>
        layers.map((layer) => (layer.id === id ? { ...layer, status: 'closing' } : layer)),
      );
    };
  }, [id, updateLayers]);

  return null;
}
