/** State that outlives the screens that show it, and is saved after every change. */
export interface StoredState<State> {
  getState(): State;
  updateState(update: (state: State) => State): void;
  subscribe(listener: () => void): () => void;
}

export function createStoredState<State>(
  initialState: State,
  saveState: (state: State) => void,
): StoredState<State> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    updateState(update) {
      const nextState = update(state);
      if (nextState === state) return;
      state = nextState;
      saveState(state);
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
