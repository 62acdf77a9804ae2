import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { ESTATE_TIME_ZONE } from '@serambi/contracts/common';
import { Button, Column, Sheet, useTheme } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../ports/date-time-picker';

export function IosDateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label={t('done')} onPress={() => onConfirm(selectedValue)} />}
    >
      <Column align="center">
        <NativeDateTimePicker
          {...pickerProps}
          value={selectedValue}
          display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
          timeZoneName={ESTATE_TIME_ZONE}
          locale={`${i18n.language}-SG`}
          themeVariant={colorScheme}
          accentColor={colors.accent}
          onValueChange={(_event, date) => setSelectedValue(date)}
        />
      </Column>
    </Sheet>
  );
}
