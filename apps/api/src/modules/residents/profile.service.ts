import { Injectable } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import type { HouseholdMember, Profile, UpdateProfileInput } from '@serambi/contracts/residents';
import { eq, sql } from 'drizzle-orm';
import type { ResidentActor } from '../../common/access/actor';
import { Database, type Executor, type Transaction } from '../../common/database/database';
import { createBatchLookup } from '../../common/database/query-helpers';
import { requireFound } from '../../common/errors/problem-error';
import { Config } from '../../config';
import { addSupportContact, estateColumns } from '../estates/estate-view';
import { estates, units } from '../estates/estates.tables';
import { unitColumns } from '../estates/unit-queries';
import { type FileOwnerType, type FileReader, FilesService } from '../files/files.service';
import { ResidentNotifier } from './resident-notifier';
import { getPhotoUrl, listHouseholdMembers, toResidentFields } from './resident-views';
import { type ResidentRow, residents } from './residents.tables';

const HIDDEN_UNIT_STATUS = { accessStatus: 'pending', suspensionReason: null } as const;

function createProfileLookup(
  db: Executor,
  config: Config,
): (id: string) => Promise<Profile | null> {
  const selectProfiles = db
    .select({ resident: residents, unit: unitColumns, estate: estateColumns })
    .from(residents)
    .innerJoin(units, eq(units.id, residents.unitId))
    .innerJoin(estates, eq(estates.id, residents.estateId))
    .where(sql`${residents.id} = any(${sql.placeholder('ids')})`)
    .prepare('select_profiles');
  return createBatchLookup(
    async (ids) =>
      (await selectProfiles.execute({ ids })).map(({ resident, unit, estate }) => ({
        ...toResidentFields(
          resident,
          resident.status === 'approved' ? unit : { ...unit, ...HIDDEN_UNIT_STATUS },
        ),
        rejectReason: resident.status === 'rejected' ? resident.rejectReason : null,
        photoUrl: getPhotoUrl(resident),
        purposeNoticeVersion: resident.purposeNoticeVersion,
        estate: addSupportContact(estate, config),
      })),
    (profile) => profile.id,
  );
}

@Injectable()
export class ProfileService {
  private readonly findProfile: (id: string) => Promise<Profile | null>;
  private readonly photos: FileOwnerType;

  constructor(
    private readonly database: Database,
    private readonly notifier: ResidentNotifier,
    config: Config,
    private readonly files: FilesService,
  ) {
    this.findProfile = createProfileLookup(database.db, config);
    this.photos = files.defineOwnerType('profile', (reader, id) => this.canReadPhoto(reader, id));
  }

  async getProfile(residentId: string): Promise<Profile> {
    return requireFound(await this.findProfile(residentId), 'Resident');
  }

  async updateProfile(
    { id, estateId }: ResidentActor,
    { name, photoId }: UpdateProfileInput,
  ): Promise<Profile> {
    if (name === undefined && photoId === undefined) return this.getProfile(id);
    await this.database.runTransaction(async (tx) => {
      await tx.update(residents).set({ name, photoId }).where(eq(residents.id, id));
      if (photoId !== undefined) {
        const fileIds = photoId ? [photoId] : [];
        await this.photos.attachFiles(tx, {
          ownerId: id,
          uploaderId: id,
          fileIds,
          fieldPath: 'photoId',
        });
      }
      this.notifier.publishListChange(tx, estateId);
    });
    return this.getProfile(id);
  }

  /** Moves the photo of `previous` to the row that replaced it in the same estate. */
  async transferPhoto(tx: Transaction, previous: ResidentRow, residentId: string): Promise<void> {
    const { id: previousId, photoId } = previous;
    if (!photoId) return;
    await tx.update(residents).set({ photoId: null }).where(eq(residents.id, previousId));
    await tx.update(residents).set({ photoId }).where(eq(residents.id, residentId));
    await this.photos.shareFiles(tx, residentId, [photoId]);
    await this.photos.detachFiles(tx, [previousId]);
    await this.files.setUploader(tx, photoId, residentId);
  }

  async acceptPurposeNotice({ id }: ResidentActor, purposeNoticeVersion: number): Promise<Profile> {
    await this.database.db
      .update(residents)
      .set({ purposeNoticeVersion })
      .where(eq(residents.id, id));
    return this.getProfile(id);
  }

  async listHousehold(actor: ResidentActor): Promise<Page<HouseholdMember>> {
    return {
      items: await listHouseholdMembers(this.database.db, [actor.unitId]),
      nextCursor: null,
    };
  }

  private async canReadPhoto(reader: FileReader, residentId: string): Promise<boolean> {
    if (reader.kind !== 'resident') return reader.kind === 'manager';
    if (reader.id === residentId) return true;
    if (reader.status !== 'approved') return false;
    return (await this.listHousehold(reader)).items.some((member) => member.id === residentId);
  }
}
