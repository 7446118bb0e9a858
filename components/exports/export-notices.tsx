import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useUnsentCount } from '@/hooks/use-sync';
import type { ExportPreview } from '@/lib/exports/prepare-preview';

export function ExportNotices({ preview }: { preview: ExportPreview | null }) {
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();
  const missingPictureCount = preview?.missingPictureCount ?? 0;

  return (
    <>
      {preview?.pictureOverflow && (
        <Notice
          tone="warning"
          message={t('exports.tooManyPictures', { ...preview.pictureOverflow })}
        />
      )}
      {missingPictureCount > 0 && (
        <Notice
          tone="warning"
          icon="image-outline"
          message={t('exports.missingPictures', { count: missingPictureCount })}
        />
      )}
      {unsentCount > 0 && (
        <Notice
          tone="info"
          icon="cloud-offline-outline"
          message={t('exports.unsent', { count: unsentCount })}
        />
      )}
    </>
  );
}
