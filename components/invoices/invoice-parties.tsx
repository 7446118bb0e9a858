import { buildInvoiceParties } from '@traklin/domain/invoices/parties';
import type { Invoice, InvoiceParties as Parties } from '@traklin/domain/invoices/records';
import type { Project } from '@traklin/domain/projects/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditProjectSheet } from '@/components/projects/edit-project-sheet';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-account';

export function InvoiceParties({ invoice, project }: { invoice: Invoice; project: Project }) {
  const { t } = useTranslation();
  const studio = useStudio();
  const [isEditingProject, setIsEditingProject] = useState(false);
  const parties = invoice.parties ?? buildInvoiceParties(studio, project);

  return (
    <>
      <RowGroup>
        {parties.client.name !== '' && (
          <PartyRow label={t('invoices.detail.billTo')} party={parties.client} />
        )}
        {invoice.status === 'draft' && project.clientAddress === '' && (
          <Button
            variant="ghost"
            icon="add"
            label={t('invoices.detail.addBillingAddress')}
            onPress={() => setIsEditingProject(true)}
          />
        )}
        <PartyRow label={t('invoices.detail.from')} party={parties.studio} />
      </RowGroup>
      {isEditingProject && (
        <EditProjectSheet project={project} onClose={() => setIsEditingProject(false)} />
      )}
    </>
  );
}

function PartyRow({ label, party }: { label: string; party: Parties['client'] }) {
  const { t } = useTranslation();

  return (
    <Column accessible gap="none" padding="lg">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="bodyStrong">{party.name}</Text>
      {party.address !== '' && (
        <Text variant="caption" isUserText>
          {party.address}
        </Text>
      )}
      {party.taxNumber !== '' && (
        <Text variant="caption">{t('invoices.detail.taxNumber', { number: party.taxNumber })}</Text>
      )}
    </Column>
  );
}
