import { Controller, Get } from '@nestjs/common';
import {
  type Attention,
  attentionSchema,
  type Dashboard,
  dashboardSchema,
} from '@serambi/contracts/dashboard';
import type { StaffActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor } from '../../common/http/parameters';
import { DashboardService } from './dashboard.service';

@Controller('manager')
export class DashboardController {
  constructor(private readonly dashboard: DashboardService) {}

  @Get('dashboard')
  @Endpoint({ actors: ['manager'], response: dashboardSchema })
  getDashboard(@CurrentActor() actor: StaffActor): Promise<Dashboard> {
    return this.dashboard.getDashboard(actor);
  }

  @Get('attention')
  @Endpoint({ actors: ['manager'], response: attentionSchema })
  getAttention(@CurrentActor() actor: StaffActor): Promise<Attention> {
    return this.dashboard.getAttention(actor);
  }
}
