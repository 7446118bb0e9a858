import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';

/** Inside node_modules, so that the external packages resolve. */
const BUNDLE_PATH = 'node_modules/.cache/traklin/server.mjs';

/** These load native code or their own files by path. */
const EXTERNAL_PACKAGES = ['@node-rs/argon2', 'sharp', 'piscina', 'typescript'];

/** The server finds its migrations and static files relative to its source files. */
const keepSourceUrlsPlugin = {
  name: 'keep-source-urls',
  setup({ onLoad }) {
    onLoad({ filter: /server[\\/]src[\\/].*\.ts$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      const sourceUrl = JSON.stringify(pathToFileURL(path));
      return { contents: source.replaceAll('import.meta.url', sourceUrl), loader: 'ts' };
    });
  },
};

/** Writes the production entry as one file, which starts several times faster than its sources. */
export async function bundleServer() {
  await build({
    entryPoints: ['server/src/main.ts'],
    outfile: BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    format: 'esm',
    minifyWhitespace: true,
    external: EXTERNAL_PACKAGES,
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
    plugins: [keepSourceUrlsPlugin],
  });
  return BUNDLE_PATH;
}
