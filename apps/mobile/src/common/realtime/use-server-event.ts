import type { ServerEventName, ServerEvents } from '@serambi/contracts/events';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../session/session-context';

/** Calls `listener` for each socket event `name`. To refetch only, use an invalidation map. */
export function useServerEvent<Name extends ServerEventName>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): void {
  const { realtime } = useSession();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => realtime.subscribe(name, (payload) => handleEvent(payload)), [realtime, name]);
}
