import { joinDetails, SECOND_MS } from '@serambi/contracts/common';
import { ChipGroup, Field, ListGroup } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../common/time/use-now';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import type { FieldGroupProps } from './field-group-props';
import { resolveWindow } from './pass-form-values';
import { PickerRow } from './picker-row';
import { listPresets, moveWindowStart } from './time-presets';

export function WindowFields({ values, errors, onChange }: FieldGroupProps): ReactElement {
  const { t } = useTranslation('passes');
  const { timeZoneLabel } = useTimeFormatter();
  const window = resolveWindow(values, useNow(10 * SECOND_MS));
  const presets = [...listPresets(values.kind), 'custom' as const];

  return (
    <Field
      label={joinDetails(t('form.when'), timeZoneLabel)}
      error={(errors.startsAt ?? errors.endsAt)?.message}
    >
      <ChipGroup
        accessibilityLabel={t('form.when')}
        options={presets.map((value) => ({ value, label: t(`form.presets.${value}`) }))}
        value={values.preset}
        onChange={(preset) => onChange({ preset, ...window })}
      />
      <ListGroup>
        <PickerRow
          mode="datetime"
          label={t('form.starts')}
          value={window.startsAt}
          isInvalid={Boolean(errors.startsAt)}
          onChange={(start) =>
            onChange({ preset: 'custom', ...moveWindowStart(window, start.getTime()) })
          }
        />
        <PickerRow
          mode="datetime"
          label={t('form.ends')}
          value={window.endsAt}
          isInvalid={Boolean(errors.endsAt)}
          onChange={(end) => onChange({ preset: 'custom', ...window, endsAt: end.toISOString() })}
        />
      </ListGroup>
    </Field>
  );
}
