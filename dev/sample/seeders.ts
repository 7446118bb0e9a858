import { seedAssistant } from './assistant';
import { seedFiles } from './files';
import { seedInvoices } from './invoices';
import { seedMessages } from './messages';
import { seedProjects } from './projects';
import type { SampleContext } from './sample-context';
import { seedTime } from './time';
import { seedTimeOff } from './time-off';

/** Run in this order, so a seeder may name the records of those above it. */
export const seeders: ((context: SampleContext) => Promise<void>)[] = [
  seedProjects,
  seedMessages,
  seedFiles,
  seedTime,
  seedTimeOff,
  seedInvoices,
  seedAssistant,
];
