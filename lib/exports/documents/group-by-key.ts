/** Returns `elements` by key, in order of first appearance. Hermes has no Map.groupBy. */
export function groupByKey<Element>(
  elements: readonly Element[],
  getKey: (element: Element) => string,
): [key: string, elements: Element[]][] {
  const groups = new Map<string, Element[]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return [...groups];
}
