import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import { FOCUSED_FIELD_MARGIN, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useKeyboardPadding } from '@/hooks/use-keyboard-padding';
import { usePageBottomPadding } from '@/hooks/use-page-layout';

import { Footer } from './footer';

interface SheetBodyProps {
  children: ReactNode;
  footer?: ReactNode;
  bottomInset: number;
}

/**
 * Scrolling content that lifts its sheet above the keyboard. KeyboardAwareScrollView would scroll
 * too far here, because it assumes that the scroll view itself does not move.
 */
export function SheetBody({ children, footer, bottomInset }: SheetBodyProps) {
  const paddingBottom = usePageBottomPadding();
  const keyboardPadding = useKeyboardPadding(bottomInset);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    function scrollToFocusedInput() {
      if (!contentRef.current) return;
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + FOCUSED_FIELD_MARGIN - viewportHeightRef.current;
        if (minOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: minOffset });
      });
    }
    const subscription = KeyboardEvents.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View style={[styles.body, keyboardPadding]}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => {
          viewportHeightRef.current = nativeEvent.layout.height;
        }}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
          {children}
        </View>
      </ScrollView>
      {footer && <Footer bottomInset={bottomInset}>{footer}</Footer>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
  content: { gap: SPACING.lg, paddingTop: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
