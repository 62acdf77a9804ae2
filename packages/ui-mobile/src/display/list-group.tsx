import { spacing } from '@serambi/design-tokens';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Divider } from '../primitives/layout';
import { Card } from './card';

/** A card of rows with a divider between each pair of direct children. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={{ paddingVertical: spacing.xs }}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
