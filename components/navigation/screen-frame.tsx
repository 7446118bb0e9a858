import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InertView } from '@/components/ui/inert-view';

import { ScreenBoundary } from './screen-boundary';

/** Wraps every screen: it has its own error boundary and takes no focus while it is covered. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();

  return (
    <InertView isInert={!isFocused} style={styles.frame}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </InertView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
