export const itemErrors = {
  illegal_status_change: 409,
  item_not_revised: 409,
  item_not_ordered: 409,
  item_not_awaiting_approval: 409,
  stale_revision: 409,
  invalid_item_image: 409,
  undo_not_author: 403,
  undo_expired: 409,
  undo_superseded: 409,
} as const;
