import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';

interface SectionProps {
  title: string;
  /** Shown at the end of the heading row. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="md">
      <Row gap="sm" justify="space-between">
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.75}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
