import type { ActivityItem } from '@serambi/contracts/activity';
import type { IconName, Tone } from '@serambi/ui-mobile';
import type { TFunction } from 'i18next';
import { DOOR_ICONS } from '../doors/door-icons';

type Translate = TFunction<'activity'>;
type Resident = ActivityItem<'door'>['resident'];

export interface ActivityDescription {
  icon: IconName;
  tone: Tone;
  sentence: string;
  /** How it happened, or why it did not. */
  detail?: string;
}

function getSubject(resident: Resident, readerId: string): 'you' | 'named' | 'unnamed' {
  if (!resident) return 'unnamed';
  return resident.id === readerId ? 'you' : 'named';
}

function describeDoor(
  { door, resident, method, reason }: ActivityItem<'door'>,
  t: Translate,
  readerId: string,
): ActivityDescription {
  const values = { door: door.name, name: resident?.name ?? '' };
  const subject = getSubject(resident, readerId);
  if (reason) {
    const sentence = t(`door.tried.${subject}`, values);
    return { icon: 'alert-outline', tone: 'warning', sentence, detail: t(`reasons.${reason}`) };
  }
  const sentence = t(`door.${door.kind === 'lift' ? 'unlocked' : 'opened'}.${subject}`, values);
  return { icon: DOOR_ICONS[door.kind], tone: 'accent', sentence, detail: t(`methods.${method}`) };
}

function describePass(
  { door, pass, reason }: ActivityItem<'pass'>,
  t: Translate,
): ActivityDescription {
  const isDelivery = pass?.kind === 'delivery';
  const name = pass?.visitorName ?? t(isDelivery ? 'pass.delivery' : 'pass.visitor');
  const action = reason ? 'tried' : 'entered';
  const location = door?.kind === 'lift' ? 'lift' : 'door';
  const sentence = door
    ? t(`pass.${action}.${location}`, { name, door: door.name })
    : t(`pass.${action}.guardhouse`, { name });
  if (reason)
    return { icon: 'alert-outline', tone: 'warning', sentence, detail: t(`reasons.${reason}`) };
  return {
    icon: isDelivery ? 'bicycle-outline' : 'ticket-outline',
    tone: 'success',
    sentence,
    detail: t('methods.pass'),
  };
}

function describeCall(
  { outcome, panelName, resident }: ActivityItem<'call'>,
  t: Translate,
  readerId: string,
): ActivityDescription {
  const values = { panel: panelName, name: resident?.name ?? '' };
  if (outcome === 'answered' || outcome === 'door_opened') {
    const sentence = t(`call.${outcome}.${getSubject(resident, readerId)}`, values);
    return { icon: 'videocam-outline', tone: 'success', sentence };
  }
  return { icon: 'call-outline', tone: 'warning', sentence: t(`call.${outcome}`, values) };
}

/** Puts an item in the words of the resident `readerId`. */
export function describeActivity(
  item: ActivityItem,
  t: Translate,
  readerId: string,
): ActivityDescription {
  switch (item.type) {
    case 'door':
      return describeDoor(item, t, readerId);
    case 'pass':
      return describePass(item, t);
    case 'call':
      return describeCall(item, t, readerId);
    case 'guard_log':
      return {
        icon: item.logType === 'delivery' ? 'cube-outline' : 'person-outline',
        tone: 'info',
        sentence: t(`guardLog.${item.logType}`),
        detail: item.note,
      };
  }
}
