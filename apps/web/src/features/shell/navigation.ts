import type { Attention } from '@serambi/contracts/dashboard';
import type { Feature } from '@serambi/contracts/estates';
import {
  ArchiveRestore,
  Building2,
  ClipboardList,
  Cpu,
  DoorOpen,
  Flag,
  LayoutDashboard,
  type LucideIcon,
  Megaphone,
  QrCode,
  ScrollText,
  Settings,
  Ticket,
  UserCheck,
  Users,
} from 'lucide-react';

export interface NavigationItem {
  href: string;
  label: string;
  icon: LucideIcon;
  /** The page is hidden unless the estate has one of these features enabled. */
  features?: Feature[];
  /** The number shown beside the label. */
  countWaiting?: (attention: Attention) => number;
}

interface NavigationGroup {
  label: string;
  items: NavigationItem[];
}

const HARDWARE_FEATURES: Feature[] = ['access', 'intercom', 'passes'];

export const navigationGroups: NavigationGroup[] = [
  { label: 'Overview', items: [{ href: '/manager', label: 'Dashboard', icon: LayoutDashboard }] },
  {
    label: 'People',
    items: [
      {
        href: '/manager/approvals',
        label: 'Approvals',
        icon: UserCheck,
        countWaiting: (attention) => attention.pendingResidentCount,
      },
      { href: '/manager/residents', label: 'Residents', icon: Users },
      { href: '/manager/units', label: 'Units', icon: Building2 },
      { href: '/manager/legacy-accounts', label: 'Earlier-app accounts', icon: ArchiveRestore },
    ],
  },
  {
    label: 'Access',
    items: [
      {
        href: '/manager/doors',
        label: 'Doors',
        icon: DoorOpen,
        features: HARDWARE_FEATURES,
        countWaiting: (attention) => attention.offlineDoors.length,
      },
      { href: '/manager/devices', label: 'Devices', icon: Cpu, features: HARDWARE_FEATURES },
      { href: '/manager/passes', label: 'Passes', icon: Ticket, features: ['passes'] },
      { href: '/manager/logs', label: 'Logs', icon: ScrollText },
    ],
  },
  {
    label: 'Community',
    items: [
      { href: '/manager/notices', label: 'Notices', icon: Megaphone, features: ['notices'] },
      {
        href: '/manager/moderation',
        label: 'Moderation',
        icon: Flag,
        features: ['community'],
        countWaiting: (attention) => attention.openReportCount,
      },
    ],
  },
  {
    label: 'Estate',
    items: [
      { href: '/manager/poster', label: 'Registration poster', icon: QrCode },
      { href: '/manager/audit', label: 'Audit log', icon: ClipboardList },
      { href: '/manager/settings', label: 'Settings', icon: Settings },
    ],
  },
];

export const navigationItems = navigationGroups.flatMap((group) => group.items);

/** Returns the item whose page is `pathname` or its closest ancestor. */
export function findNavigationItem(pathname: string): NavigationItem | undefined {
  return navigationItems.findLast(({ href }) => `${pathname}/`.startsWith(`${href}/`));
}

export function isItemEnabled({ features }: NavigationItem, enabledFeatures: Feature[]): boolean {
  return features?.some((feature) => enabledFeatures.includes(feature)) ?? true;
}
