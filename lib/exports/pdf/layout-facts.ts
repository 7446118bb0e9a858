import type { Fact, FactList, Progress } from '../model';
import { BOX_STYLES, type BoxStyle } from './box-styles';
import { joinFragments, layoutBox, type Fragment } from './fragment';
import { layoutText, layoutValue } from './layout-text';
import type { TextStyleName } from './text-styles';

export const PROGRESS_BAR = { height: 5, marginTop: 8 };

interface FactRowStyle {
  box: 'facts' | 'panel' | 'specFacts';
  firstValue: TextStyleName;
  otherValues: TextStyleName;
}

const FACT_ROW_STYLES = {
  plain: { box: 'facts', firstValue: 'strong', otherValues: 'body' },
  panel: { box: 'panel', firstValue: 'body', otherValues: 'body' },
  figures: { box: 'panel', firstValue: 'figure', otherValues: 'figure' },
  specification: { box: 'specFacts', firstValue: 'body', otherValues: 'body' },
} satisfies Record<FactList['variant'] | 'plain' | 'specification', FactRowStyle>;

export function layoutFacts(
  facts: Fact[],
  variant: keyof typeof FACT_ROW_STYLES,
  width: number,
): Fragment {
  const style = FACT_ROW_STYLES[variant];
  const { gap = 0, paddingInline = 0 }: BoxStyle = BOX_STYLES[style.box];
  const freeWidth = width - 2 * paddingInline - gap * (facts.length - 1);
  const totalGrow = facts.reduce((sum, { grow = 1 }) => sum + grow, 0);

  const columns = facts.map(({ label, values, grow = 1 }) => {
    const factWidth = (freeWidth * grow) / totalGrow;
    const lines = values.map((value, index) => {
      const isLeading = index === 0 || value.type === 'money';
      return layoutValue(value, isLeading ? style.firstValue : style.otherValues, factWidth);
    });
    return layoutBox('fact', [layoutText(label, 'label', factWidth), ...lines], `flex:${grow}`);
  });
  return layoutBox(style.box, columns);
}

export function layoutFactList({ facts, variant, heading }: FactList, width: number): Fragment {
  const header = heading
    ? layoutBox('sectionHeading', [layoutText(heading, 'heading', width)])
    : layoutBox('spacer', []);
  return joinFragments([header, layoutFacts(facts, variant, width)]);
}

export function layoutProgress({ label, caption, percent }: Progress, width: number): Fragment {
  const heading = layoutBox('sectionHeading', [
    layoutBox('stack', [layoutText(label, 'heading', width / 2)], 'flex:1'),
    layoutText(caption, 'body', width / 2),
  ]);
  const bar = {
    html: `<div class="progress"><div style="width:${percent}%"></div></div>`,
    height: PROGRESS_BAR.height + PROGRESS_BAR.marginTop,
  };
  return joinFragments([heading, bar]);
}
