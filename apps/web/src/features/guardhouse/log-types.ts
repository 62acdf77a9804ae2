import type { GuardLogType } from '@serambi/contracts/guard-logs';
import type { Tone } from '@serambi/ui-web';
import { type LucideIcon, Package, UserPlus } from 'lucide-react';

interface LogType {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  shortcut: `F${number}`;
  noteHint: string;
}

export const LOG_TYPES: Record<GuardLogType, LogType> = {
  visitor: {
    label: 'Visitor',
    icon: UserPlus,
    tone: 'info',
    shortcut: 'F8',
    noteHint: 'Their name and why they came. Never record an NRIC number.',
  },
  delivery: {
    label: 'Delivery',
    icon: Package,
    tone: 'warning',
    shortcut: 'F9',
    noteHint: 'What came, and where it was left.',
  },
};
