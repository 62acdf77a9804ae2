import type { HardwareKind } from '@serambi/contracts/doors';
import { Cpu, type LucideIcon, ScanLine, Video } from 'lucide-react';

export const DEVICE_KINDS: Record<
  HardwareKind,
  { label: string; hint: string; nameHint: string; icon: LucideIcon }
> = {
  door_agent: {
    label: 'Door agent',
    hint: 'The small computer that switches the doors’ relays.',
    nameHint: 'Where to find it, like Guardhouse computer.',
    icon: Cpu,
  },
  reader: {
    label: 'Pass reader',
    hint: 'Scans visitors’ passes at one door.',
    nameHint: 'Where to find it, like Side gate reader.',
    icon: ScanLine,
  },
  panel: {
    label: 'Intercom panel',
    hint: 'A tablet at one door that calls units and scans passes.',
    nameHint: 'Residents see this when it calls, like Main gate.',
    icon: Video,
  },
};
