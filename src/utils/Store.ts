export type Unsubscribe = () => void;

export interface ReadableStore<State> {
  getState: () => State;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Holds one immutable state, and notifies subscribers when it is replaced. */
export class Store<State> implements ReadableStore<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private currentState: State) {}

  getState = (): State => this.currentState;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  protected setState(state: State): void {
    if (state !== this.currentState) {
      this.currentState = state;
      this.listeners.forEach(listener => listener());
    }
  }
}

/** A store whose state is set from outside. */
export class WritableStore<State> extends Store<State> {
  setState(state: State): void {
    super.setState(state);
  }
}
