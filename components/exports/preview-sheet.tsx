import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import type { PagedDocument } from '@/lib/exports/pdf/render-html';

import { PagePreview } from './page-preview';

const MAX_PREVIEW_PAGES = 40;

interface PreviewSheetProps {
  pagedDocument: PagedDocument;
  onClose: () => void;
}

export function PreviewSheet({ pagedDocument, onClose }: PreviewSheetProps) {
  const { t } = useTranslation();
  const pageCount = pagedDocument.pages.length;
  const subtitle =
    pageCount > MAX_PREVIEW_PAGES
      ? t('exports.previewLimit', { shownCount: MAX_PREVIEW_PAGES, pageCount })
      : t('exports.pageCount', { count: pageCount });

  return (
    <Sheet title={t('exports.preview')} subtitle={subtitle} body="fixed" onClose={onClose}>
      <PagePreview pagedDocument={pagedDocument} maxPageCount={MAX_PREVIEW_PAGES} />
    </Sheet>
  );
}
