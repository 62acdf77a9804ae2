import type { DoorKind } from '@serambi/contracts/doors';
import type { IconName } from '@serambi/ui-mobile';

export const DOOR_ICONS: Record<DoorKind, IconName> = {
  gate: 'walk-outline',
  door: 'business-outline',
  lift: 'swap-vertical-outline',
  carpark: 'car-outline',
};
