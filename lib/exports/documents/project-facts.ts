import type { Project } from '@traklin/domain/projects/records';

import type { Fact } from '../model';
import type { DocumentContext } from './context';
import { createFact, createText } from './values';

/** A vendor's copy names the vendor and not the client. */
export function listProjectFacts(project: Project, context: DocumentContext): Fact[] {
  const { t, options, today, createDate } = context;
  const clientName = options.audience === 'vendor' ? null : project.clientName;
  const vendor = options.includeVendors ? options.vendor : null;
  return [
    ...createFact(t('exports.fields.client'), [createText(clientName)], 1.5),
    ...createFact(t('exports.fields.vendor'), [createText(vendor)], 1.5),
    ...createFact(t('exports.fields.date'), [createDate(today)]),
  ];
}
