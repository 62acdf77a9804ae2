import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { ESTATE_TIME_ZONE } from '@serambi/contracts/common';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../ports/date-time-picker';

/** Android has no combined dialog, so `datetime` asks for the date and then the time. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const confirmValue = useEffectEvent(onConfirm);
  const openDialogs = useEffectEvent(() => {
    const openDialog = (dialogMode: 'date' | 'time', initialValue: Date): void =>
      DateTimePickerAndroid.open({
        mode: dialogMode,
        value: initialValue,
        minimumDate,
        maximumDate,
        timeZoneName: ESTATE_TIME_ZONE,
        onValueChange: (_event, date) =>
          mode === 'datetime' && dialogMode === 'date'
            ? openDialog('time', date)
            : confirmValue(date),
        onDismiss: onCancel,
        onError: onCancel,
      });
    openDialog(mode === 'time' ? 'time' : 'date', value);
  });

  useEffect(() => openDialogs(), []);
  return null;
}
