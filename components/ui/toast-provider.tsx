import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READABLE_WIDTH, SPACING } from '@/constants/layout';
import { ToastContext, type BannerOptions, type ToastOptions } from '@/hooks/use-toast';

import { Banner } from './banner';
import { Toast } from './toast';

const SHORT_TIMEOUT_MS = 3_000;
const LONG_TIMEOUT_MS = 7_000;
/** Clears a tab bar or a page's footer. */
const TOAST_BOTTOM_OFFSET = 84;

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [banner, setBanner] = useState<BannerOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timeoutMs = toast.action || toast.isError ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timeout = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  useEffect(() => {
    if (!banner) return;
    const timeout = setTimeout(() => setBanner(null), LONG_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [banner]);

  function dismissToast() {
    setToast(null);
  }

  function dismissAll() {
    setToast(null);
    setBanner(null);
  }

  return (
    <ToastContext value={{ showToast: setToast, showBanner: setBanner, dismissToast, dismissAll }}>
      {children}
      {banner && (
        <View style={[styles.anchor, { top: insets.top + SPACING.sm }]}>
          <Animated.View entering={FadeInUp} style={READABLE_WIDTH}>
            <Banner {...banner} onDismiss={() => setBanner(null)} />
          </Animated.View>
        </View>
      )}
      {toast && (
        <KeyboardStickyView
          style={[
            styles.anchor,
            !toast.action && styles.passive,
            { bottom: insets.bottom + TOAST_BOTTOM_OFFSET },
          ]}
        >
          <Animated.View entering={FadeInDown} style={READABLE_WIDTH}>
            <Toast {...toast} onDismiss={dismissToast} />
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', start: SPACING.md, end: SPACING.md, pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
});
