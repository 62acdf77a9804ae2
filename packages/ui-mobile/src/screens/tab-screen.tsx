import { screenMargin, spacing } from '@serambi/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { useIsNarrowLayout } from '../theme/use-is-narrow-layout';
import { Screen, type ScreenProps } from './screen';

/** The actions move under the title when they leave it less than its estimated width. */
const TITLE_CHARACTER_WIDTH = 30;
const MAX_TITLE_BASIS = 100;

interface TabScreenProps extends Omit<ScreenProps, 'header' | 'hasTabBar'> {
  overline: string;
  title: string;
  actions?: ReactNode;
}

export function TabScreen({ overline, title, actions, ...props }: TabScreenProps): ReactElement {
  // The header does not scroll, and its title is already twice the size of body text.
  const isNarrow = useIsNarrowLayout();
  const header = (
    <Row wrap gap="sm" align="flex-end" style={styles.header}>
      <Column
        style={[
          styles.titles,
          { flexBasis: Math.min(title.length * TITLE_CHARACTER_WIDTH, MAX_TITLE_BASIS) },
        ]}
      >
        <Text variant="overline" color="accent" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {overline}
        </Text>
        <Text role="heading" variant="title" maxFontSizeMultiplier={isNarrow ? 1 : 1.5}>
          {title}
        </Text>
      </Column>
      {actions ? (
        <Row gap="xs" style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
  return <Screen hasTabBar header={header} {...props} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: screenMargin, paddingTop: spacing.lg, paddingBottom: spacing.md },
  titles: { flexGrow: 1 },
  actions: { maxWidth: '100%' },
});
