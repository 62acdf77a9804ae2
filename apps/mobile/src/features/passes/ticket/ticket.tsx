import { radii, spacing } from '@serambi/design-tokens';
import { Card, Column, createStyles, Row, Text, useTheme } from '@serambi/ui-mobile';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';

interface TicketProps {
  overline: string;
  title: string;
  badge?: ReactNode;
  children: ReactNode;
  /** Shown under the perforation. */
  details: { label: string; value: string }[];
}

export function Ticket({ overline, title, badge, children, details }: TicketProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card testID="ticket" style={styles.card}>
      <Row wrap gap="sm" justify="space-between" style={styles.header}>
        <Column style={styles.titles}>
          <Text variant="overline" color="inverseAccent">
            {overline}
          </Text>
          <Text role="heading" variant="subtitle" color="onInverse">
            {title}
          </Text>
        </Column>
        {badge}
      </Row>
      {children}
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          y1={1}
          x2="100%"
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 5"
        />
      </Svg>
      <Row wrap align="flex-start" justify="space-between" style={styles.details}>
        {details.map(({ label, value }) => (
          <Column key={label} accessible style={styles.detail}>
            <Text variant="secondary" color="textSecondary">
              {label}
            </Text>
            <Text variant="bodyStrong" style={styles.value}>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 0, boxShadow: 'none' },
  header: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
    backgroundColor: colors.inverseSurface,
  },
  titles: { gap: 2, maxWidth: '100%' },
  details: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: 14 },
  detail: { maxWidth: '100%' },
  value: { fontSize: 14 },
}));
