import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { PageBottomPaddingContext } from '@/hooks/use-page-layout';

import { FixedBody } from './fixed-body';
import { Column, Row } from './flex';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { SheetBody } from './sheet-body';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';
import { Toolbar } from './toolbar';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** `scroll` fits its padded content. `fixed` is full height and unpadded, for a List. */
  body?: 'scroll' | 'fixed';
  /** An IconButton before the close button. */
  actions?: ReactNode;
  toolbar?: ReactNode;
  footer?: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  children,
  body = 'scroll',
  actions,
  toolbar,
  footer,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const Body = body === 'scroll' ? SheetBody : FixedBody;

  const header = (
    <Row gap="none" style={styles.header}>
      <Column fill gap="none" style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
      <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
    </Row>
  );

  return (
    <Overlay>
      <SheetFrame label={title} header={header} isFullHeight={body === 'fixed'} onClose={onClose}>
        {toolbar && <Toolbar>{toolbar}</Toolbar>}
        <PageBottomPaddingContext value={SPACING.xl + (footer ? 0 : insets.bottom)}>
          <Body footer={footer} bottomInset={insets.bottom}>
            {children}
          </Body>
        </PageBottomPaddingContext>
      </SheetFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  titles: { paddingVertical: SPACING.sm },
  header: { paddingStart: SCREEN_PADDING, paddingEnd: SPACING.sm, paddingVertical: SPACING.xs },
});
