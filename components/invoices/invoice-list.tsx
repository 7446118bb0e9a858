import {
  INVOICE_FILTERS,
  matchesInvoiceFilter,
  type InvoiceFilter,
} from '@traklin/domain/invoices/listing';
import type { Invoice } from '@traklin/domain/invoices/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { SearchField } from '@/components/ui/search-field';
import { useToday } from '@/hooks/use-clock';
import { useRecords } from '@/hooks/use-records';
import { matchesSearch } from '@/lib/format/search';

import { BalanceCard } from './balance-card';
import { InvoiceRow } from './invoice-row';

/** The staff's list. Invoices with a pending payment come first, because they await an admin. */
export function InvoiceList({ invoices }: { invoices: readonly Invoice[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const projects = useRecords('projects');
  const pendingPayments = useRecords('payments', { status: 'pending' });
  const [filter, setFilter] = useState<InvoiceFilter>('all');
  const [query, setQuery] = useState('');

  const pendingInvoiceIds = new Set(pendingPayments.map(({ invoiceId }) => invoiceId));
  const matchingProjectIds = new Set(
    projects
      .filter(({ name, clientName }) => matchesSearch(query, name, clientName))
      .map(({ id }) => id),
  );
  const visibleInvoices = invoices
    .filter((invoice) => matchesInvoiceFilter(invoice, filter, today))
    .filter(
      ({ projectId, number }) => matchingProjectIds.has(projectId) || matchesSearch(query, number),
    )
    .sort(
      (first, second) =>
        Number(pendingInvoiceIds.has(second.id)) - Number(pendingInvoiceIds.has(first.id)),
    );
  const filterOptions = INVOICE_FILTERS.map((value) => ({
    value,
    label: t(`invoices.list.filters.${value}`),
  }));

  function clearFilters() {
    setFilter('all');
    setQuery('');
  }

  return (
    <List
      items={visibleInvoices}
      getKey={(invoice) => invoice.id}
      renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
      header={
        <>
          <BalanceCard label={t('invoices.list.owed')} invoices={invoices} />
          <SearchField value={query} onChange={setQuery} label={t('invoices.list.search')} />
          <FilterChips
            label={t('invoices.title')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      empty={
        <EmptyState
          icon="search-outline"
          title={t('invoices.list.noMatches')}
          action={{ label: t('invoices.list.showAll'), onPress: clearFilters }}
        />
      }
    />
  );
}
