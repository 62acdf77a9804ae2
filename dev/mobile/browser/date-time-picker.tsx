import { toEstateTime } from '@serambi/contracts/common';
import type { DateTimePickerProps } from '@serambi/mobile/src/ports/date-time-picker';
import { Button, Field, fontFamilies, Sheet, useTheme } from '@serambi/ui-mobile';
import { type ComponentProps, type ReactElement, useState } from 'react';

/** Splits an instant into its date, time and UTC offset in Singapore. */
function splitInstant(instant: Date): { date: string; time: string; offset: string } {
  const isoText = toEstateTime(instant).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16), offset: isoText.slice(-6) };
}

function PickerInput({
  label,
  ...props
}: ComponentProps<'input'> & { label: string }): ReactElement {
  const { colors, colorScheme } = useTheme();
  const style = {
    padding: 14,
    border: `1px solid ${colors.inputBorder}`,
    borderRadius: 16,
    background: colors.surface,
    color: colors.text,
    colorScheme,
    font: `16px ${fontFamilies[600]}`,
  };
  return (
    <Field label={label}>
      <input aria-label={label} style={style} {...props} />
    </Field>
  );
}

export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [parts, setParts] = useState(() => splitInstant(value));
  const selectedValue = new Date(`${parts.date}T${parts.time}${parts.offset}`);
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          isDisabled={Number.isNaN(selectedValue.getTime())}
          onPress={() => onConfirm(selectedValue)}
        />
      }
    >
      {mode !== 'time' && (
        <PickerInput
          label="Date"
          type="date"
          value={parts.date}
          min={minimumDate && splitInstant(minimumDate).date}
          max={maximumDate && splitInstant(maximumDate).date}
          onChange={({ target }) => setParts({ ...parts, date: target.value })}
        />
      )}
      {mode !== 'date' && (
        <PickerInput
          label="Time"
          type="time"
          value={parts.time}
          onChange={({ target }) => setParts({ ...parts, time: target.value })}
        />
      )}
    </Sheet>
  );
}
