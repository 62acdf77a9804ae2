import { radii } from '@serambi/design-tokens';
import { createStyles, Row, Text } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const MAX_SEGMENT_COUNT = 10;

interface UsageMeterProps {
  value: number;
  max: number;
  label: string;
}

/** One segment for each unit of `max`, or a continuous bar when there are too many. */
export function UsageMeter({ value, max, label }: UsageMeterProps): ReactElement {
  const styles = useStyles();
  const segmentCount = max > MAX_SEGMENT_COUNT ? 1 : max;
  const getFillPercent = (index: number): number =>
    100 * Math.min(1, Math.max(0, (value * segmentCount) / max - index));
  return (
    <Row gap="md">
      <Row flex={1} gap="xs" style={styles.bar}>
        {[...Array(segmentCount).keys()].map((index) => (
          <View key={index} style={styles.segment}>
            <View style={[styles.fill, { width: `${getFillPercent(index)}%` }]} />
          </View>
        ))}
      </Row>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { minWidth: 80 },
  segment: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: 6, backgroundColor: colors.accent },
}));
