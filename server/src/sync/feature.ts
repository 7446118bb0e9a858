import { parseInput } from '@traklin/domain/core/parse-input';
import { endpoints } from '@traklin/domain/endpoints';
import { NEXT_CURSOR_HEADER } from '@traklin/domain/sync/page';
import { sql } from 'drizzle-orm';

import type { Feature } from '../feature';
import type { Job } from '../jobs/job';
import { readSyncPage } from './read-page';
import { serializePage } from './serialized-page';
import { studioVersions, writes } from './tables';

/** A cursor whose write has been pruned starts a full replacement. */
const pruneWritesJob: Job<unknown> = {
  name: 'prune_writes',
  cron: '17 2 * * *',
  async run(_payload, { db }) {
    await db.delete(writes).where(sql`
      ${writes.createdAt} < now() - interval '1 year' and ${writes.version} < (
        select ${studioVersions.version} from ${studioVersions}
        where ${studioVersions.studioId} = ${writes.studioId})`);
  },
};

export const syncFeature: Feature = {
  publicHandlers: {
    async getHealth(_input, { services }) {
      await services.db.execute(sql`select`);
      return { status: 'ok' };
    },
  },
  rawHandlers: {
    async pullChanges(request, response, context) {
      const { cursor } = parseInput(endpoints.pullChanges.input, request.query);
      const page = await readSyncPage(context, cursor);
      if (page.more) response.set(NEXT_CURSOR_HEADER, page.cursor);
      response.type('json').send(serializePage(page));
    },
  },
  jobs: [pruneWritesJob],
};
