const DEVELOPMENT_SOURCE = /^\/(dev|test|bench)\/|\.test\.tsx?$|\/node_modules\/@notifee\//;

/** `sources` is a source map's list of paths, which start at the repository root. */
export function findDevelopmentSources(sources: string[]): string[] {
  if (!sources.includes('/start.tsx')) {
    throw new Error('The source map does not list /start.tsx, so its paths cannot be checked');
  }
  return sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
}
