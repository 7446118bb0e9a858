import { BORDER_WIDTH, BOX_STYLES, type BoxStyle, type BoxStyleName } from './box-styles';

/** Markup with an upper bound of its height. */
export interface Fragment {
  html: string;
  height: number;
}

/** The unit of pagination, which is never split across pages. */
export interface FlowFragment extends Fragment {
  keepWithNext?: boolean;
  startsPage?: boolean;
  /** Headings to repeat when this fragment is the first on its page. */
  continuationHeader?: Fragment;
}

export function joinFragments(fragments: Fragment[]): Fragment {
  return {
    // Concatenation defers copying, where Array.join would copy inlined pictures at every level.
    html: fragments.reduce((html, fragment) => html + fragment.html, ''),
    height: fragments.reduce((sum, fragment) => sum + fragment.height, 0),
  };
}

function getOuterSpacing(style: BoxStyle): number {
  const { marginTop = 0, marginBottom = 0, paddingTop = 0, paddingBottom = 0 } = style;
  const borderCount = (style.borderTop ? 1 : 0) + (style.borderBottom ? 1 : 0);
  return marginTop + marginBottom + paddingTop + paddingBottom + borderCount * BORDER_WIDTH;
}

/** `inlineCss` sets the box's width or alignment within its parent. Null children are skipped. */
export function layoutBox(
  styleName: BoxStyleName,
  optionalChildren: (Fragment | null)[],
  inlineCss?: string,
): Fragment {
  const style: BoxStyle = BOX_STYLES[styleName];
  const children = optionalChildren.filter((child) => child !== null);
  const content = joinFragments(children);
  const contentHeight = style.isRow
    ? Math.max(0, ...children.map((child) => child.height))
    : content.height + (style.gap ?? 0) * Math.max(0, children.length - 1);

  const styleAttribute = inlineCss ? ` style="${inlineCss}"` : '';
  return {
    html: `<div class="box-${styleName}"${styleAttribute}>${content.html}</div>`,
    height: contentHeight + getOuterSpacing(style),
  };
}
