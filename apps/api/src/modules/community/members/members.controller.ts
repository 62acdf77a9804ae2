import { Body, Controller, Delete, Get, Patch, Put, Query } from '@nestjs/common';
import { type Page, type PageQuery, pageQuerySchema } from '@serambi/contracts/common';
import {
  type Member,
  type MemberCard,
  type Membership,
  memberCardSchema,
  memberPageSchema,
  membershipSchema,
  type PushSettings,
  type SaveMembershipInput,
  saveMembershipSchema,
  updatePushSettingsSchema,
} from '@serambi/contracts/community';
import type { ResidentActor } from '../../../common/access/actor';
import { Endpoint } from '../../../common/http/endpoint';
import { CurrentActor, IdParam } from '../../../common/http/parameters';
import { CurrentViewer, MemberEndpoint, RESIDENT_ACCESS } from '../access/member-endpoint';
import type { Viewer } from '../access/viewer';
import { BlocksService } from './blocks.service';
import { MemberLifecycle } from './member-lifecycle';
import { MembershipService } from './membership.service';

@Controller('community')
export class MembersController {
  constructor(
    private readonly membership: MembershipService,
    private readonly lifecycle: MemberLifecycle,
    private readonly blocks: BlocksService,
  ) {}

  @Put('membership')
  @Endpoint({ ...RESIDENT_ACCESS, response: membershipSchema })
  saveMembership(
    @CurrentActor() actor: ResidentActor,
    @Body({ schema: saveMembershipSchema }) input: SaveMembershipInput,
  ): Promise<Membership> {
    return this.membership.saveMembership(actor, input);
  }

  @Delete('membership')
  @MemberEndpoint()
  leaveCommunity(@CurrentViewer() viewer: Viewer): Promise<void> {
    return this.lifecycle.leaveCommunity(viewer);
  }

  @Patch('membership/push-settings')
  @MemberEndpoint(membershipSchema)
  updatePushSettings(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: updatePushSettingsSchema }) input: Partial<PushSettings>,
  ): Promise<Membership> {
    return this.membership.updatePushSettings(viewer, input);
  }

  @Get('members/:id')
  @MemberEndpoint(memberCardSchema)
  getMemberCard(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<MemberCard> {
    return this.membership.getMemberCard(viewer, id);
  }

  @Get('blocked-members')
  @MemberEndpoint(memberPageSchema)
  listBlockedMembers(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Member>> {
    return this.blocks.listBlockedMembers(viewer, query);
  }

  @Put('blocked-members/:memberId')
  @MemberEndpoint()
  blockMember(
    @CurrentViewer() viewer: Viewer,
    @IdParam('memberId') memberId: string,
  ): Promise<void> {
    return this.blocks.blockMember(viewer, memberId);
  }

  @Delete('blocked-members/:memberId')
  @MemberEndpoint()
  unblockMember(
    @CurrentViewer() viewer: Viewer,
    @IdParam('memberId') memberId: string,
  ): Promise<void> {
    return this.blocks.unblockMember(viewer, memberId);
  }
}
