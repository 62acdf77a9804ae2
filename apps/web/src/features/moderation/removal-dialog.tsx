import {
  communityRuleSchema,
  type ModerationCase,
  RESTRICTION_DAYS,
  removalSchema,
} from '@serambi/contracts/community';
import { ChoiceGroup, Radio } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { formatCount } from '../../common/format';
import { FormDialog } from '../../common/forms/form-dialog';
import { useApiForm } from '../../common/forms/use-api-form';
import {
  MODERATION_ERROR_MESSAGES,
  REPORT_REASONS,
  RULE_LABELS,
  TARGET_LABELS,
} from './moderation-labels';
import { useDecisionRequest } from './moderation-requests';

interface RemovalDialogProps {
  moderationCase: ModerationCase;
  hasRestriction: boolean;
  onClose: () => void;
}

export function RemovalDialog({
  moderationCase,
  hasRestriction,
  onClose,
}: RemovalDialogProps): ReactElement {
  const { author, heldFor, reports, targetType } = moderationCase;
  const form = useApiForm({
    schema: removalSchema,
    defaultValues: {
      decision: 'remove',
      rule: heldFor?.rule ?? reports.map(({ reason }) => REPORT_REASONS[reason].rule).find(Boolean),
      restrictionDays: hasRestriction ? RESTRICTION_DAYS[0] : undefined,
    },
    sendRequest: useDecisionRequest(moderationCase),
    errorMessages: { ...MODERATION_ERROR_MESSAGES, required: 'Choose the rule that it breaks.' },
    onSuccess: onClose,
  });
  const effect =
    targetType === 'member'
      ? 'Their name and photo are hidden until they change them.'
      : 'Neighbours stop seeing it.';
  return (
    <FormDialog
      form={form}
      title={`Remove this ${TARGET_LABELS[targetType].toLowerCase()}?`}
      description={`${effect} ${author.displayName} is told which rule it breaks.`}
      confirmLabel={hasRestriction ? 'Remove and pause' : 'Remove'}
      isDestructive
      onClose={onClose}
    >
      <ChoiceGroup
        label="Rule"
        error={form.getError('rule')}
        className="grid gap-x-4 sm:grid-cols-2"
      >
        {communityRuleSchema.options.map((rule) => (
          <Radio key={rule} label={RULE_LABELS[rule]} value={rule} {...form.register('rule')} />
        ))}
      </ChoiceGroup>
      {hasRestriction && (
        <ChoiceGroup
          label="Pause posting and messages for"
          hint="They can still read Community. Doors and passes are not affected."
          className="flex flex-wrap gap-x-6"
        >
          {RESTRICTION_DAYS.map((dayCount) => (
            <Radio
              key={dayCount}
              name="restrictionDays"
              label={formatCount(dayCount, 'day')}
              checked={form.watch('restrictionDays') === dayCount}
              onChange={() => form.setValue('restrictionDays', dayCount)}
            />
          ))}
        </ChoiceGroup>
      )}
    </FormDialog>
  );
}
