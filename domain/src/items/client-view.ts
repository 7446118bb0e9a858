import type { Decision, Item } from './records';

export function isItemVisibleToClient(item: Pick<Item, 'status'>): boolean {
  return item.status !== 'draft';
}

/** The product link is hidden with the price, because the vendor's page shows the price. */
export function getClientItemView(item: Item): Item {
  return item.priceVisible ? item : { ...item, unitPriceMinor: null, productUrl: null };
}

export function getClientDecisionView(
  decision: Decision,
  item: Pick<Item, 'priceVisible'>,
): Decision {
  return item.priceVisible ? decision : { ...decision, unitPriceMinor: null };
}
