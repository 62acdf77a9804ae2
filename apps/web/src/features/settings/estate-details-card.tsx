import { type Estate, estateSettingsSchema } from '@serambi/contracts/estates';
import { Card, TextField } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { useApiForm } from '../../common/forms/use-api-form';
import { SettingsForm } from './settings-form';

const schema = estateSettingsSchema.pick({ name: true, address: true });

export function EstateDetailsCard({ estate }: { estate: Estate }): ReactElement {
  const form = useApiForm({
    schema,
    defaultValues: { name: estate.name, address: estate.address },
    // Unchanged fields are omitted, because another manager may have changed them.
    sendRequest: async ({ name, address }): Promise<void> => {
      const initial = form.formState.defaultValues;
      const body = {
        name: name === initial?.name ? undefined : name,
        address: address === initial?.address ? undefined : address,
      };
      const { data: saved = estate } = await api.http.PATCH('/manager/estate', { body });
      form.reset({ name: saved.name, address: saved.address });
    },
    successMessage: 'Details saved',
  });
  return (
    <Card title="Estate details" description="Shown in the app and on every visitor pass.">
      <SettingsForm form={form} saveLabel="Save details">
        <TextField label="Estate name" {...form.getFieldProps('name')} />
        <TextField label="Address" {...form.getFieldProps('address')} />
      </SettingsForm>
    </Card>
  );
}
