import { Module } from '@nestjs/common';
import { AccessEventLifecycle } from './access-event-lifecycle';
import { AccessEventsService } from './access-events.service';
import { AgentGateway } from './agents/agent.gateway';
import { AgentConnectionsService } from './agents/agent-connections.service';
import { DoorCommands } from './agents/door-commands';
import { DoorsController } from './doors.controller';
import { DoorsService } from './doors.service';
import { HardwareController } from './hardware/hardware.controller';
import { HardwareService } from './hardware/hardware.service';
import { HardwareLookup } from './hardware/hardware-lookup';
import { DoorGrantsService } from './management/door-grants.service';
import { ManagerDoorsController } from './management/manager-doors.controller';
import { ManagerDoorsService } from './management/manager-doors.service';

@Module({
  controllers: [DoorsController, HardwareController, ManagerDoorsController],
  providers: [
    AccessEventLifecycle,
    AccessEventsService,
    AgentConnectionsService,
    AgentGateway,
    DoorCommands,
    DoorGrantsService,
    DoorsService,
    HardwareLookup,
    HardwareService,
    ManagerDoorsService,
  ],
  exports: [AccessEventsService, DoorCommands, DoorGrantsService, DoorsService],
})
export class DoorsModule {}
