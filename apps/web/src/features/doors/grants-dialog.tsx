import { type DoorGrants, doorGrantsInputSchema, type ManagedDoor } from '@serambi/contracts/doors';
import { Checkbox, ChoiceGroup, Dialog, Switch } from '@serambi/ui-web';
import { type ReactElement, useState } from 'react';
import { api } from '../../common/api/client';
import { QueryView } from '../../common/data/query-view';
import { FormDialog } from '../../common/forms/form-dialog';
import { useApiForm } from '../../common/forms/use-api-form';
import { UnitPicker } from './unit-picker';

interface GrantsDialogProps {
  door: ManagedDoor;
  onClose: () => void;
}

function GrantsForm({
  door,
  grants,
  ...dialogProps
}: GrantsDialogProps & { title: string; grants: DoorGrants }): ReactElement {
  const [units, setUnits] = useState(grants.units);
  const form = useApiForm({
    schema: doorGrantsInputSchema.omit({ unitIds: true }),
    defaultValues: grants,
    sendRequest: (values) =>
      api.http.PUT('/manager/doors/{id}/grants', {
        params: { path: { id: door.id } },
        body: { ...values, unitIds: units.map(({ id }) => id) },
      }),
    successMessage: `Access to ${door.name} saved`,
    onSuccess: dialogProps.onClose,
  });
  return (
    <FormDialog
      form={form}
      description="Changes reach residents’ phones and visitors’ passes straight away."
      confirmLabel="Save access"
      {...dialogProps}
    >
      <Switch
        label="Every unit in the estate"
        hint="Includes units that you add later."
        {...form.register('isEstateWide')}
      />
      <div className={form.watch('isEstateWide') ? 'hidden' : 'flex flex-col gap-4 border-t pt-4'}>
        <ChoiceGroup
          label="Whole blocks"
          hint={
            grants.estateBlocks.length > 0
              ? 'Includes units added to the block later.'
              : 'Blocks appear here once you add units.'
          }
          error={form.getError('blocks')}
          className="grid grid-cols-2 sm:grid-cols-4"
        >
          {grants.estateBlocks.map((block) => (
            <Checkbox
              key={block}
              label={`Blk ${block}`}
              value={block}
              {...form.register('blocks')}
            />
          ))}
        </ChoiceGroup>
        <ChoiceGroup label="Single units" className="flex flex-col gap-3 pt-1">
          <UnitPicker units={units} onChange={setUnits} />
        </ChoiceGroup>
      </div>
    </FormDialog>
  );
}

export function GrantsDialog({ door, onClose }: GrantsDialogProps): ReactElement {
  const query = api.useQuery(
    'get',
    '/manager/doors/{id}/grants',
    { params: { path: { id: door.id } } },
    { gcTime: 0 },
  );
  const dialogProps = { title: `Who can open ${door.name}?`, onClose };
  if (query.data) return <GrantsForm door={door} grants={query.data} {...dialogProps} />;
  return (
    <Dialog {...dialogProps}>
      <QueryView query={query}>{() => null}</QueryView>
    </Dialog>
  );
}
