import { joinFragments, type FlowFragment, type Fragment } from './fragment';

/** Merges each run of `keepWithNext` fragments with the fragment that ends it. */
function mergeKeptFragments(fragments: FlowFragment[]): FlowFragment[] {
  const merged: FlowFragment[] = [];
  for (const fragment of fragments) {
    const previous = merged.at(-1);
    if (previous?.keepWithNext) {
      merged[merged.length - 1] = {
        ...previous,
        ...joinFragments([previous, fragment]),
        keepWithNext: fragment.keepWithNext,
      };
    } else {
      merged.push(fragment);
    }
  }
  return merged;
}

/**
 * Returns the body of each page. No body is empty, and one exceeds its capacity only when it holds
 * a single fragment that is taller than a page.
 */
export function paginateFragments(
  fragments: FlowFragment[],
  getCapacity: (pageIndex: number) => number,
): Fragment[] {
  const bodies: Fragment[] = [];
  for (const fragment of mergeKeptFragments(fragments)) {
    const pageIndex = bodies.length - 1;
    const body = bodies[pageIndex];
    if (body && !fragment.startsPage && body.height + fragment.height <= getCapacity(pageIndex)) {
      bodies[pageIndex] = joinFragments([body, fragment]);
    } else {
      const { continuationHeader } = fragment;
      bodies.push(joinFragments(continuationHeader ? [continuationHeader, fragment] : [fragment]));
    }
  }
  return bodies;
}
