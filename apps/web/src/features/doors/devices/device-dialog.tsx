import { createIdempotencyHeaders } from '@serambi/api-client';
import {
  type HardwareDevice,
  type HardwareInput,
  type HardwareRegistration,
  hardwareInputSchema,
  hardwareKindSchema,
  type ManagedDoor,
} from '@serambi/contracts/doors';
import { Checkbox, ChoiceGroup, Radio, SelectField, TextField } from '@serambi/ui-web';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { api } from '../../../common/api/client';
import { FormDialog } from '../../../common/forms/form-dialog';
import { useApiForm } from '../../../common/forms/use-api-form';
import { DEVICE_KINDS } from './device-kinds';

interface DoorFieldProps {
  control: Control<HardwareInput>;
  doors: ManagedDoor[];
  isAgent: boolean;
  deviceId: string | undefined;
}

function DoorField({ control, doors, isAgent, deviceId }: DoorFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'doorIds' });
  const error = fieldState.error && 'Choose a door.';
  if (!isAgent) {
    return (
      <SelectField
        ref={field.ref}
        label="Door"
        emptyLabel="Choose…"
        options={doors.map(({ id, name }) => ({ value: id, label: name }))}
        error={error}
        value={field.value[0] ?? ''}
        onChange={({ target }) => field.onChange(target.value ? [target.value] : [])}
      />
    );
  }
  return (
    <ChoiceGroup
      label="Doors that it switches"
      error={error}
      className="grid gap-x-3 sm:grid-cols-2"
    >
      {doors.map(({ id, name, agent }, index) => {
        const isChecked = field.value.includes(id);
        return (
          <Checkbox
            key={id}
            ref={index === 0 ? field.ref : undefined}
            label={name}
            hint={
              agent && agent.id !== deviceId
                ? `${isChecked ? 'Moves from' : 'Now on'} ${agent.name}`
                : undefined
            }
            checked={isChecked}
            onChange={() =>
              field.onChange(
                isChecked ? field.value.filter((doorId) => doorId !== id) : [...field.value, id],
              )
            }
          />
        );
      })}
    </ChoiceGroup>
  );
}

interface DeviceDialogProps {
  doors: ManagedDoor[];
  /** The device to edit. Without it, the dialog registers one. */
  device?: HardwareDevice;
  onRegistered?: (registration: HardwareRegistration) => void;
  onClose: () => void;
}

export function DeviceDialog({
  doors,
  device,
  onRegistered,
  onClose,
}: DeviceDialogProps): ReactElement {
  const [headers] = useState(() => createIdempotencyHeaders(crypto.randomUUID()));
  async function saveDevice(body: HardwareInput): Promise<HardwareRegistration | undefined> {
    if (!device) return (await api.http.POST('/manager/hardware-devices', { body, headers })).data;
    await api.http.PUT('/manager/hardware-devices/{id}', {
      params: { path: { id: device.id } },
      body,
    });
  }
  const form = useApiForm({
    schema: hardwareInputSchema,
    defaultValues: device ?? { kind: 'door_agent', name: '', doorIds: [] },
    sendRequest: saveDevice,
    successMessage: device && 'Device saved',
    onSuccess: (registration) => (registration ? onRegistered?.(registration) : onClose()),
  });
  const kind = form.watch('kind');

  return (
    <FormDialog
      form={form}
      title={device ? `Edit ${device.name}` : 'Register a device'}
      confirmLabel={device ? 'Save' : 'Register'}
      onClose={onClose}
    >
      {!device && (
        <ChoiceGroup label="Type">
          {hardwareKindSchema.options.map((value) => (
            <Radio
              key={value}
              value={value}
              label={DEVICE_KINDS[value].label}
              hint={DEVICE_KINDS[value].hint}
              {...form.register('kind', { onChange: () => form.setValue('doorIds', []) })}
            />
          ))}
        </ChoiceGroup>
      )}
      <TextField label="Name" hint={DEVICE_KINDS[kind].nameHint} {...form.getFieldProps('name')} />
      <DoorField
        control={form.control}
        doors={doors}
        isAgent={kind === 'door_agent'}
        deviceId={device?.id}
      />
    </FormDialog>
  );
}
