import { Body, Controller, Get, Post } from '@nestjs/common';
import {
  type CurrentPanelCall,
  currentPanelCallSchema,
  MAX_SNAPSHOT_MEGABYTES,
  type PanelCall,
  type PanelSettings,
  panelCallSchema,
  panelSettingsSchema,
  type StartCallInput,
  startCallSchema,
} from '@serambi/contracts/calls';
import type { HardwareActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CreationId, CurrentActor, IdParam } from '../../common/http/parameters';
import { AcceptsUpload, type Upload, UploadParam } from '../../common/http/upload';
import { PanelService } from './panel.service';
import { SnapshotsService } from './snapshots.service';

@Controller('hardware')
export class PanelController {
  constructor(
    private readonly panels: PanelService,
    private readonly snapshots: SnapshotsService,
  ) {}

  @Get('panel')
  @Endpoint({ actors: ['panel'], response: panelSettingsSchema })
  getPanelSettings(@CurrentActor() panel: HardwareActor): Promise<PanelSettings> {
    return this.panels.getSettings(panel);
  }

  @Post('calls')
  @Endpoint({ actors: ['panel'], feature: 'intercom', response: panelCallSchema, status: 201 })
  startCall(
    @CurrentActor() panel: HardwareActor,
    @CreationId() id: string,
    @Body({ schema: startCallSchema }) input: StartCallInput,
  ): Promise<PanelCall> {
    return this.panels.startCall(panel, id, input);
  }

  @Get('calls/current')
  @Endpoint({ actors: ['panel'], response: currentPanelCallSchema })
  getCurrentPanelCall(@CurrentActor() panel: HardwareActor): Promise<CurrentPanelCall> {
    return this.panels.getCurrentCall(panel);
  }

  @Post('calls/:id/end')
  @Endpoint({ actors: ['panel'], response: panelCallSchema })
  endPanelCall(@CurrentActor() panel: HardwareActor, @IdParam() id: string): Promise<PanelCall> {
    return this.panels.endCall(panel, id);
  }

  @Post('calls/:id/snapshot')
  @AcceptsUpload()
  @Endpoint({ actors: ['panel'] })
  uploadSnapshot(
    @CurrentActor() panel: HardwareActor,
    @IdParam() id: string,
    @UploadParam(MAX_SNAPSHOT_MEGABYTES) upload: Upload,
  ): Promise<void> {
    return this.snapshots.storeSnapshot(panel, id, upload.content);
  }
}
