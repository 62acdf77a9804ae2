import type { DoorKind } from '@serambi/contracts/doors';
import { ArrowUpDown, CarFront, DoorClosed, Fence, type LucideIcon } from 'lucide-react';

export const DOOR_KIND_LABELS: Record<DoorKind, string> = {
  gate: 'Gate',
  door: 'Door',
  lift: 'Lift',
  carpark: 'Carpark barrier',
};

export const DOOR_KIND_ICONS: Record<DoorKind, LucideIcon> = {
  gate: Fence,
  door: DoorClosed,
  lift: ArrowUpDown,
  carpark: CarFront,
};
