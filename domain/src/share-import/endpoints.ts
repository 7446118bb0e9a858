import { defineEndpoint } from '../core/endpoint';
import { STAFF_ROLES } from '../core/roles';
import { importedItemSchema } from './imported-item';
import { importItemSchema } from './inputs';

export const shareImportEndpoints = {
  importItem: defineEndpoint({
    method: 'POST',
    path: '/items/import',
    summary: "Read an item's fields from a public product page, without saving anything",
    roles: STAFF_ROLES,
    input: importItemSchema,
    output: importedItemSchema,
  }),
};
