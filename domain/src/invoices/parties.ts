import type { Studio } from '../account/records';
import type { Project } from '../projects/records';
import type { InvoiceParties } from './records';

/** Returns both parties' current details. A sent invoice keeps its own copy in `parties`. */
export function buildInvoiceParties(studio: Studio, project: Project): InvoiceParties {
  const { name, address, country, taxNumber, bankDetails } = studio;
  return {
    studio: { name, address, country, taxNumber, bankDetails },
    client: {
      name: project.clientName,
      address: project.clientAddress,
      taxNumber: project.clientTaxNumber,
    },
  };
}
