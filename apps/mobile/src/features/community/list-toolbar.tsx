import { screenMargin, spacing } from '@serambi/design-tokens';
import { Column } from '@serambi/ui-mobile';
import type { PropsWithChildren, ReactElement } from 'react';

/** Controls that stay above a list, inside the screen's margins. */
export function ListToolbar({ children }: PropsWithChildren): ReactElement {
  return (
    <Column gap="sm" style={{ paddingHorizontal: screenMargin, paddingBottom: spacing.sm }}>
      {children}
    </Column>
  );
}
