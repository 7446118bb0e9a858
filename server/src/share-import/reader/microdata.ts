import type { Element } from 'domhandler';

import { listAncestors, type Page } from './page';
import { normalizeTerm, type SchemaNode } from './schema-nodes';
import { renderText } from './rendered-text';

/** Microdata and RDFa Lite describe the same tree with different attributes. */
const SYNTAXES = [
  { scope: '[itemscope], [itemtype]', type: 'itemtype', property: 'itemprop' },
  { scope: '[typeof]', type: 'typeof', property: 'property' },
];

function getPropertyValue(element: Element, property: string): string {
  const { content, value, src, href } = element.attribs;
  const reference = property === 'name' ? undefined : (src ?? href);
  return content || value || reference || renderText(element).text;
}

function readItems({ $ }: Page, syntax: (typeof SYNTAXES)[number]): SchemaNode[] {
  const nodesByElement = new Map<Element, SchemaNode>();
  for (const element of $.root().find(syntax.scope)) {
    nodesByElement.set(element, { '@type': element.attribs[syntax.type]?.split(/\s+/) });
  }

  const rootNodes = new Set(nodesByElement.values());
  for (const element of $.root().find(`[${syntax.property}]`)) {
    const parentNode = listAncestors(element)
      .slice(1)
      .map((ancestor) => nodesByElement.get(ancestor))
      .find(Boolean);
    if (!parentNode) continue;

    const childNode = nodesByElement.get(element);
    const properties = element.attribs[syntax.property]?.match(/\S+/g)?.map(normalizeTerm) ?? [];
    for (const property of properties) {
      const value = childNode ?? getPropertyValue(element, property);
      parentNode[property] = [parentNode[property] ?? [], value].flat();
      if (childNode) rootNodes.delete(childNode);
    }
  }
  return [...rootNodes];
}

/** Returns the page's top-level microdata and RDFa items. */
export function readMicrodata(page: Page): SchemaNode[] {
  return SYNTAXES.flatMap((syntax) => readItems(page, syntax));
}
