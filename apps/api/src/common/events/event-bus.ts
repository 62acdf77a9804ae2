import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database';
import type { DomainEvents } from './domain-events';

type EventName = keyof DomainEvents;
type EventHandler<Name extends EventName> = (
  tx: Transaction,
  event: DomainEvents[Name],
) => Promise<unknown>;

@Injectable()
export class EventBus {
  private readonly handlers = new Map<EventName, unknown[]>();

  subscribe<Name extends EventName>(name: Name, handler: EventHandler<Name>): void {
    this.handlers.set(name, [...this.getHandlers(name), handler]);
  }

  /** Runs the handlers in turn. One that throws rolls the whole transaction back. */
  async dispatch<Name extends EventName>(
    tx: Transaction,
    name: Name,
    event: DomainEvents[Name],
  ): Promise<void> {
    for (const handleEvent of this.getHandlers(name)) await handleEvent(tx, event);
  }

  private getHandlers<Name extends EventName>(name: Name): EventHandler<Name>[] {
    return (this.handlers.get(name) ?? []) as EventHandler<Name>[];
  }
}
