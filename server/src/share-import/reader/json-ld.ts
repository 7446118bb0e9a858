import { jsonrepair } from 'jsonrepair';

import type { Page } from './page';
import { isNode, listNodes, normalizeTerm, type SchemaNode } from './schema-nodes';

const SCRIPT_WRAPPERS = /(?:\/\/\s?)?(?:<!\[CDATA\[|\]\]>)|<!--|-->|;$/g;

function normalizeKeys(_key: string, value: unknown): unknown {
  if (!isNode(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [normalizeTerm(key), child]),
  );
}

/** Returns no nodes for a script that is beyond repair. */
function parseScript(script: string): SchemaNode[] {
  try {
    const json = jsonrepair(script.trim().replace(SCRIPT_WRAPPERS, ''));
    return listNodes(JSON.parse(json, normalizeKeys));
  } catch {
    return [];
  }
}

export function readJsonLd({ $ }: Page): SchemaNode[] {
  return $('script[type*="ld+json" i]')
    .toArray()
    .flatMap((script) => parseScript($(script).text()));
}
