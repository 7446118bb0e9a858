import { addDays } from '@traklin/domain/core/dates';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceForm, type InvoiceFormValues } from '@/components/invoices/invoice-form';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { useStudio } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-clock';
import { useCreateId } from '@/hooks/use-create-id';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useWrite } from '@/hooks/use-write';
import { selectBillableProjects } from '@/store/invoices/selectors';

export default function NewInvoiceScreen() {
  const { t } = useTranslation();
  const studio = useStudio();
  const today = useToday();
  const submitWrite = useWrite();
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const projects = useStoreSelector(selectBillableProjects);
  const initialProject =
    projects.length === 1 ? projects[0] : projects.find((project) => project.id === projectId);
  const [id] = useState(useCreateId());

  async function handleSubmit(values: InvoiceFormValues) {
    await submitWrite('createInvoice', values);
    router.replace(`/invoices/${id}`);
  }

  if (projects.length === 0) {
    return (
      <Page title={t('invoices.new')}>
        <EmptyState
          icon="albums-outline"
          title={t('invoices.editor.noProjects')}
          message={t('invoices.editor.noProjectsHint')}
          action={{
            label: t('invoices.editor.openProjects'),
            onPress: () => router.dismissTo('/'),
          }}
        />
      </Page>
    );
  }

  const defaultValues = {
    id,
    projectId: initialProject?.id ?? '',
    issueDate: today,
    dueDate: addDays(today, studio.paymentTermsDays),
    currency: studio.defaultCurrency,
    taxRateBps: studio.defaultTaxRateBps,
    lines: [],
  };
  return <InvoiceForm isNew defaultValues={defaultValues} onSubmit={handleSubmit} />;
}
