import { HOUR_MS } from '@serambi/contracts/common';
import { findWindowIssue, type PassWindow } from '@serambi/contracts/passes';
import { ChipGroup, Field, ListGroup } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFieldErrorText } from '../../../common/i18n/error-text';
import { useNow } from '../../../common/time/use-now';
import { PickerRow } from '../form/picker-row';
import { usePassFormatter } from '../use-pass-formatter';
import { EditSheet } from './edit-sheet';
import { useDialogRequest } from './use-dialog-request';

const EXTENSION_HOURS = [1, 2, 4, 24];

interface ExtendSheetProps {
  title: string;
  window: PassWindow;
  saveEnd(endsAt: string): Promise<unknown>;
  onClose(): void;
}

export function ExtendSheet({ title, window, saveEnd, onClose }: ExtendSheetProps): ReactElement {
  const { t, i18n } = useTranslation('passes');
  const formatter = usePassFormatter();
  const currentEndMs = Date.parse(window.endsAt);
  const [endMs, setEndMs] = useState(currentEndMs + HOUR_MS);
  const endsAt = new Date(endMs).toISOString();
  const successMessage = t('extend.done', { time: formatter.formatCalendarTime(endsAt) });
  const request = useDialogRequest(() => saveEnd(endsAt), successMessage, onClose);
  const issue = findWindowIssue({ startsAt: window.startsAt, endsAt }, new Date(useNow()));

  return (
    <EditSheet
      title={title}
      error={request.errorText}
      submit={{
        label: t('extend.confirm'),
        isDisabled: issue !== null,
        isLoading: request.isPending,
        onPress: request.submit,
      }}
      onClose={onClose}
    >
      <Field
        label={t('extend.addTime')}
        hint={t('extend.currentEnd', { time: formatter.formatCalendarTime(window.endsAt) })}
        error={issue ? getFieldErrorText(i18n, 'passes', issue.path, issue) : undefined}
      >
        <ChipGroup
          accessibilityLabel={t('extend.addTime')}
          options={EXTENSION_HOURS.map((count) => ({
            value: currentEndMs + count * HOUR_MS,
            label: t('extend.hours', { count }),
          }))}
          value={endMs}
          onChange={setEndMs}
        />
        <ListGroup>
          <PickerRow
            mode="datetime"
            label={t('extend.newEnd')}
            value={endMs}
            isInvalid={issue !== null}
            onChange={(end) => setEndMs(end.getTime())}
          />
        </ListGroup>
      </Field>
    </EditSheet>
  );
}
