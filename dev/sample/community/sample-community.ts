import { readFile } from 'node:fs/promises';
import type { ResidentActor, StaffActor } from '@serambi/api/common/access/actor';
import { Authenticator } from '@serambi/api/common/access/authenticator';
import { requireFound } from '@serambi/api/common/errors/problem-error';
import type { Viewer } from '@serambi/api/modules/community/access/viewer';
import { ViewerLookup } from '@serambi/api/modules/community/access/viewer-lookup';
import { MembershipService } from '@serambi/api/modules/community/members/membership.service';
import { UploadsService } from '@serambi/api/modules/files/uploads.service';
import { subDays, subHours } from 'date-fns';
import sharp from 'sharp';
import type { DevContext } from '../../api/dev-context';
import type { SampleEstate } from '../estate';
import type { ResidentName } from '../households';

/** Residents by display name. Marcus Lim has not joined, so that his login shows the Join screen. */
const MEMBERS = {
  'Wei Ling': 'Tan Wei Ling',
  Priya: 'Priya Nair',
  Farid: 'Farid Rahman',
  'Jia Hui': 'Ong Jia Hui',
  'Uncle Lee': 'Lee Kok Wah',
  Yumi: 'Yumi Sato',
  Kavitha: 'Kavitha Subramaniam',
  Rachel: 'Rachel Teo',
  'Kak Siti': 'Siti Zubaidah Osman',
  Bernard: 'Bernard de Souza',
  'Boon Keng': 'Chua Boon Keng',
  Nadia: 'Nadia Yusof',
  美芳: 'Wong Mei Fong',
  Emily: 'Emily Clarke',
  Harpreet: 'Harpreet Kaur',
  Kenneth: 'Kenneth Yeo',
  Alvin: 'Alvin Ho',
  Maria: 'Maria Santos',
  Rajesh: 'Rajesh Kumar',
  Vanessa: 'Vanessa Pereira',
  Zul: 'Zulkifli Ahmad',
  Yifan: 'Zhang Yifan',
  Desmond: 'Desmond Low',
  Lakshmi: 'Lakshmi Raman',
  Joanne: 'Joanne Quek',
  Derek: 'Derek Chia',
} as const satisfies Record<string, ResidentName>;

export type MemberName = keyof typeof MEMBERS;

export const MEMBER_NAMES = Object.keys(MEMBERS) as MemberName[];

export interface SampleCommunity {
  application: DevContext['application'];
  /** Sets the clock to `hoursAgo`, and returns the member as a request at that time has them. */
  actAs(name: MemberName, hoursAgo: number): Viewer;
  actAsManager(hoursAgo: number): StaffActor;
  /** Uploads files of pictures/ and returns their photo ids. */
  uploadPictures(viewer: Viewer, pictureNames?: string[]): Promise<string[]>;
}

export async function joinSampleMembers(
  { application, clock }: DevContext,
  estate: SampleEstate,
): Promise<SampleCommunity> {
  const now = clock.now();
  const authenticator = application.get(Authenticator);
  const manager = (await authenticator.authenticateToken(
    estate.manager.sessionToken,
  )) as StaffActor;
  const viewers = new Map<MemberName, Viewer | null>();
  for (const [index, displayName] of MEMBER_NAMES.entries()) {
    const { sessionToken } = estate.residents[MEMBERS[displayName]];
    const actor = (await authenticator.authenticateToken(sessionToken)) as ResidentActor;
    clock.freezeAt(subDays(now, 99 - index));
    await application
      .get(MembershipService)
      .saveMembership(actor, { displayName, hasAcceptedRules: true });
    viewers.set(displayName, await application.get(ViewerLookup).findViewer(actor));
  }

  async function uploadPicture({ residentId, estateId }: Viewer, name: string): Promise<string> {
    const svg = await readFile(new URL(`pictures/${name}.svg`, import.meta.url));
    const content = await sharp(svg).png({ compressionLevel: 1 }).toBuffer();
    return (await application.get(UploadsService).storePhoto({ id: residentId, estateId }, content))
      .id;
  }

  return {
    application,
    actAs(name, hoursAgo) {
      clock.freezeAt(subHours(now, hoursAgo));
      return { ...requireFound(viewers.get(name), name), now: clock.now() };
    },
    actAsManager(hoursAgo) {
      clock.freezeAt(subHours(now, hoursAgo));
      return manager;
    },
    uploadPictures: (viewer, pictureNames = []) =>
      Promise.all(pictureNames.map((name) => uploadPicture(viewer, name))),
  };
}
