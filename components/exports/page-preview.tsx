import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/use-device';
import { useTheme } from '@/hooks/use-theme';
import {
  getPreviewWidth,
  renderPreviewHtml,
  type PagedDocument,
} from '@/lib/exports/pdf/render-html';

interface PagePreviewProps {
  pagedDocument: PagedDocument;
  maxPageCount: number;
}

export function PagePreview({ pagedDocument, maxPageCount }: PagePreviewProps) {
  const { t } = useTranslation();
  const { DocumentPreview } = useDevice();
  const { colors } = useTheme();
  const pages = pagedDocument.pages.slice(0, maxPageCount);

  return (
    <DocumentPreview
      html={renderPreviewHtml({ ...pagedDocument, pages }, colors.neutralTint)}
      contentWidth={getPreviewWidth(pagedDocument.geometry)}
      accessibilityLabel={t('exports.preview')}
    />
  );
}
