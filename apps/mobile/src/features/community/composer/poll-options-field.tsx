import { COMMUNITY_LIMITS, type CreatePostInput } from '@serambi/contracts/community';
import { Button, Field, IconButton, TextField } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PostFormValues } from './post-form-schema';

interface PollOptionsFieldProps {
  control: Control<PostFormValues, unknown, CreatePostInput>;
}

export function PollOptionsField({ control }: PollOptionsFieldProps): ReactElement {
  const { t } = useTranslation('community');
  const { field, fieldState } = useController({ control, name: 'pollOptions' });
  const labels = field.value;
  // The error is that of the list, or a sparse array with those of its options.
  const errorText = [fieldState.error?.root, fieldState.error]
    .flat()
    .find((error) => error?.message)?.message;

  return (
    <Field label={t('poll.options')} hint={t('poll.hint')} error={errorText}>
      {[...labels.entries()].map(([index, label]) => (
        <TextField
          key={index}
          isLabelHidden
          label={t('poll.option', { position: index + 1 })}
          placeholder={t('poll.option', { position: index + 1 })}
          value={label}
          onChangeText={(text) =>
            field.onChange(labels.map((other, otherIndex) => (otherIndex === index ? text : other)))
          }
          trailing={
            labels.length > COMMUNITY_LIMITS.minPollOptionCount && (
              <IconButton
                icon="close"
                color="textSecondary"
                accessibilityLabel={t('poll.removeOption', { position: index + 1 })}
                onPress={() =>
                  field.onChange(labels.filter((_, otherIndex) => otherIndex !== index))
                }
              />
            )
          }
        />
      ))}
      {labels.length < COMMUNITY_LIMITS.maxPollOptionCount && (
        <Button
          variant="tinted"
          size="small"
          icon="add"
          label={t('poll.addOption')}
          onPress={() => field.onChange([...labels, ''])}
        />
      )}
    </Field>
  );
}
