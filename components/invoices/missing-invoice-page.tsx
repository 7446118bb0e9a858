import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { goBack } from '@/lib/navigation/go-back';

export function MissingInvoicePage() {
  const { t } = useTranslation();

  return (
    <Page title={t('invoices.title')}>
      <EmptyState
        icon="receipt-outline"
        title={t('invoices.detail.missing')}
        message={t('errors.not_found')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </Page>
  );
}
