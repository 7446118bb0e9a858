import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/layout';
import type { PreviewState } from '@/hooks/exports/use-export-preview';
import { useFormat } from '@/hooks/use-format';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { RememberedOptions } from '@/lib/exports/options';

import { PagePreview } from './page-preview';
import { PreviewSheet } from './preview-sheet';

const THUMBNAIL_SIZES = {
  portrait: { width: 84, height: 117 },
  landscape: { width: 117, height: 84 },
};

/** A phone's web view zooms out only to 25%, so the page is drawn larger and then scaled down. */
const THUMBNAIL_RENDER_SCALE = 3;

/** Shows the file that the options will produce. Pressing a PDF's card previews its pages. */
export function FileCard({
  preview,
  hasFailed,
  options: { format, paper },
}: PreviewState & { options: RememberedOptions }) {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  if (hasFailed) return <Notice tone="warning" message={t('exports.failures.preview')} />;

  const pagedDocument = format === 'pdf' ? preview?.pagedDocument : null;
  const thumbnailSize = THUMBNAIL_SIZES[pagedDocument?.document.orientation ?? 'portrait'];

  return (
    <>
      <Card padding="md" onPress={pagedDocument ? () => setIsPreviewOpen(true) : undefined}>
        <Row gap="lg">
          <View aria-hidden style={[styles.thumbnail, thumbnailSize]}>
            {format === 'pdf' && !pagedDocument && <ActivityIndicator color={colors.accent} />}
            {format !== 'pdf' && <Icon name="grid-outline" size={32} tone="accent" />}
            {pagedDocument && (
              <View style={styles.page}>
                <PagePreview pagedDocument={pagedDocument} maxPageCount={1} />
              </View>
            )}
          </View>
          <Column fill gap="xs">
            <Column gap="none">
              <Text variant="subheading">{preview?.title ?? t('common.loading')}</Text>
              {preview?.subject ? <Text numberOfLines={2}>{preview.subject}</Text> : null}
            </Column>
            {format !== 'pdf' && (
              <Text variant="caption" tone="muted">
                {t(`exports.formatHints.${format}`)}
              </Text>
            )}
            {pagedDocument && (
              <>
                <Text variant="caption" tone="muted">
                  {joinParts(
                    t('exports.pageCount', { count: pagedDocument.pages.length }),
                    t(`exports.papers.${paper}`),
                  )}
                </Text>
                <Row gap="xs">
                  <Text variant="label" tone="accent">
                    {t('exports.previewPages')}
                  </Text>
                  <Icon name="chevron-forward" size={14} tone="accent" />
                </Row>
              </>
            )}
          </Column>
        </Row>
      </Card>
      {isPreviewOpen && pagedDocument && (
        <PreviewSheet pagedDocument={pagedDocument} onClose={() => setIsPreviewOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    backgroundColor: colors.neutralTint,
    pointerEvents: 'none',
  },
  page: {
    width: `${THUMBNAIL_RENDER_SCALE * 100}%`,
    height: `${THUMBNAIL_RENDER_SCALE * 100}%`,
    transform: [{ scale: 1 / THUMBNAIL_RENDER_SCALE }],
  },
}));
