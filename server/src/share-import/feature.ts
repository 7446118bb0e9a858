import { DomainError } from '@traklin/domain/core/domain-error';

import type { CallerContext, Feature } from '../feature';
import { consumeRateLimit } from '../rate-limits/rate-limit';
import { IMPORT_RATE_LIMIT, MAX_CONCURRENT_IMPORTS } from './limits';
import { importItem } from './import-item';

let activeImportCount = 0;

async function handleImport({ url }: { url: string }, { services, actor }: CallerContext) {
  if (!URL.canParse(url)) {
    throw new DomainError('invalid_input', 'url is not a valid URL', {
      fields: { url: 'invalid_url' },
    });
  }
  await consumeRateLimit(services, IMPORT_RATE_LIMIT, actor.id);
  if (activeImportCount >= MAX_CONCURRENT_IMPORTS) {
    throw new DomainError('server_unavailable', `${activeImportCount} imports are running`);
  }

  activeImportCount++;
  try {
    return await importItem(url, services);
  } finally {
    activeImportCount--;
  }
}

export const shareImportFeature: Feature = { handlers: { importItem: handleImport } };
