import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useCurrentUser } from '@/hooks/use-account';
import { DOCUMENT_CATALOG } from '@/lib/exports/catalog';
import type { ExportTarget } from '@/lib/exports/options';

import { ExportSheet } from './export-sheet';

interface ExportButtonProps {
  /** The first is the default. Those that the user's role may not export are hidden. */
  targets: ExportTarget[];
}

/** A header action that opens the export sheet. */
export function ExportButton({ targets }: ExportButtonProps) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const [defaultTarget, ...otherTargets] = targets.filter(({ kind }) =>
    DOCUMENT_CATALOG[kind].roles.includes(role),
  );
  if (!defaultTarget) return null;

  return (
    <>
      <IconButton icon="share-outline" label={t('exports.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ExportSheet targets={[defaultTarget, ...otherTargets]} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
