import { compareStrings } from '../core/compare';
import { isOrderStage } from '../items/orders';
import type { Item } from '../items/records';
import { getLineTotal } from '../items/schedule';
import type { Invoice, InvoiceLine } from './records';

export interface BillableItem {
  item: Item;
  line: InvoiceLine;
  /** True when the item is on the draft, or on another invoice that is not void. */
  isInvoiced: boolean;
}

export type InvoiceDraft = Pick<Invoice, 'id' | 'projectId' | 'currency' | 'lines'>;

function buildItemLine(item: Item): InvoiceLine {
  return {
    description: item.quantity === 1 ? item.name : `${item.name} × ${item.quantity}`,
    amountMinor: getLineTotal(item)?.amountMinor ?? 0,
    itemId: item.id,
  };
}

/** Lists the approved and ordered items in the draft's currency, those not yet invoiced first. */
export function listBillableItems(
  draft: InvoiceDraft,
  projectItems: readonly Item[],
  projectInvoices: readonly Invoice[],
): BillableItem[] {
  const otherInvoices = projectInvoices.filter(
    ({ id, status }) => id !== draft.id && status !== 'void',
  );
  const invoicedItemIds = new Set(
    [draft, ...otherInvoices].flatMap(({ lines }) => lines.map((line) => line.itemId)),
  );

  return projectItems
    .filter((item) => item.status === 'approved' || isOrderStage(item.status))
    .filter((item) => item.currency === draft.currency)
    .map((item) => ({ item, line: buildItemLine(item), isInvoiced: invoicedItemIds.has(item.id) }))
    .sort(
      (first, second) =>
        Number(first.isInvoiced) - Number(second.isInvoiced) ||
        compareStrings(first.item.createdAt, second.item.createdAt),
    );
}
