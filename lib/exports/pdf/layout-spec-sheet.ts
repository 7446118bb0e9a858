import type { Fact, Pictures, SpecSheet } from '../model';
import { layoutBox, type FlowFragment } from './fragment';
import { layoutFacts } from './layout-facts';
import { layoutPicture } from './layout-picture';
import { layoutParts, layoutText, layoutValue } from './layout-text';

const FACTS_PER_ROW = 3;
/** The stylesheet grows the picture from this height until the page is full. */
const MIN_PICTURE_HEIGHT = 130;
const EMPTY_FACT: Fact = { label: '', values: [] };

/** Pads the last row, so that its facts stay aligned with those above. */
function splitIntoRows(facts: Fact[]): Fact[][] {
  return Array.from({ length: Math.ceil(facts.length / FACTS_PER_ROW) }, (_row, rowIndex) =>
    Array.from(
      { length: FACTS_PER_ROW },
      (_column, columnIndex) => facts[rowIndex * FACTS_PER_ROW + columnIndex] ?? EMPTY_FACT,
    ),
  );
}

export function layoutSpecSheet(sheet: SpecSheet, pictures: Pictures, width: number): FlowFragment {
  const { picture, description } = sheet;
  const factRows = [...splitIntoRows(sheet.facts), ...(description ? [[description]] : [])];
  const frame = { variant: 'large', height: MIN_PICTURE_HEIGHT } as const;

  const location = layoutParts(
    [sheet.projectName, sheet.roomName],
    ' · ',
    'groupTitle',
    width * 0.7,
  );

  const fragment = layoutBox('specSheet', [
    layoutBox('specHeading', [
      layoutBox('stack', [location], 'flex:1'),
      layoutValue(sheet.status, 'strong', width * 0.25),
    ]),
    layoutText(sheet.itemName, 'itemTitle', width),
    picture
      ? layoutBox('specPicture', [layoutPicture(picture.fileId, pictures, frame)], 'flex:1 0 auto')
      : layoutBox('specPicture', []),
    ...factRows.map((facts) => layoutFacts(facts, 'specification', width)),
  ]);
  return { ...fragment, startsPage: true };
}
