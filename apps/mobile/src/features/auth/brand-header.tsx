import { screenMargin, spacing } from '@serambi/design-tokens';
import { Logo, Row } from '@serambi/ui-mobile';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export function BrandHeader({ children }: PropsWithChildren): ReactElement {
  return (
    <Row justify="space-between" style={styles.header}>
      <Logo />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: screenMargin, paddingVertical: spacing.sm },
});
