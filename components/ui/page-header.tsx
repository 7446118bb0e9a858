import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { READABLE_WIDTH, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { PageSyncContext } from '@/hooks/use-page-layout';
import { goBack } from '@/lib/navigation/go-back';

import { Column, Row } from './flex';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** At most two IconButtons. */
  actions?: ReactNode;
  /** Replaces the back button's default, `goBack`. */
  onBack?: () => void;
}

export function PageHeader({
  title,
  subtitle,
  actions,
  onBack = goBack,
  isTab,
}: PageHeaderProps & { isTab: boolean }) {
  const { t } = useTranslation();
  const { indicator } = use(PageSyncContext);

  return (
    <Row style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <Row fill wrap gap="none">
        <Column gap="none" style={styles.titles}>
          <Text
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {indicator}
      </Row>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    ...READABLE_WIDTH,
    minHeight: 64,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
  },
  // The sync indicator wraps under a long title instead of narrowing it.
  titles: { flexGrow: 1, maxWidth: '100%' },
  tabHeader: { minHeight: 68, paddingTop: SPACING.lg },
});
