import {
  type DynamicModule,
  Module,
  type Provider,
  StandardSchemaSerializerInterceptor,
} from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { Config } from '../config';
import {
  type Adapters,
  Clock,
  FileStore,
  Logger,
  MailSender,
  PushSender,
  SmsSender,
} from '../ports';
import { AccessGuard } from './access/access.guard';
import { Authenticator } from './access/authenticator';
import { AuditLog } from './audit/audit-log';
import { Keyring } from './crypto/keyring';
import { Database } from './database/database';
import { ProblemFilter } from './errors/problem.filter';
import { EventBus } from './events/event-bus';
import { ProcessChannel } from './events/process-channel';
import { ValidationPipe } from './http/validation.pipe';
import { JobQueue } from './jobs/job-queue';
import { RateLimiterFactory } from './rate-limits/rate-limiter-factory';
import { RequestDrain } from './shutdown/request-drain';
import { SocketServer } from './sockets/socket-server';

@Module({
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
    { provide: APP_FILTER, useClass: ProblemFilter },
    RequestDrain,
  ],
})
class CommonModule {}

/** Makes the configuration, the ports and the shared services injectable in every module. */
export function createCommonModule(config: Config, adapters: Adapters): DynamicModule {
  const providers: Provider[] = [
    { provide: Config, useValue: config },
    { provide: Clock, useValue: adapters.clock },
    { provide: FileStore, useValue: adapters.fileStore },
    { provide: Logger, useValue: adapters.logger },
    { provide: MailSender, useValue: adapters.mailSender },
    { provide: PushSender, useValue: adapters.pushSender },
    { provide: SmsSender, useValue: adapters.smsSender },
    AuditLog,
    Authenticator,
    Database,
    EventBus,
    JobQueue,
    Keyring,
    ProcessChannel,
    RateLimiterFactory,
    SocketServer,
  ];
  return { module: CommonModule, global: true, providers, exports: providers };
}
