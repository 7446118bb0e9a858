import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QUICK_ADD_SIZE, SPACING } from '@/constants/layout';
import { PageBottomPaddingContext } from '@/hooks/use-page-layout';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { createThemedStyles } from '@/hooks/use-theme';

import { FixedBody } from './fixed-body';
import { PageHeader, type PageHeaderProps } from './page-header';
import { ScrollBody } from './scroll-body';
import { Toolbar } from './toolbar';

const QUICK_ADD_CLEARANCE = QUICK_ADD_SIZE + SPACING.md;

export interface PageProps extends PageHeaderProps {
  children: ReactNode;
  /** `scroll` pads and spaces its children. `fixed` is unpadded and fills the page, for a List. */
  body?: 'scroll' | 'fixed';
  /** Stays under the header: a segmented control, a search field. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A screen. In a tab it has a large title; elsewhere it has a back button. */
export function Page({ children, body = 'scroll', toolbar, footer, ...headerProps }: PageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isTab = tabBarHeight !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const clearance = isTab ? QUICK_ADD_CLEARANCE : bottomInset;
  const paddingHorizontal = Math.max(insets.left, insets.right);

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingHorizontal }]}>
      <PageHeader {...headerProps} isTab={isTab} />
      {toolbar && <Toolbar>{toolbar}</Toolbar>}
      <PageBottomPaddingContext value={SPACING.xl + (footer ? 0 : clearance)}>
        {body === 'scroll' ? (
          <ScrollBody
            footer={footer}
            bottomInset={bottomInset}
            refreshControl={isTab ? refreshControl : undefined}
          >
            {children}
          </ScrollBody>
        ) : (
          <FixedBody footer={footer} bottomInset={bottomInset} tabBarHeight={tabBarHeight}>
            {children}
          </FixedBody>
        )}
      </PageBottomPaddingContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
}));
