import { Body, Controller, Post } from '@nestjs/common';
import { type CreateReportInput, createReportSchema } from '@serambi/contracts/community';
import { CurrentViewer, MemberEndpoint } from '../access/member-endpoint';
import type { Viewer } from '../access/viewer';
import { ReportsService } from './reports.service';

@Controller('community/reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @MemberEndpoint()
  createReport(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: createReportSchema }) input: CreateReportInput,
  ): Promise<void> {
    return this.reports.createReport(viewer, input);
  }
}
