import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { READABLE_WIDTH } from '@/constants/layout';
import { useKeyboardPadding } from '@/hooks/use-keyboard-padding';

import { Footer } from './footer';

interface FixedBodyProps {
  children: ReactNode;
  footer?: ReactNode;
  bottomInset: number;
  /** The height of the tab bar under this body, which the keyboard covers first. */
  tabBarHeight?: number;
}

/** Content that scrolls by itself, such as a list. It shrinks to end above the keyboard. */
export function FixedBody({ children, footer, bottomInset, tabBarHeight = 0 }: FixedBodyProps) {
  const keyboardPadding = useKeyboardPadding(bottomInset + tabBarHeight);

  return (
    <Animated.View style={[styles.body, keyboardPadding]}>
      <View style={styles.content}>{children}</View>
      {footer && <Footer bottomInset={bottomInset}>{footer}</Footer>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 }, content: { ...READABLE_WIDTH, flex: 1 } });
