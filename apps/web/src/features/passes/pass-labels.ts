import { toEstateTime } from '@serambi/contracts/common';
import {
  type PassKind,
  type PassSchedule,
  type PassStatus,
  parseEstateTime,
  type StaffPass,
} from '@serambi/contracts/passes';
import type { BadgeProps, Tone } from '@serambi/ui-web';
import { isSameDay } from 'date-fns';
import { Bike, type LucideIcon, Repeat, User, Users } from 'lucide-react';
import { formatDate, formatDateTime, formatTime } from '../../common/format';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const PASS_KINDS: Record<PassKind, { label: string; icon: LucideIcon; tone: Tone }> = {
  guest: { label: 'Guest', icon: User, tone: 'accent' },
  delivery: { label: 'Delivery', icon: Bike, tone: 'warning' },
  group: { label: 'Party guest', icon: Users, tone: 'info' },
  recurring: { label: 'Regular visitor', icon: Repeat, tone: 'success' },
};

const STATUS_BADGES: Record<PassStatus, BadgeProps> = {
  active: { label: 'Active', tone: 'success' },
  scheduled: { label: 'Upcoming', tone: 'info' },
  used_up: { label: 'Used' },
  expired: { label: 'Expired' },
  revoked: { label: 'Revoked', tone: 'accent' },
};

export function getPassBadge({ status, denialReason }: StaffPass): BadgeProps {
  if (status !== 'active' && status !== 'scheduled') return STATUS_BADGES[status];
  if (denialReason === 'pass_paused') return { label: 'Paused', tone: 'warning' };
  if (denialReason === 'unit_inactive') return { label: 'Suspended', tone: 'warning' };
  return STATUS_BADGES[status];
}

export function formatVisitorName({ visitorName, kind }: StaffPass): string {
  return visitorName ?? PASS_KINDS[kind].label;
}

/** `Today, 6:30 pm – 11:00 pm`. */
export function formatPassWindow({ startsAt, endsAt }: StaffPass): string {
  const isOneDay = isSameDay(toEstateTime(startsAt), toEstateTime(Date.parse(endsAt) - 1));
  const end = isOneDay ? formatTime(endsAt) : formatDateTime(endsAt);
  return `${formatDateTime(startsAt)} – ${end}`;
}

export function formatSchedule({ weekdays, lastDate }: PassSchedule): string {
  const dayNames = weekdays.map((weekday) => WEEKDAY_NAMES[weekday]).join(', ');
  return `${dayNames}, until ${formatDate(parseEstateTime(lastDate))}`;
}

export function formatEntries({ usedEntries, maxEntries }: StaffPass): string {
  return `${usedEntries} of ${maxEntries} used`;
}
