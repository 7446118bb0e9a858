import {
  listBillableItems,
  type BillableItem,
  type InvoiceDraft,
} from '@traklin/domain/invoices/billable-items';
import type { InvoiceLine } from '@traklin/domain/invoices/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { NoResultsState } from '@/components/ui/no-results-state';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { useConfirm } from '@/hooks/use-confirm';
import { useRecords } from '@/hooks/use-records';
import { matchesSearch } from '@/lib/format/search';

import { BillableItemRow } from './billable-item-row';

const MAX_LISTED_NAME_COUNT = 5;

interface BillableItemsSheetProps {
  draft: InvoiceDraft;
  onAdd: (lines: InvoiceLine[]) => void;
  onClose: () => void;
}

function joinNames(billableItems: BillableItem[]): string {
  const names = billableItems.slice(0, MAX_LISTED_NAME_COUNT).map(({ item }) => item.name);
  const omittedCount = billableItems.length - names.length;
  return omittedCount > 0 ? `${names.join(', ')} (+${omittedCount})` : names.join(', ');
}

export function BillableItemsSheet({ draft, onAdd, onClose }: BillableItemsSheetProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const items = useRecords('items', { projectId: draft.projectId });
  const invoices = useRecords('invoices', { projectId: draft.projectId });
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const billableItems = listBillableItems(draft, items, invoices);
  const selectedItems = billableItems.filter(({ item }) => selectedIds.includes(item.id));
  const listedItems = billableItems.filter(({ item }) =>
    matchesSearch(query, item.name, item.vendor),
  );
  const remainingIds = listedItems
    .filter(({ item, isInvoiced }) => !isInvoiced && !selectedIds.includes(item.id))
    .map(({ item }) => item.id);

  function toggleItem(id: string) {
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id],
    );
  }

  async function confirmWarnings(): Promise<boolean> {
    const hiddenPriceItems = selectedItems.filter(({ item }) => !item.priceVisible);
    const invoicedItems = selectedItems.filter(({ isInvoiced }) => isInvoiced);
    const warnings = [
      hiddenPriceItems.length > 0 &&
        t('invoices.items.hiddenPriceWarning', { names: joinNames(hiddenPriceItems) }),
      invoicedItems.length > 0 &&
        t('invoices.items.invoicedWarning', { names: joinNames(invoicedItems) }),
    ].filter(Boolean);
    if (warnings.length === 0) return true;
    return confirm({
      title: t('invoices.items.confirmTitle'),
      message: warnings.join('\n\n'),
      confirmLabel: t('invoices.items.confirm'),
    });
  }

  async function handleAdd() {
    if (!(await confirmWarnings())) return;
    onAdd(selectedItems.map(({ line }) => line));
    onClose();
  }

  const emptyState =
    billableItems.length === 0 ? (
      <EmptyState
        icon="bed-outline"
        title={t('invoices.items.empty', { currency: draft.currency })}
        message={t('invoices.items.emptyHint')}
      />
    ) : (
      <NoResultsState />
    );
  const selectedCount = selectedItems.length;
  const addLabel =
    selectedCount === 0
      ? t('invoices.items.add')
      : t('invoices.items.addCount', { count: selectedCount });

  return (
    <Sheet
      title={t('invoices.items.title')}
      subtitle={t('invoices.items.pricedIn', { currency: draft.currency })}
      actions={
        <Button
          isCompact
          variant="ghost"
          label={t('invoices.items.selectAll')}
          disabled={remainingIds.length === 0}
          onPress={() => setSelectedIds([...selectedIds, ...remainingIds])}
        />
      }
      body="fixed"
      toolbar={<SearchField value={query} onChange={setQuery} />}
      footer={<Button label={addLabel} disabled={selectedCount === 0} onPress={handleAdd} />}
      onClose={onClose}
    >
      <List
        items={listedItems}
        getKey={({ item }) => item.id}
        renderRow={(billableItem) => (
          <BillableItemRow
            billableItem={billableItem}
            isSelected={selectedIds.includes(billableItem.item.id)}
            onToggle={toggleItem}
          />
        )}
        empty={emptyState}
      />
    </Sheet>
  );
}
