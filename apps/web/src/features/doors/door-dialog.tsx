import { type DoorInput, doorInputSchema, type ManagedDoor } from '@serambi/contracts/doors';
import { ChoiceGroup, Radio, SelectField, TextField, toOptions } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { api } from '../../common/api/client';
import { FormDialog } from '../../common/forms/form-dialog';
import { useApiForm } from '../../common/forms/use-api-form';
import { DOOR_KIND_LABELS } from './door-kinds';

const QUESTIONS = {
  isPerimeter: {
    label: 'Where is it?',
    answers: [
      {
        value: true,
        label: 'On the perimeter',
        hint: 'A way in from outside. Each scan here uses one of a pass’s entries.',
      },
      {
        value: false,
        label: 'Inside the estate',
        hint: 'A lobby or lift. A visitor who has just come in continues on the same entry.',
      },
    ],
  },
  isVisitorAccessible: {
    label: 'Can a visitor’s pass open it?',
    answers: [
      { value: true, label: 'Yes, passes are allowed' },
      { value: false, label: 'No, residents only' },
    ],
  },
};

/** Radio buttons rather than a switch, because neither answer is a safe default. */
function BooleanQuestion({
  control,
  name,
}: {
  control: Control<DoorInput>;
  name: keyof typeof QUESTIONS;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { label, answers } = QUESTIONS[name];
  return (
    <ChoiceGroup label={label} error={fieldState.error && 'Choose one.'}>
      {answers.map(({ value, ...text }) => (
        <Radio
          key={text.label}
          ref={value ? field.ref : undefined}
          name={name}
          checked={field.value === value}
          onChange={() => field.onChange(value)}
          {...text}
        />
      ))}
    </ChoiceGroup>
  );
}

interface DoorDialogProps {
  /** The door to edit. Without it, the dialog adds one. */
  door?: ManagedDoor;
  onSaved?: (door: ManagedDoor) => void;
  onClose: () => void;
}

export function DoorDialog({ door, onSaved, onClose }: DoorDialogProps): ReactElement {
  const form = useApiForm({
    schema: doorInputSchema,
    defaultValues: door ?? { name: '', kind: 'gate' },
    sendRequest: (body) =>
      door
        ? api.http.PATCH('/manager/doors/{id}', { params: { path: { id: door.id } }, body })
        : api.http.POST('/manager/doors', { body }),
    successMessage: door ? 'Door saved' : 'Door added',
    onSuccess: ({ data }) => {
      onClose();
      if (data) onSaved?.(data);
    },
    errorMessages: {
      door_name_taken: 'Another door already has this name.',
      door_limit_reached: 'An estate can have up to {limit} doors.',
    },
  });
  return (
    <FormDialog
      form={form}
      title={door ? `Edit ${door.name}` : 'Add a door'}
      confirmLabel={door ? 'Save' : 'Add door'}
      onClose={onClose}
    >
      <TextField
        label="Name"
        hint="As residents know it, like Main gate or Block 12 lobby."
        {...form.getFieldProps('name')}
      />
      <SelectField
        label="Type"
        options={toOptions(DOOR_KIND_LABELS)}
        {...form.getFieldProps('kind')}
      />
      <BooleanQuestion control={form.control} name="isPerimeter" />
      <BooleanQuestion control={form.control} name="isVisitorAccessible" />
    </FormDialog>
  );
}
