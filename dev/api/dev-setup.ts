import { DirectoryFileStore } from '@serambi/api/adapters/directory-file-store';
import type { Config } from '@serambi/api/config';
import type { Adapters } from '@serambi/api/ports/index';
import { pino, stdSerializers } from 'pino';
import { AdjustableClock } from '../stand-ins/adjustable-clock';
import { Outbox } from '../stand-ins/outbox';
import { StandInRelay } from '../stand-ins/stand-in-relay';

export interface DevAdapters extends Adapters {
  clock: AdjustableClock;
  outbox: Outbox;
  relay: StandInRelay;
}

export function createDevAdapters(fileDirectory: string): DevAdapters {
  const clock = new AdjustableClock();
  const outbox = new Outbox(clock);
  return {
    clock,
    outbox,
    relay: new StandInRelay(),
    fileStore: new DirectoryFileStore(fileDirectory),
    // Unlike the production logger, this one prints error messages.
    logger: pino({ level: 'warn', serializers: { error: stdSerializers.errWithCause } }),
    mailSender: outbox,
    pushSender: outbox,
    smsSender: outbox,
  };
}

export function createDevConfig(overrides: Partial<Config> & Pick<Config, 'databaseUrl'>): Config {
  return {
    databasePoolSize: 8,
    publicUrl: 'http://localhost:3000',
    secretKey: 'development-only-secret-key-0123456789',
    trustedProxies: [],
    rateLimitMultiplier: 1,
    supportContact: { email: 'support@serambi.example', phone: '+6560000100' },
    consoleDirectory: null,
    turnServer: null,
    ...overrides,
  };
}
