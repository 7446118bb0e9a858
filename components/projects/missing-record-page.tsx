import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';

/** Shown for a link to a record that was deleted or that the user cannot see. */
export function MissingRecordPage({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  return (
    <Page title={title}>
      <EmptyState icon="help-outline" title={message} message={t('errors.not_found')} />
    </Page>
  );
}
