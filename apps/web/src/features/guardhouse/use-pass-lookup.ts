import type { PassLookup, StaffPass } from '@serambi/contracts/passes';
import { useRef, useState } from 'react';
import { api } from '../../common/api/client';

type LookupState =
  | { type: 'idle' }
  | { type: 'loading' }
  | { type: 'failed'; query: string; error: unknown }
  | { type: 'matches'; query: string; lookup: PassLookup }
  | { type: 'pass'; pass: StaffPass };

export interface PassLookupController {
  /** `sequence` differs for each presentation, even of the same pass. */
  state: LookupState & { sequence: number };
  lookUpPasses: (query: string) => Promise<void>;
  showPass: (pass: StaffPass) => void;
  clearLookup: () => void;
}

async function fetchLookupState(query: string): Promise<LookupState> {
  try {
    const { data: lookup } = await api.http.POST('/guard/passes/lookup', { body: { query } });
    if (!lookup) throw new Error('Lookup response has no body');
    const [pass, ...otherPasses] = lookup.items;
    return pass && otherPasses.length === 0
      ? { type: 'pass', pass }
      : { type: 'matches', query, lookup };
  } catch (error) {
    return { type: 'failed', query, error };
  }
}

/** What the result card shows. A response that arrives after a newer action is discarded. */
export function usePassLookup(onAction: () => void): PassLookupController {
  const latestSequence = useRef(0);
  const [state, setState] = useState<PassLookupController['state']>({ type: 'idle', sequence: 0 });

  function startAction(nextState: LookupState): number {
    const sequence = ++latestSequence.current;
    setState({ ...nextState, sequence });
    onAction();
    return sequence;
  }

  return {
    state,
    showPass: (pass) => startAction({ type: 'pass', pass }),
    clearLookup: () => startAction({ type: 'idle' }),
    async lookUpPasses(query) {
      const sequence = startAction({ type: 'loading' });
      const result = await fetchLookupState(query);
      if (sequence === latestSequence.current) setState({ ...result, sequence });
    },
  };
}
