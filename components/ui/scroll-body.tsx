import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { FOCUSED_FIELD_MARGIN, READABLE_WIDTH, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { usePageBottomPadding } from '@/hooks/use-page-layout';

import { Footer } from './footer';

interface ScrollBodyProps {
  children: ReactNode;
  footer?: ReactNode;
  bottomInset: number;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** The scrolling content of a page. The focused field and `footer` stay above the keyboard. */
export function ScrollBody({ children, footer, bottomInset, refreshControl }: ScrollBodyProps) {
  const paddingBottom = usePageBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_MARGIN + (footer ? footerHeight - bottomInset : 0)}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={Boolean(refreshControl)}
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
      >
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer bottomInset={bottomInset}>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    ...READABLE_WIDTH,
    flexGrow: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
  },
});
