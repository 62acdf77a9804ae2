import type { ManagedDoor } from '@serambi/contracts/doors';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { ActionDialog } from '../../common/forms/action-dialog';

interface DoorActionProps {
  door: ManagedDoor;
  onClose: () => void;
}

export function MarkDoorDialog({
  door: { id, name, isMarkedOffline },
  onClose,
}: DoorActionProps): ReactElement {
  const nextStatus = isMarkedOffline ? 'online' : 'offline';
  return (
    <ActionDialog
      title={`Mark ${name} ${nextStatus}?`}
      description={
        isMarkedOffline
          ? 'Residents and visitors can open it again whenever its door agent is connected.'
          : 'The app, the intercom and passes will not open it until you mark it online. Residents will see that it is offline.'
      }
      confirmLabel={`Mark ${nextStatus}`}
      successMessage={`${name} marked ${nextStatus}`}
      sendRequest={() =>
        api.http.PATCH('/manager/doors/{id}', {
          params: { path: { id } },
          body: { isMarkedOffline: !isMarkedOffline },
        })
      }
      onClose={onClose}
    />
  );
}

export function RemoveDoorDialog({ door: { id, name }, onClose }: DoorActionProps): ReactElement {
  return (
    <ActionDialog
      isDestructive
      title={`Remove ${name}?`}
      description="It leaves every resident’s app and every pass, and its readers and panels are revoked. Its history stays in the logs."
      confirmLabel="Remove door"
      successMessage={`${name} removed`}
      sendRequest={() => api.http.DELETE('/manager/doors/{id}', { params: { path: { id } } })}
      onClose={onClose}
    />
  );
}
