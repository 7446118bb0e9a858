import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './card';
import { Divider } from './divider';

/** A card of a few rows with dividers between them. Use List when the count is unbounded. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Card padding="none" gap="none">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
