import { randomUUID } from 'node:crypto';
import type {
  Actor,
  HardwareActor,
  ResidentActor,
  StaffActor,
} from '@serambi/api/common/access/actor';
import { Authenticator } from '@serambi/api/common/access/authenticator';
import { AuditLog } from '@serambi/api/common/audit/audit-log';
import { Database } from '@serambi/api/common/database/database';
import { RateLimiterFactory } from '@serambi/api/common/rate-limits/rate-limiter-factory';
import { AccessEventsService } from '@serambi/api/modules/doors/access-events.service';
import type { DoorCommands } from '@serambi/api/modules/doors/agents/door-commands';
import { GuardLogsService } from '@serambi/api/modules/guard-logs/guard-logs.service';
import { AdmissionService } from '@serambi/api/modules/passes/admission/admission.service';
import { AdmissionStore } from '@serambi/api/modules/passes/admission/admission-store';
import { OpeningSettler } from '@serambi/api/modules/passes/admission/opening-settler';
import { PassNotifier } from '@serambi/api/modules/passes/admission/pass-notifier';
import { PassCredentials } from '@serambi/api/modules/passes/pass-credentials';
import { PassPublisher } from '@serambi/api/modules/passes/pass-publisher';
import { PassCreationService } from '@serambi/api/modules/passes/resident/pass-creation.service';
import { PassGroupsService } from '@serambi/api/modules/passes/resident/pass-groups.service';
import { PassSeriesService } from '@serambi/api/modules/passes/resident/pass-series.service';
import { PassesService } from '@serambi/api/modules/passes/resident/passes.service';
import { toEstateTime } from '@serambi/contracts/common';
import {
  DELIVERY_PASS_DURATION_MS,
  listOccurrences,
  toEstateDate,
} from '@serambi/contracts/passes';
import { addDays, addMilliseconds, addMinutes, min, roundToNearestMinutes } from 'date-fns';
import type { DevContext } from '../api/dev-context';
import { SAMPLE_DOORS } from './doors';
import type { SampleEstate } from './estate';
import type { ResidentName } from './households';
import {
  SAMPLE_GUARD_LOGS,
  SAMPLE_PARTIES,
  SAMPLE_PASSES,
  SAMPLE_SERIES,
  type SampleParty,
  type SamplePass,
  type SampleSeries,
} from './pass-data';
import { resolveSampleTime, type SampleTime } from './sample-time';

const SERIES_VISIT_COUNT = 3;

/** No door agent runs while the sample loads, so its past scans count as acknowledged. */
function createAdmissionService({ application, clock }: DevContext): AdmissionService {
  const commands: Pick<DoorCommands, 'sendCommand'> = {
    sendCommand: async () => ({ result: 'ok' }),
  };
  return new AdmissionService(
    application.get(Database),
    clock,
    application.get(AdmissionStore),
    application.get(PassCredentials),
    application.get(AccessEventsService),
    commands as DoorCommands,
    application.get(OpeningSettler),
    application.get(PassNotifier),
    application.get(PassPublisher),
    application.get(AuditLog),
    application.get(RateLimiterFactory),
  );
}

export class PassSampleLoader {
  private readonly admission;
  private readonly originTime;

  constructor(
    private readonly context: DevContext,
    private readonly getSessionToken: (host: ResidentName) => string | Promise<string>,
  ) {
    this.admission = createAdmissionService(context);
    this.originTime = roundToNearestMinutes(context.clock.now(), {
      nearestTo: 30,
      roundingMethod: 'floor',
    });
  }

  async loadPass({ host, window, arrivals = [], revokedAt, ...fields }: SamplePass): Promise<void> {
    const { application } = this.context;
    const { actor, input } = await this.prepareInvitation({ host, window });
    const kind = fields.visitorName ? 'guest' : 'delivery';
    const pass = await application
      .get(PassCreationService)
      .createPass(actor, randomUUID(), { ...input, ...fields, kind });
    for (const time of arrivals) await this.scanArrival(pass, actor.block, this.resolveTime(time));
    if (revokedAt === undefined) return;
    this.setClock(revokedAt);
    await application.get(PassesService).revokePass(actor, pass.id);
  }

