import { joinDetails } from '@serambi/contracts/common';
import { parseEstateTime, toEstateDate } from '@serambi/contracts/passes';
import { Field, ListGroup } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import type { FieldGroupProps } from './field-group-props';
import { PickerRow } from './picker-row';
import { WeekdayPicker } from './weekday-picker';

export function ScheduleFields({ values, errors, onChange }: FieldGroupProps): ReactElement {
  const { t } = useTranslation('passes');
  const time = useTimeFormatter();

  return (
    <>
      <Field label={t('form.days')} error={errors.weekdays?.message}>
        <WeekdayPicker
          accessibilityLabel={t('form.days')}
          weekdays={values.weekdays}
          onChange={(weekdays) => onChange({ weekdays })}
        />
      </Field>
      <Field
        label={joinDetails(t('form.hours'), time.timeZoneLabel)}
        error={errors.endTime?.message}
        hint={values.endTime < values.startTime ? t('form.overnightHint') : undefined}
      >
        <ListGroup>
          {(['startTime', 'endTime'] as const).map((name) => (
            <PickerRow
              key={name}
              mode="time"
              label={t(`form.${name}`)}
              value={parseEstateTime(values.firstDate, values[name])}
              isInvalid={Boolean(errors[name])}
              onChange={(instant) => onChange({ [name]: time.formatPattern(instant, 'HH:mm') })}
            />
          ))}
        </ListGroup>
      </Field>
      <Field label={t('form.period')} error={(errors.firstDate ?? errors.lastDate)?.message}>
        <ListGroup>
          {(['firstDate', 'lastDate'] as const).map((name) => (
            <PickerRow
              key={name}
              mode="date"
              label={t(`form.${name}`)}
              value={parseEstateTime(values[name], '12:00')}
              isInvalid={Boolean(errors[name])}
              onChange={(instant) => onChange({ [name]: toEstateDate(instant) })}
            />
          ))}
        </ListGroup>
      </Field>
    </>
  );
}
