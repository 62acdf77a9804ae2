import type { SetupProgress } from '@serambi/contracts/dashboard';
import { Card, IconCircle, Summary } from '@serambi/ui-web';
import {
  Building2,
  Check,
  Cpu,
  DoorOpen,
  KeyRound,
  type LucideIcon,
  Phone,
  QrCode,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { useStaffSession } from '../auth/staff-session';
import { LinkRow } from './link-row';

interface SetupStep {
  key: keyof SetupProgress;
  title: string;
  detail: string;
  href: string;
  icon: LucideIcon;
  isForHardware?: boolean;
}

const ALL_STEPS: SetupStep[] = [
  {
    key: 'hasUnits',
    title: 'Add your units',
    detail: 'Import them from a spreadsheet',
    href: '/manager/units',
    icon: Building2,
  },
  {
    key: 'hasDataProtectionContact',
    title: 'Add your contacts',
    detail: 'Include the data protection officer',
    href: '/manager/settings',
    icon: Phone,
  },
  {
    key: 'hasDoors',
    title: 'Add your doors',
    detail: 'Gates, lobbies, lifts and barriers',
    href: '/manager/doors',
    icon: DoorOpen,
    isForHardware: true,
  },
  {
    key: 'hasConnectedAgent',
    title: 'Connect a door agent',
    detail: 'Your installer needs its token',
    href: '/manager/devices',
    icon: Cpu,
    isForHardware: true,
  },
  {
    key: 'hasGrants',
    title: 'Choose who opens each door',
    detail: 'The whole estate, a block or a unit',
    href: '/manager/doors',
    icon: KeyRound,
    isForHardware: true,
  },
  {
    key: 'hasResidents',
    title: 'Invite your residents',
    detail: 'Print the poster, then approve the first',
    href: '/manager/poster',
    icon: QrCode,
  },
];

/** Shown until every step is done. */
export function SetupChecklist({ progress }: { progress: SetupProgress }): ReactElement | null {
  const { enabledFeatures } = useStaffSession().estate;
  const hasHardware = enabledFeatures.includes('access') || enabledFeatures.includes('intercom');
  const steps = ALL_STEPS.filter((step) => hasHardware || !step.isForHardware);
  const doneCount = steps.filter(({ key }) => progress[key]).length;
  if (doneCount === steps.length) return null;
  return (
    <Card title="Set up your estate" description={`${doneCount} of ${steps.length} steps done`}>
      <div className="flex gap-1">
        {steps.map(({ key }, index) => (
          <span
            key={key}
            className={`h-1.5 flex-1 rounded-full ${index < doneCount ? 'bg-accent' : 'bg-surface-muted'}`}
          />
        ))}
      </div>
      <ol className="grid gap-3 md:grid-cols-2 xl:grid-cols-3">
        {steps.map(({ key, title, detail, href, icon }) => (
          <LinkRow key={key} href={href}>
            {progress[key] ? (
              <Summary
                leading={<IconCircle icon={Check} tone="success" />}
                title={title}
                detail="Done"
              />
            ) : (
              <Summary leading={<IconCircle icon={icon} />} title={title} detail={detail} />
            )}
          </LinkRow>
        ))}
      </ol>
    </Card>
  );
}
