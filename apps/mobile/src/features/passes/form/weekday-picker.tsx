import { WEEKDAYS } from '@serambi/contracts/passes';
import { minTouchTarget, radii, screenMargin, spacing } from '@serambi/design-tokens';
import { createStyles, PressableScale, Row, Text } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePassFormatter } from '../use-pass-formatter';

interface WeekdayPickerProps {
  accessibilityLabel: string;
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({
  accessibilityLabel,
  weekdays,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const formatter = usePassFormatter();
  const { width, fontScale } = useWindowDimensions();
  const rowWidth =
    WEEKDAYS.length * (minTouchTarget * Math.max(fontScale, 1) + spacing.xs) - spacing.xs;
  const isWrapped = rowWidth > width - 2 * screenMargin;
  return (
    <Row wrap role="group" aria-label={accessibilityLabel} gap="xs">
      {WEEKDAYS.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        const otherDays = weekdays.filter((day) => day !== weekday);
        return (
          <PressableScale
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatter.formatWeekday(weekday, 'EEEE')}
            onPress={() => onChange(isSelected ? otherDays : [...otherDays, weekday])}
            style={[
              styles.day,
              isWrapped ? styles.wrapped : styles.inline,
              isSelected && styles.selected,
            ]}
          >
            <Text variant="label" color={isSelected ? 'onAccent' : 'text'} style={styles.label}>
              {formatter.formatWeekday(weekday)}
            </Text>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: minTouchTarget,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inline: { flexGrow: 1, minWidth: minTouchTarget },
  // Four to a line.
  wrapped: { minWidth: '23.5%' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { fontSize: 13 },
}));
