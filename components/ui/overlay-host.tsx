import { createContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { OVERLAY_DURATION_MS, OverlayStateContext } from '@/hooks/use-overlay-transition';

import { InertView } from './inert-view';

interface Layer {
  id: string;
  content: ReactNode;
  /** A `hidden` layer belongs to a screen that another screen covers. */
  status: 'open' | 'hidden' | 'closing';
}

type UpdateLayers = (update: (layers: Layer[]) => Layer[]) => void;

export const OverlayHostContext = createContext<UpdateLayers | null>(null);

/**
 * Draws sheets and dialogs above `children` in the same view tree. Native modals cannot be stacked
 * reliably on iOS, and would appear above the app lock.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<Layer[]>([]);
  const isMotionReduced = useReducedMotion();
  const topLayer = layers.filter((layer) => layer.status === 'open').at(-1);
  const closingCount = layers.filter((layer) => layer.status === 'closing').length;

  useEffect(() => {
    if (closingCount === 0) return;
    const timeout = setTimeout(() => setLayers(removeClosingLayers), OVERLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [closingCount]);

  return (
    <OverlayHostContext value={setLayers}>
      <InertView isInert={topLayer !== undefined} style={styles.app}>
        {children}
      </InertView>
      {(isMotionReduced ? removeClosingLayers(layers) : layers).map((layer) => (
        <OverlayLayer key={layer.id} layer={layer} isTopmost={layer === topLayer} />
      ))}
    </OverlayHostContext>
  );
}

function removeClosingLayers(layers: Layer[]): Layer[] {
  return layers.filter((layer) => layer.status !== 'closing');
}

function OverlayLayer({ layer, isTopmost }: { layer: Layer; isTopmost: boolean }) {
  const isClosing = layer.status === 'closing';

  return (
    <InertView
      isInert={!isTopmost}
      style={[StyleSheet.absoluteFill, styles.layer, layer.status === 'hidden' && styles.hidden]}
    >
      <OverlayStateContext value={{ isClosing, isTopmost }}>{layer.content}</OverlayStateContext>
    </InertView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  layer: { overflow: 'hidden' },
  hidden: { display: 'none' },
});
