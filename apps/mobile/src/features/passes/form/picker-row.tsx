import { joinDetails } from '@serambi/contracts/common';
import { spacing } from '@serambi/design-tokens';
import { PressableScale, Text } from '@serambi/ui-mobile';
import { startOfMinute } from 'date-fns/startOfMinute';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useAdapters } from '../../../common/adapters-context';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import type { DateTimePickerProps } from '../../../ports/date-time-picker';

interface PickerRowProps {
  label: string;
  mode: DateTimePickerProps['mode'];
  value: string | number;
  isInvalid?: boolean;
  onChange(value: Date): void;
}

/** A row of a `ListGroup` that shows a date or time and opens the system's picker. */
export function PickerRow({
  label,
  mode,
  value,
  isInvalid,
  onChange,
}: PickerRowProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const time = useTimeFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = {
    date: time.formatDay,
    time: time.formatTime,
    datetime: time.formatDateTime,
  }[mode];

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(pickedValue: Date): void {
    setIsOpen(false);
    onChange(startOfMinute(pickedValue.getTime()));
  }

  return (
    <>
      <PressableScale onPress={openPicker} style={styles.row}>
        <Text color="textSecondary">{label}</Text>
        <Text variant="bodyStrong" color={isInvalid ? 'accent' : 'text'}>
          {formatValue(value)}
        </Text>
      </PressableScale>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={joinDetails(label, time.timeZoneLabel)}
          value={new Date(value)}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: 11,
  },
});
