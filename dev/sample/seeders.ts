import { seedProjects } from './projects';
import type { SampleContext } from './sample-context';

/** Run in this order, so a seeder may name the records of those above it. */
export const seeders: ((context: SampleContext) => Promise<void>)[] = [seedProjects];