  async loadParty({
    getTitle,
    guestNames,
    sharedCount,
    arrivals = [],
    ...party
  }: SampleParty): Promise<void> {
    const { application } = this.context;
    const { actor, input } = await this.prepareInvitation(party);
    const title = getTitle(toEstateTime(this.originTime).getHours());
    const { guests } = await application
      .get(PassGroupsService)
      .createGroup(actor, randomUUID(), { ...input, title, guestNames });
    for (const guest of guests.slice(0, sharedCount))
      await application.get(PassesService).markPassShared(actor, guest.id);
    for (const [index, guest] of guests.entries()) {
      const time = arrivals[index];
      if (time) await this.scanArrival(guest, actor.block, this.resolveTime(time));
    }
  }

  async loadSeries({ host, isPaused = false, ...fields }: SampleSeries): Promise<void> {
    const service = this.context.application.get(PassSeriesService);
    const { actor, access } = await this.getHost(host);
    const firstDay = addDays(this.originTime, -21);
    this.context.clock.freezeAt(firstDay);
    const dates = {
      firstDate: toEstateDate(firstDay),
      lastDate: toEstateDate(addDays(firstDay, 83)),
    };
    const pass = await service.createSeries(actor, randomUUID(), {
      ...access,
      ...dates,
      ...fields,
    });
    const arrivals = listOccurrences({ ...dates, ...fields })
      .map(({ startsAt }, index) => addMinutes(startsAt, 2 + ((index * 5) % 11)))
      .filter((time) => time < this.originTime)
      .slice(-SERIES_VISIT_COUNT);
    for (const time of arrivals) await this.scanArrival(pass, actor.block, time);
    await service.updateSeries(actor, pass.id, { isPaused });
  }

  async loadGuardLog(
    sessionToken: string,
    { at, ...input }: (typeof SAMPLE_GUARD_LOGS)[number],
  ): Promise<void> {
    const guard = await this.getActor<StaffActor>(sessionToken);
    this.setClock(at);
    await this.context.application.get(GuardLogsService).createLog(guard, randomUUID(), input);
  }

  private resolveTime(time: SampleTime): Date {
    return resolveSampleTime(this.originTime, time);
  }

  private setClock(time: SampleTime): void {
    this.context.clock.freezeAt(this.resolveTime(time));
  }

  private getActor<Expected extends Actor>(token: string): Promise<Expected> {
    return this.context.application
      .get(Authenticator)
      .authenticateToken(token) as Promise<Expected>;
  }

  private async getHost(name: ResidentName) {
    const actor = await this.getActor<ResidentActor>(await this.getSessionToken(name));
    const doors = Object.values(SAMPLE_DOORS).filter(
      ({ block }) => !block || block === actor.block,
    );
    return { actor, access: { maxEntries: 1, doorIds: doors.map((door) => door.id) } };
  }

  private async prepareInvitation({ host, window }: Pick<SamplePass, 'host' | 'window'>) {
    const { actor, access } = await this.getHost(host);
    const start = window ? this.resolveTime(window[0]) : this.originTime;
    const end = window
      ? this.resolveTime(window[1])
      : addMilliseconds(start, DELIVERY_PASS_DURATION_MS);
    this.context.clock.freezeAt(addMinutes(min([start, this.originTime]), -15));
    return {
      actor,
      input: { ...access, startsAt: start.toISOString(), endsAt: end.toISOString() },
    };
  }

  /** Scans at the perimeter, the lobby and the lift, and stops at a refusal. */
  private async scanArrival(
    pass: { code: string; plate: string | null },
    block: string,
    time: Date,
  ): Promise<void> {
    const interiorDoors = Object.values(SAMPLE_DOORS).filter(
      (door) => door.block === block && !door.isPerimeter,
    );
    const doors = [pass.plate ? SAMPLE_DOORS.carpark : SAMPLE_DOORS.mainGate, ...interiorDoors];
    for (const [index, door] of doors.entries()) {
      this.context.clock.freezeAt(addMinutes(time, index * 2));
      const reader = await this.getActor<HardwareActor>(door.reader.token);
      const { result } = await this.admission.admitByScan(reader, {
        scanId: randomUUID(),
        code: pass.code,
      });
      if (result !== 'ok') return;
    }
  }
}

export async function loadPassSample(context: DevContext, estate: SampleEstate): Promise<void> {
  const loader = new PassSampleLoader(context, (host) => estate.residents[host].sessionToken);
  for (const series of SAMPLE_SERIES) await loader.loadSeries(series);
  for (const party of SAMPLE_PARTIES) await loader.loadParty(party);
  for (const pass of SAMPLE_PASSES) await loader.loadPass(pass);
  for (const log of SAMPLE_GUARD_LOGS) await loader.loadGuardLog(estate.guard.sessionToken, log);
}
