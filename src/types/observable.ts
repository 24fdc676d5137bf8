export type Unsubscribe = () => void;

/** Read-only state with change notification; zustand's `useStore` accepts it. */
export interface ObservableState<State> {
  getState(): State;
  getInitialState(): State;
  subscribe(
    listener: (state: State, previousState: State) => void,
  ): Unsubscribe;
}
