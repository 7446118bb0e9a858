import type { ImportedItem } from '@traklin/domain/share-import/imported-item';
import { useTranslation } from 'react-i18next';

import { ItemEditor } from '@/components/items/item-editor';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Skeleton } from '@/components/ui/skeleton';
import { useImportedPicture } from '@/hooks/share-import/use-imported-picture';
import {
  buildItemPrefill,
  getImportOutcome,
  type ImportRequest,
} from '@/lib/share-import/import-form';

interface ImportedItemEditorProps {
  request: ImportRequest;
  /** Undefined while the server reads the page. */
  item: ImportedItem | undefined;
  onSaved: () => void;
}

export function ImportedItemEditor({ request, item, onSaved }: ImportedItemEditorProps) {
  const { t } = useTranslation();
  const picture = useImportedPicture(item?.image ?? null);

  if (!item || picture === undefined) {
    return (
      <Page title={t('shareImport.title')}>
        <Notice icon="link-outline" message={t('shareImport.reading')} />
        <Skeleton />
      </Page>
    );
  }

  const { projectId, roomId } = request;
  const outcome = getImportOutcome(item);
  const tone = outcome === 'complete' ? 'accent' : 'warning';
  return (
    <ItemEditor
      prefill={{ ...buildItemPrefill(item), projectId, roomId, picture }}
      notice={<Notice tone={tone} message={t(`shareImport.outcomes.${outcome}`)} />}
      onSaved={onSaved}
    />
  );
}
