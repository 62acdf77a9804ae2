import { EventEmitter, once } from 'node:events';

/** Work in progress that a shutdown waits for. */
export class InFlightSet<Item> extends Set<Item> {
  private readonly events = new EventEmitter();

  override delete(item: Item): boolean {
    const wasPresent = super.delete(item);
    if (this.size === 0) this.events.emit('empty');
    return wasPresent;
  }

  /** Resolves when the set is empty, or after `timeoutMs`. */
  async waitUntilEmpty(timeoutMs: number): Promise<void> {
    if (this.size === 0) return;
    await once(this.events, 'empty', { signal: AbortSignal.timeout(timeoutMs) }).catch(() => {});
  }
}
