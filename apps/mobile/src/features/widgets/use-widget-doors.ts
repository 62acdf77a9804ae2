import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAdapters } from '../../common/adapters-context';
import { useInvalidatePaths } from '../../common/queries/use-invalidate-paths';
import { useResident } from '../../common/resident/resident-context';
import { useSession } from '../../common/session/session-context';
import { readWidgetItem, type WidgetDoor } from './runtime/widget-storage';
import { saveWidgetDoors, selectDoors } from './widget-account';

interface WidgetDoors {
  chosenDoors: WidgetDoor[];
  isLoading: boolean;
  isDirty: boolean;
  isSaving: boolean;
  saveError: Error | null;
  toggleDoor(doorId: string): void;
  saveDoors(onSuccess: () => void): void;
}

function listIds(doors: WidgetDoor[]): string[] {
  return doors.map((door) => door.id);
}

/** The resident's choice among `grantedDoors`, which starts as the one that the widget has. */
export function useWidgetDoors(grantedDoors: WidgetDoor[]): WidgetDoors {
  const { widget } = useAdapters();
  const session = useSession();
  const { id: residentId } = useResident();
  const invalidatePaths = useInvalidatePaths();
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const savedQuery = useQuery({
    queryKey: ['widget-door-ids', residentId],
    async queryFn() {
      const account = await readWidgetItem(widget.storage, 'account');
      return account?.residentId === residentId ? account.doorIds : [];
    },
    networkMode: 'always',
    gcTime: 0,
  });
  const savedDoors = selectDoors(grantedDoors, savedQuery.data ?? []);
  const chosenDoors = editedIds ? selectDoors(grantedDoors, editedIds) : savedDoors;
  const chosenIds = listIds(chosenDoors);

  const mutation = useMutation({
    mutationFn: () => saveWidgetDoors(widget, { session, residentId, grantedDoors }, chosenIds),
    onSuccess: () => savedQuery.refetch(),
    onError: () => void invalidatePaths('/doors'),
  });

  return {
    chosenDoors,
    isLoading: savedQuery.isPending,
    isDirty: chosenIds.join() !== listIds(savedDoors).join(),
    isSaving: mutation.isPending,
    saveError: mutation.error,
    toggleDoor: (doorId) =>
      setEditedIds(
        chosenIds.includes(doorId)
          ? chosenIds.filter((id) => id !== doorId)
          : [...chosenIds, doorId],
      ),
    saveDoors: (onSuccess) => mutation.mutate(undefined, { onSuccess }),
  };
}
