import { cleanText } from './text';

/** A schema.org object from JSON-LD, microdata or RDFa. Its keys are `normalizeTerm` results. */
export type SchemaNode = Record<string, unknown>;

/** Turns `http://schema.org/lowPrice` and `schema:lowPrice` into `lowprice`. */
export function normalizeTerm(term: string): string {
  return (term.trim().split(/[/:#]/).findLast(Boolean) ?? '').toLowerCase();
}

export function isNode(value: unknown): value is SchemaNode {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the objects of a property, which may hold one value or a list. */
export function listNodes(value: unknown): SchemaNode[] {
  return [value].flat(2).filter(isNode);
}

/** Returns every object in `value`, at any depth, except those under `skippedKeys`. */
export function listNestedNodes(value: unknown, skippedKeys?: RegExp): SchemaNode[] {
  const nodes = listNodes(value);
  for (const node of nodes) {
    for (const [key, child] of Object.entries(node)) {
      if (skippedKeys?.test(key)) continue;
      for (const childNode of listNodes(child)) nodes.push(childNode);
    }
  }
  return nodes;
}

/** Returns a property's first literal value as written. */
export function getLiteral(value: unknown): string | undefined {
  return [value]
    .flat()
    .map((entry) => (isNode(entry) ? entry['@value'] : entry))
    .filter((entry) => typeof entry === 'string' || typeof entry === 'number')
    .map((entry) => String(entry).trim())
    .find(Boolean);
}

export function getText(value: unknown): string {
  return cleanText(getLiteral(value) ?? '');
}

export function hasType(node: SchemaNode, pattern: RegExp): boolean {
  return [node['@type']]
    .flat()
    .some((type) => typeof type === 'string' && pattern.test(normalizeTerm(type)));
}
