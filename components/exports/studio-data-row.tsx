import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';

import { ExportSheet } from './export-sheet';

/** For admins only. */
export function StudioDataRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="download-outline"
        title={t('exports.exportStudioData')}
        subtitle={t('exports.studioDataHint')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExportSheet targets={[{ kind: 'studioData' }]} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
